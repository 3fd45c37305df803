package audit_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func listEvents(t *testing.T, admin *apitest.Client, query string) contract.AuditEventList {
	t.Helper()
	return apitest.Decode[contract.AuditEventList](t, admin.Get(t, "/audit-events?"+query), http.StatusOK)
}

// listActions returns "<action> <resource type>" for each event, newest first.
func listActions(t *testing.T, admin *apitest.Client, query string) []string {
	t.Helper()
	return collection.Map(listEvents(t, admin, query).Items, func(event contract.AuditEvent) string {
		return fmt.Sprintf("%s %s", event.Action, event.ResourceType)
	})
}

func TestSignInAndSignOutAreAudited(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	admin.Server.SignIn(t, admin.Profile.Email).Post(t, "/auth/sign-out", nil)

	require.Equal(t, []string{"signOut session", "signIn session", "signIn session"}, listActions(t, admin, ""))
}

func TestReadNamesStaffAndPatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	station.Nurse.Get(t, "/patients/"+station.Patient.ID.String())

	actual := listEvents(t, station.Admin, "").Items[0]
	require.Equal(t, contract.AuditEvent{
		ID:           actual.ID,
		OccurredAt:   actual.OccurredAt,
		StaffID:      station.Nurse.Profile.ID,
		Action:       contract.AuditActionRead,
		ResourceType: contract.AuditResourcePatient,
		ResourceID:   &station.Patient.ID,
		PatientID:    &station.Patient.ID,
		PatientName:  &station.Patient.Name,
		PatientCount: 1,
	}, actual)
}

func TestListIsOneEventThatEachPatientFinds(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	patients := []contract.Patient{admin.CreatePatient(t), admin.CreatePatient(t)}

	admin.Get(t, "/patients")

	expected := listEvents(t, admin, "").Items[0]
	require.Equal(t, 2, expected.PatientCount)
	require.Nil(t, expected.PatientName)
	for _, patient := range patients {
		actual := listEvents(t, admin, "patient="+patient.ID.String()).Items
		require.Len(t, actual, 2)
		require.Equal(t, expected, actual[0])
	}
}

func TestEveryConcurrentReadIsCommittedBeforeItsResponse(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	patientID := admin.CreatePatient(t).ID.String()

	apitest.SendConcurrently(40, func(int) apitest.Response { return admin.Get(t, "/patients/"+patientID) })

	require.Len(t, listEvents(t, admin, "patient="+patientID).Items, 41)
}

func TestRequestThatCannotBeAuditedFails(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	require.NoError(t, station.Server.DB.Exec("ALTER TABLE audit_events ADD CHECK (false) NOT VALID").Error)

	apitest.RequireStatus(t, station.Nurse.Get(t, "/patients"), http.StatusInternalServerError)
	apitest.RequireStatus(t, station.Admin.Post(t, "/templates", apitest.NewTemplateInput()), http.StatusInternalServerError)
	require.Empty(t, station.Admin.ListTemplates(t))
}

func TestEventsAreFilteredByStaff(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	actual := listActions(t, station.Admin, "staff="+station.Nurse.Profile.ID.String())

	require.Equal(t, []string{"create visit", "update staff"}, actual)
}

func TestChangesOnlyKeepsChangesAndExports(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.Get(t, "/patients/"+admin.CreatePatient(t).ID.String())
	admin.Get(t, "/patients")
	admin.Get(t, "/exports/billing.csv?month=2027-01")

	actual := listActions(t, admin, "changesOnly=true")

	require.Equal(t, []string{"export billing", "create patient"}, actual)
}

func TestEventsAreFilteredByTokyoDate(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.Server.Clock.Set(apitest.NewInstant(time.February, 11, 0, 0))
	admin.CreateTemplate(t)
	admin.Server.Clock.Set(apitest.NewInstant(time.February, 12, 0, 0))
	admin.CreatePatient(t)

	require.Equal(t, []string{"create template"}, listActions(t, admin, "from=2027-02-11&to=2027-02-11"))
}

func TestPagesCoverEveryEventOnce(t *testing.T) {
	t.Parallel()
	admin := apitest.StartStation(t).Admin

	first := listEvents(t, admin, "limit=3")
	second := listEvents(t, admin, "limit=3&cursor="+*first.NextCursor)

	require.Nil(t, second.NextCursor)
	require.Equal(t, listEvents(t, admin, "").Items, append(first.Items, second.Items...))
}

func TestDatabaseRefusesToAlterEvents(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, statement := range []string{"UPDATE audit_events SET action = 'read'", "DELETE FROM audit_events", "TRUNCATE audit_events"} {
		require.ErrorContains(t, server.DB.Exec(statement).Error, "append-only")
	}
}

func TestPatientPagesInterleaveReadsAndLists(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.CreatePatient(t)
	patientID := admin.CreatePatient(t).ID.String()
	admin.Get(t, "/patients")
	admin.Get(t, "/patients/"+patientID)
	admin.Get(t, "/patients")
	query := "limit=2&patient=" + patientID

	cursor := *listEvents(t, admin, query).NextCursor

	require.Equal(t, []string{"list patient", "read patient"}, listActions(t, admin, query))
	require.Equal(t, []string{"list patient", "create patient"}, listActions(t, admin, query+"&cursor="+cursor))
}
