package visit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func markAsCorrection(update *contract.VisitUpdate) {
	update.Status = new(contract.VisitStatusRecorded)
}

func correctVisit(t *testing.T, station apitest.Station, edit func(*contract.VisitUpdate)) {
	t.Helper()
	apitest.RequireStatus(t, sendUpdate(t, station.Admin, station.Visit, markAsCorrection, edit), http.StatusOK)
}

func TestCorrectionUnlocksRecord(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]func(*contract.VisitUpdate){"duration": shortenTo30Minutes, "type": changeToEmergency} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			station := apitest.StartStation(t)
			record := station.Nurse.SubmitRecord(t, station.Visit.ID)
			station.Admin.ConfirmRecord(t, record)

			correctVisit(t, station, edit)

			require.Equal(t, contract.RecordStatusSubmitted, station.Admin.GetRecord(t, record.ID).Status)
		})
	}
}

func TestNewStartKeepsRecordLocked(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	record := station.Nurse.SubmitRecord(t, station.Visit.ID)
	station.Admin.ConfirmRecord(t, record)

	correctVisit(t, station, delayByOneHour)

	require.Equal(t, contract.RecordStatusLocked, station.Admin.GetRecord(t, record.ID).Status)
}

func TestConfirmationSkipsRecordShownBeforeCorrection(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	shown := station.Nurse.SubmitRecord(t, station.Visit.ID)
	correctVisit(t, station, shortenTo30Minutes)

	require.Equal(t, []uuid.UUID{shown.ID}, station.Admin.ConfirmRecord(t, shown).SkippedIds)
}

func TestCorrectionLeavesRevisionByAdmin(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	record := station.Nurse.SubmitRecord(t, station.Visit.ID)

	correctVisit(t, station, shortenTo30Minutes)

	response := station.Admin.Get(t, "/records/"+record.ID.String()+"/revisions")
	actual := apitest.Decode[contract.RecordRevisionList](t, response, http.StatusOK).Items[0]
	require.Equal(t, station.Admin.Profile.ID, actual.EditorID)
}

func TestCorrectionLeavesDraftUnchanged(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.SubmitRecord(t, station.Visit.ID)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)

	correctVisit(t, station, shortenTo30Minutes)

	require.Equal(t, expected, station.Nurse.GetRecord(t, expected.ID))
}

func TestNurseCannotCorrectRecordedVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	response := sendUpdate(t, station.Nurse, station.Visit, markAsCorrection, shortenTo30Minutes)

	apitest.RequireFieldError(t, response, "durationMin", contract.FieldErrorCodeVisitRecorded)
}
