package record_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func listRevisions(t *testing.T, client *apitest.Client, recordID uuid.UUID) []contract.RecordRevision {
	t.Helper()
	return apitest.Decode[contract.RecordRevisionList](t, client.Get(t, "/records/"+recordID.String()+"/revisions"), http.StatusOK).Items
}

func TestRevisionsKeepEachVersionFromSubmissionOn(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	draft := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft, withBody("下書き"))
	submitted := updateRecord(t, station.Nurse, draft, withBody("提出"))
	corrected := updateRecord(t, station.Admin, submitted, withBody("訂正"))
	station.Admin.ConfirmRecord(t, corrected)
	station.Admin.VoidRecord(t, corrected.ID)

	expected := collection.Map([]contract.VisitRecord{corrected, submitted}, func(record contract.VisitRecord) contract.RecordRevision {
		return contract.RecordRevision{
			Version: record.Version, EditorID: record.EditorID, SavedAt: record.UpdatedAt, StartedAt: record.StartedAt,
			Body: record.Body, TemplateIds: record.TemplateIds, BillingEntries: record.BillingEntries, BillingFacts: record.BillingFacts,
		}
	})
	require.Equal(t, expected, listRevisions(t, station.Nurse, draft.ID))
}

func TestDatabaseRefusesToAlterHistory(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)
	for statement, expected := range map[string]string{
		"UPDATE record_revisions SET body = ''": "append-only",
		"DELETE FROM record_revisions":          "append-only",
		"TRUNCATE record_revisions":             "append-only",
		"DELETE FROM records":                   "append-only",
		"DELETE FROM visits":                    "append-only",
		"DELETE FROM patients":                  "append-only",
		"UPDATE records SET body = ''":          "record_revisions_pkey",
	} {
		require.ErrorContains(t, station.Server.DB.Exec(statement).Error, expected, statement)
	}
}

func TestVoidedRecordStaysReadableAndMarked(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID)

	voidedAt := station.Admin.VoidRecord(t, expected.ID).Voiding.VoidedAt

	expected.Voiding = &contract.Voiding{Reason: "利用者の取り違え", StaffID: station.Admin.Profile.ID, VoidedAt: voidedAt}
	require.Equal(t, []contract.VisitRecord{expected}, listPatientRecords(t, station.Nurse, station.Patient.ID, "").Items)
}

func TestAuthorRecordsVisitAgainAfterVoiding(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.VoidRecord(t, station.Nurse.SubmitRecord(t, station.Visit.ID).ID)

	expected := station.Nurse.SubmitRecord(t, station.Visit.ID)

	require.Equal(t, []contract.VisitRecord{expected}, listVisitRecords(t, station.Nurse, station.Visit.ID))
}

func TestVoidedRecordCannotChange(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	record := station.Admin.VoidRecord(t, station.Nurse.SubmitRecord(t, station.Visit.ID).ID)

	apitest.RequireFieldError(t, station.Admin.UpdateRecord(t, record), "status", contract.FieldErrorCodeRecordVoided)
	apitest.RequireFieldError(t, sendVoid(t, station.Admin, record, "別の理由"), "status", contract.FieldErrorCodeRecordVoided)
}

func sendVoid(t *testing.T, client *apitest.Client, record contract.VisitRecord, reason string) apitest.Response {
	t.Helper()
	return client.Post(t, "/records/"+record.ID.String()+"/void", contract.VoidInput{Reason: reason})
}

func TestNurseCannotVoidRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	requireForbidden(t, sendVoid(t, station.Nurse, station.Nurse.SubmitRecord(t, station.Visit.ID), "入力誤り"))
}

func TestVoidingRequiresReason(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := sendVoid(t, station.Admin, station.Nurse.SubmitRecord(t, station.Visit.ID), "　")

	apitest.RequireFieldError(t, response, "reason", contract.FieldErrorCodeRequired)
}
