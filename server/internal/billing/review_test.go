package billing_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func getHistory(t *testing.T, station apitest.Station, month string) contract.BillingHistory {
	t.Helper()
	response := station.Nurse.Get(t, "/patients/"+station.Patient.ID.String()+"/billing-history?month="+month)
	return apitest.Decode[contract.BillingHistory](t, response, http.StatusOK)
}

func listMonth(t *testing.T, admin *apitest.Client, query string) contract.BilledRecordList {
	t.Helper()
	return apitest.Decode[contract.BilledRecordList](t, admin.Get(t, "/records?"+query), http.StatusOK)
}

func getRecordIDs(records []contract.BilledRecord) []uuid.UUID {
	return collection.Map(records, func(record contract.BilledRecord) uuid.UUID { return record.ID })
}

func submitRecordAt(t *testing.T, station apitest.Station, month time.Month, day, hour, minute int) contract.VisitRecord {
	t.Helper()
	return station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.NewInstant(month, day, hour, minute))
}

func TestReviewPeriodRunsFromSundayToMonthEnd(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	submitRecordAt(t, station, time.January, 30, 23, 59)
	expected := []uuid.UUID{submitRecordAt(t, station, time.January, 31, 0, 0).ID, submitRecordAt(t, station, time.February, 28, 23, 59).ID}
	submitRecordAt(t, station, time.March, 1, 0, 0)

	require.Equal(t, expected, getRecordIDs(getHistory(t, station, "2027-02").Items))
	require.Equal(t, expected, getRecordIDs(listMonth(t, station.Admin, "month=2027-02").Items))
}

func TestHistoryNamesLatestEarlierRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	submitRecordAt(t, station, time.January, 5, 9, 0)
	expected := submitRecordAt(t, station, time.January, 12, 9, 0).StartedAt

	require.Equal(t, &expected, getHistory(t, station, "2027-02").PreviousStartedAt)
}

func TestHistoryOmitsDraftsVoidedRecordsAndOtherPatients(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.VoidRecord(t, station.Nurse.SubmitRecord(t, station.Visit.ID).ID)
	station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft)
	station.Nurse.RecordVisitAt(t, station.Admin.CreatePatient(t).ID, apitest.StartTime)

	require.Empty(t, getHistory(t, station, "2027-02").Items)
}

func TestBilledRecordDescribesItsVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.CancelVisit(t, station.Visit)
	record := station.Nurse.SubmitRecord(t, station.Visit.ID)

	expected := contract.BilledRecord{
		ID: record.ID, VisitID: record.VisitID, PatientID: record.PatientID, AuthorID: record.AuthorID,
		Status: record.Status, StartedAt: record.StartedAt, Version: 1,
		VisitType: contract.VisitTypeRegular, VisitStatus: contract.VisitStatusCancelled, PlannedMinutes: 60,
		BillingFacts: *record.BillingFacts, BillingEntries: record.BillingEntries,
	}
	require.Equal(t, []contract.BilledRecord{expected}, listMonth(t, station.Admin, "month=2027-02").Items)
}

func TestMonthListIsPaged(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := []uuid.UUID{submitRecordAt(t, station, time.February, 1, 9, 0).ID, submitRecordAt(t, station, time.February, 2, 9, 0).ID}

	first := listMonth(t, station.Admin, "month=2027-02&limit=1")
	second := listMonth(t, station.Admin, "month=2027-02&limit=1&cursor="+*first.NextCursor)

	require.Equal(t, expected, getRecordIDs(slices.Concat(first.Items, second.Items)))
}

func TestConfirmationLocksRecordAndKeepsVersion(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID)

	result := station.Admin.ConfirmRecord(t, expected)

	expected.Status, expected.BillingEntries[0].State = contract.RecordStatusLocked, contract.BillingEntryStateConfirmed
	require.Equal(t, []uuid.UUID{expected.ID}, result.ConfirmedIds)
	require.Equal(t, expected, station.Nurse.GetRecord(t, expected.ID))
}

func TestConfirmationSkipsRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	changed := submitRecordAt(t, station, time.February, 1, 9, 0)
	apitest.RequireStatus(t, station.Nurse.UpdateRecord(t, changed), http.StatusOK)
	otherAgencyAdmin := station.Server.RegisterAgency(t)
	for name, record := range map[string]contract.VisitRecord{
		"changed since it was shown": changed,
		"draft":                      station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft),
		"voided":                     station.Admin.VoidRecord(t, submitRecordAt(t, station, time.February, 2, 9, 0).ID),
		"of another agency":          otherAgencyAdmin.RecordVisitAt(t, otherAgencyAdmin.CreatePatient(t).ID, apitest.StartTime),
	} {
		t.Run(name, func(t *testing.T) {
			expected := contract.ConfirmationResult{ConfirmedIds: []uuid.UUID{}, SkippedIds: []uuid.UUID{record.ID}}

			require.Equal(t, expected, station.Admin.ConfirmRecord(t, record))
		})
	}
}

func TestUnconfirmedRecordsAreCountedByTokyoMonth(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	submitRecordAt(t, station, time.January, 31, 23, 59)
	submitRecordAt(t, station, time.February, 1, 0, 0)
	submitRecordAt(t, station, time.February, 1, 8, 30)
	station.Admin.ConfirmRecord(t, submitRecordAt(t, station, time.March, 1, 9, 0))
	station.Admin.VoidRecord(t, submitRecordAt(t, station, time.March, 2, 9, 0).ID)

	actual := apitest.Decode[contract.UnconfirmedCountList](t, station.Admin.Get(t, "/billing/unconfirmed-counts"), http.StatusOK)

	require.Equal(t, []contract.UnconfirmedCount{{Month: "2027-01", RecordCount: 1}, {Month: "2027-02", RecordCount: 2}}, actual.Items)
}

func TestNurseCannotReviewBilling(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	confirmation := contract.ConfirmationInput{Records: []contract.RecordVersion{{ID: station.Nurse.SubmitRecord(t, station.Visit.ID).ID, Version: 1}}}

	for _, response := range []apitest.Response{
		station.Nurse.Get(t, "/records?month=2027-02"),
		station.Nurse.Get(t, "/billing/unconfirmed-counts"),
		station.Nurse.Get(t, "/exports/billing.csv?month=2027-02"),
		station.Nurse.Post(t, "/billing/confirmations", confirmation),
	} {
		apitest.RequireError(t, response, http.StatusForbidden, contract.ErrorCodeForbidden)
	}
}

func TestAnotherAgencyReviewsNoRecords(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	require.Empty(t, listMonth(t, station.Server.RegisterAgency(t), "month=2027-02").Items)
}
