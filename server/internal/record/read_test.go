package record_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func listPatientRecords(t *testing.T, client *apitest.Client, patientID uuid.UUID, query string) contract.RecordList {
	t.Helper()
	return listRecords(t, client, "/patients/"+patientID.String()+"/records?"+query)
}

func listReadings(t *testing.T, station apitest.Station, query string) []contract.VitalReading {
	t.Helper()
	response := station.Admin.Get(t, "/patients/"+station.Patient.ID.String()+"/vitals?"+query)
	return apitest.Decode[contract.VitalReadingList](t, response, http.StatusOK).Items
}

func TestDraftIsVisibleToAuthorAndAdmin(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)

	require.Equal(t, expected, station.Nurse.GetRecord(t, expected.ID))
	require.Equal(t, expected, station.Admin.GetRecord(t, expected.ID))
}

func TestAnotherNurseCannotSeeDraft(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	draft := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)
	colleague := station.Admin.AddStaff(t, contract.RoleNurse)

	apitest.RequireStatus(t, colleague.Get(t, "/records/"+draft.ID.String()), http.StatusNotFound)
	apitest.RequireStatus(t, colleague.Get(t, "/records/"+draft.ID.String()+"/revisions"), http.StatusNotFound)
	apitest.RequireStatus(t, colleague.UpdateRecord(t, draft), http.StatusNotFound)
	require.Empty(t, listVisitRecords(t, colleague, station.Visit.ID))
	require.Empty(t, listPatientRecords(t, colleague, station.Patient.ID, "").Items)
}

func TestPatientRecordsPageNewestFirst(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	recordOnDay := func(day int) contract.VisitRecord {
		return station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.NewInstant(time.February, day, 0, 0))
	}
	second, third, first := recordOnDay(2), recordOnDay(3), recordOnDay(1)
	station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.NewInstant(time.January, 31, 23, 59))

	firstPage := listPatientRecords(t, station.Nurse, station.Patient.ID, "from=2027-02-01&limit=2")
	secondPage := listPatientRecords(t, station.Nurse, station.Patient.ID, "from=2027-02-01&limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []contract.VisitRecord{third, second, first}, slices.Concat(firstPage.Items, secondPage.Items))
}

func TestRecordListsItsPhotos(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	record := station.Nurse.SubmitRecord(t, station.Visit.ID)

	expected := []contract.Photo{station.Nurse.AttachPhoto(t, record.ID)}

	require.Equal(t, expected, listPatientRecords(t, station.Admin, station.Patient.ID, "").Items[0].Photos)
	require.Equal(t, expected, updateRecord(t, station.Nurse, record).Photos)
}

func TestVitalsCoverTokyoDatesEndingToday(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	submitRecordAt := func(day, hour, minute int) contract.VitalReading {
		start, vitals := apitest.NewInstant(time.February, day, hour, minute), contract.Vitals{TempC: new(37.8)}
		record := station.Nurse.RecordVisitAt(t, station.Patient.ID, start, func(input *contract.RecordInput) { input.Vitals = &vitals })
		return contract.VitalReading{RecordID: record.ID, StartedAt: start, Vitals: vitals}
	}
	submitRecordAt(8, 23, 59)
	expected := []contract.VitalReading{submitRecordAt(10, 23, 59), submitRecordAt(9, 0, 0)}
	submitRecordAt(11, 0, 0)

	require.Equal(t, expected, listReadings(t, station, "days=2"))
}

func TestVitalsOmitDraftsAndVoidedRecords(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)
	station.Admin.VoidRecord(t, station.Nurse.SubmitRecord(t, station.Visit.ID).ID)

	require.Empty(t, listReadings(t, station, ""))
}

func TestAnotherAgencyCannotReadClinicalData(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	recordPath := "/records/" + station.Nurse.SubmitRecord(t, station.Visit.ID).ID.String()
	patientPath, visitPath := "/patients/"+station.Patient.ID.String(), "/visits/"+station.Visit.ID.String()
	otherAgencyAdmin := station.Server.RegisterAgency(t)

	for _, path := range []string{
		patientPath, patientPath + "/records", patientPath + "/vitals", patientPath + "/billing-history?month=2027-02",
		visitPath, visitPath + "/records", recordPath, recordPath + "/revisions",
	} {
		require.Equal(t, http.StatusNotFound, otherAgencyAdmin.Get(t, path).StatusCode, path)
	}
}
