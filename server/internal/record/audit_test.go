package record_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

// listAuditedActions returns what actor did to the station's patient, newest first.
func listAuditedActions(t *testing.T, station apitest.Station, actor *apitest.Client) []string {
	t.Helper()
	response := station.Admin.Get(t, fmt.Sprintf("/audit-events?patient=%s&staff=%s", station.Patient.ID, actor.Profile.ID))
	return collection.Map(apitest.Decode[contract.AuditEventList](t, response, http.StatusOK).Items, func(event contract.AuditEvent) string {
		return fmt.Sprintf("%s %s", event.Action, event.ResourceType)
	})
}

func TestEveryReadOfPatientDataIsAudited(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	recordPath := "/records/" + station.Nurse.SubmitRecord(t, station.Visit.ID).ID.String()
	patientID := station.Patient.ID.String()
	patientPath, visitPath := "/patients/"+patientID, "/visits/"+station.Visit.ID.String()

	for path, expected := range map[string]string{
		"/patients":              "list patient",
		patientPath:              "read patient",
		patientPath + "/records": "list record",
		patientPath + "/vitals":  "list record",
		patientPath + "/billing-history?month=2027-02": "read billing",
		"/visits":                            "list visit",
		visitPath:                            "read visit",
		visitPath + "/records":               "list record",
		recordPath:                           "read record",
		recordPath + "/revisions":            "read record",
		"/records?month=2027-02":             "list billing",
		"/exports/billing.csv?month=2027-02": "export billing",
		"/exports/records.pdf?from=2027-02-01&to=2027-02-28&patient=" + patientID: "export record",
	} {
		t.Run(path, func(t *testing.T) {
			reader := station.Admin.AddStaff(t, contract.RoleAdmin)

			apitest.RequireStatus(t, reader.Get(t, path), http.StatusOK)

			require.Equal(t, []string{expected}, listAuditedActions(t, station, reader))
		})
	}
}

func TestEveryWriteOfPatientDataIsAudited(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	admin, patientUpdate := station.Admin, apitest.NewPatientInput()
	patientUpdate.Version = &station.Patient.Version

	admin.Put(t, "/patients/"+station.Patient.ID.String(), patientUpdate)
	admin.CancelVisit(t, station.Visit)
	record := updateRecord(t, admin, admin.RecordVisitAt(t, station.Patient.ID, apitest.StartTime))
	admin.ConfirmRecord(t, record)
	admin.VoidRecord(t, record.ID)

	expected := []string{
		"void record", "confirm billing", "update record", "create record",
		"create visit", "update visit", "update patient", "create patient",
	}
	require.Equal(t, expected, listAuditedActions(t, station, admin))
}
