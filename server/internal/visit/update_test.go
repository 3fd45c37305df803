package visit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func getVisit(t *testing.T, client *apitest.Client, id uuid.UUID) contract.Visit {
	t.Helper()
	return apitest.Decode[contract.Visit](t, client.Get(t, "/visits/"+id.String()), http.StatusOK)
}

func sendUpdate(t *testing.T, client *apitest.Client, visit contract.Visit, edits ...func(*contract.VisitUpdate)) apitest.Response {
	t.Helper()
	return client.Put(t, "/visits/"+visit.ID.String(), apitest.NewVisitUpdate(visit, edits...))
}

func delayByOneHour(update *contract.VisitUpdate) {
	update.Start = update.Start.Add(time.Hour)
}

func shortenTo30Minutes(update *contract.VisitUpdate) {
	update.DurationMin = 30
}

func changeToEmergency(update *contract.VisitUpdate) {
	update.VisitType = contract.VisitTypeEmergency
}

func TestAnyNurseMovesAndReassignsVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	colleague := station.Admin.AddStaff(t, contract.RoleNurse)
	expected := station.Visit
	expected.StaffID, expected.Start = colleague.Profile.ID, apitest.NewInstant(time.February, 11, 14, 0)
	expected.DurationMin, expected.VisitType = 30, contract.VisitTypeRehab

	apitest.RequireStatus(t, sendUpdate(t, colleague, expected), http.StatusOK)

	actual := getVisit(t, station.Nurse, expected.ID)
	expected.Version, expected.UpdatedAt = 2, actual.UpdatedAt
	require.Equal(t, expected, actual)
}

func TestVisitKeepsItsPatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	otherPatient := station.Admin.CreatePatient(t)

	response := sendUpdate(t, station.Nurse, station.Visit, func(update *contract.VisitUpdate) { update.PatientID = &otherPatient.ID })

	apitest.RequireFieldError(t, response, "patientId", contract.FieldErrorCodeNotAllowed)
}

func TestVisitCannotBeReassignedToInactiveStaff(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	visit := station.Admin.CreateVisit(t, station.Patient.ID)
	station.Admin.SetActive(t, station.Nurse, false)

	response := sendUpdate(t, station.Admin, visit, func(update *contract.VisitUpdate) { update.StaffID = station.Nurse.Profile.ID })

	apitest.RequireFieldError(t, response, "staffId", contract.FieldErrorCodeInactiveStaff)
}

func TestInactiveStaffMembersVisitCanBeCancelled(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.SetActive(t, station.Nurse, false)

	apitest.RequireStatus(t, station.Admin.CancelVisit(t, station.Visit), http.StatusOK)
}

func TestStaleVisitUpdateReturnsCurrentVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := apitest.Decode[contract.Visit](t, sendUpdate(t, station.Admin, station.Visit, delayByOneHour), http.StatusOK)

	require.Equal(t, expected, apitest.DecodeCurrentResource[contract.Visit](t, sendUpdate(t, station.Nurse, station.Visit)))
}

func TestConcurrentVisitUpdatesConflict(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	responses := apitest.SendConcurrently(2, func(int) apitest.Response { return sendUpdate(t, station.Nurse, station.Visit) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestVisitStatusIsDerivedFromItsRecords(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	nurse, admin := station.Nurse, station.Admin
	testCases := map[string]struct {
		act      func(*testing.T, contract.Visit)
		expected contract.VisitStatus
	}{
		"draft":         {func(t *testing.T, visit contract.Visit) { nurse.SubmitRecord(t, visit.ID, apitest.AsDraft) }, contract.VisitStatusInProgress},
		"submission":    {func(t *testing.T, visit contract.Visit) { nurse.SubmitRecord(t, visit.ID) }, contract.VisitStatusRecorded},
		"voided record": {func(t *testing.T, visit contract.Visit) { admin.VoidRecord(t, nurse.SubmitRecord(t, visit.ID).ID) }, contract.VisitStatusPlanned},
		"colleague's draft after a submission": {func(t *testing.T, visit contract.Visit) {
			nurse.SubmitRecord(t, visit.ID)
			admin.SubmitRecord(t, visit.ID, apitest.AsDraft)
		}, contract.VisitStatusRecorded},
		"submission after cancelling": {func(t *testing.T, visit contract.Visit) {
			admin.CancelVisit(t, visit)
			nurse.SubmitRecord(t, visit.ID)
		}, contract.VisitStatusCancelled},
		"move after cancelling": {func(t *testing.T, visit contract.Visit) {
			sendUpdate(t, nurse, apitest.Decode[contract.Visit](t, admin.CancelVisit(t, visit), http.StatusOK), delayByOneHour)
		}, contract.VisitStatusCancelled},
		"restoring with a record": {func(t *testing.T, visit contract.Visit) {
			cancelled := apitest.Decode[contract.Visit](t, admin.CancelVisit(t, visit), http.StatusOK)
			nurse.SubmitRecord(t, visit.ID)
			sendUpdate(t, nurse, cancelled, func(update *contract.VisitUpdate) { update.Status = new(contract.VisitStatusPlanned) })
		}, contract.VisitStatusRecorded},
		"client claiming recorded": {func(t *testing.T, visit contract.Visit) {
			sendUpdate(t, nurse, visit, func(update *contract.VisitUpdate) { update.Status = new(contract.VisitStatusRecorded) })
		}, contract.VisitStatusPlanned},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			visit := nurse.CreateVisit(t, station.Patient.ID)

			testCase.act(t, visit)

			require.Equal(t, testCase.expected, getVisit(t, nurse, visit.ID).Status)
		})
	}
}

func TestRecordDoesNotMakeQueuedVisitEditStale(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	apitest.RequireStatus(t, sendUpdate(t, station.Admin, station.Visit, delayByOneHour), http.StatusOK)
}

func TestRecordedVisitRefusesQueuedDurationAndType(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)
	edits := map[string]func(*contract.VisitUpdate){"durationMin": shortenTo30Minutes, "visitType": changeToEmergency}

	for _, client := range []*apitest.Client{station.Nurse, station.Admin} {
		for path, edit := range edits {
			apitest.RequireFieldError(t, sendUpdate(t, client, station.Visit, edit), path, contract.FieldErrorCodeVisitRecorded)
		}
	}
}

func TestCancelledVisitWithRecordRefusesNewDuration(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	cancelled := apitest.Decode[contract.Visit](t, station.Admin.CancelVisit(t, station.Visit), http.StatusOK)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	response := sendUpdate(t, station.Nurse, cancelled, shortenTo30Minutes)

	apitest.RequireFieldError(t, response, "durationMin", contract.FieldErrorCodeVisitRecorded)
}

func TestVisitWithDraftAcceptsNewDuration(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)

	apitest.RequireStatus(t, sendUpdate(t, station.Nurse, station.Visit, shortenTo30Minutes), http.StatusOK)
}

func TestRecordedVisitCannotBeCancelled(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	apitest.RequireFieldError(t, station.Admin.CancelVisit(t, station.Visit), "status", contract.FieldErrorCodeVisitRecorded)
}

func TestAnotherAgencyCannotCancelVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	apitest.RequireError(t, station.Server.RegisterAgency(t).CancelVisit(t, station.Visit), http.StatusNotFound, contract.ErrorCodeNotFound)
}
