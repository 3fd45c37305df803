package record_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func withBody(body string) func(*contract.RecordInput) {
	return func(input *contract.RecordInput) { input.Body = &body }
}

func listRecords(t *testing.T, client *apitest.Client, path string) contract.RecordList {
	t.Helper()
	return apitest.Decode[contract.RecordList](t, client.Get(t, path), http.StatusOK)
}

func listVisitRecords(t *testing.T, client *apitest.Client, visitID uuid.UUID) []contract.VisitRecord {
	t.Helper()
	return listRecords(t, client, "/visits/"+visitID.String()+"/records").Items
}

func TestColleagueReadsSubmittedRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID, func(input *contract.RecordInput) {
		input.StartedAt, input.EndedAt = new(apitest.StartTime.Add(time.Nanosecond)), new(apitest.StartTime.Add(3*time.Hour))
		input.Vitals = &contract.Vitals{TempC: new(36.5), Spo2: new(97)}
		input.HandoverNote, input.TemplateIds = new("明日、主治医に連絡"), &[]uuid.UUID{uuid.New()}
	})

	require.Equal(t, expected, station.Admin.AddStaff(t, contract.RoleNurse).GetRecord(t, expected.ID))
}

func TestRecordStartsAtItsVisitByDefault(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Server.Clock.Advance(24 * time.Hour)

	require.Equal(t, station.Visit.Start, station.Nurse.SubmitRecord(t, station.Visit.ID).StartedAt)
}

func TestBodyIsStoredUnchanged(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	for name, expected := range map[string]string{"compatibility characters": " Ⅱ度 ① 37.0℃ 𠮷\r\n", "maximum length": strings.Repeat("𠮷", 20_000)} {
		t.Run(name, func(t *testing.T) {
			record := station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.StartTime, withBody(expected))

			require.Equal(t, expected, station.Nurse.GetRecord(t, record.ID).Body)
		})
	}
}

func TestSubmitMatchesSharedBlankTextCases(t *testing.T) {
	t.Parallel()
	type blankCase struct {
		Input    string
		Expected bool
	}
	station := apitest.StartStation(t)
	for _, testCase := range apitest.LoadSharedCases[blankCase](t, "blank-text-cases.json") {
		t.Run(strconv.Quote(testCase.Input), func(t *testing.T) {
			visit := station.Nurse.CreateVisit(t, station.Patient.ID)

			response := station.Nurse.Post(t, "/records", apitest.NewRecordInput(visit.ID, withBody(testCase.Input)))

			if testCase.Expected {
				apitest.RequireFieldError(t, response, "body", contract.FieldErrorCodeRequired)
			} else {
				apitest.RequireStatus(t, response, http.StatusCreated)
			}
		})
	}
}

func TestSubmitMatchesSharedVitalsCases(t *testing.T) {
	t.Parallel()
	type vitalsCase struct {
		Description string
		Vitals      contract.Vitals
		Expected    map[string]contract.FieldErrorCode
	}
	station := apitest.StartStation(t)
	for _, testCase := range apitest.LoadSharedCases[vitalsCase](t, "vitals-cases.json") {
		t.Run(testCase.Description, func(t *testing.T) {
			input := apitest.NewRecordInput(station.Nurse.CreateVisit(t, station.Patient.ID).ID)
			input.Vitals = &testCase.Vitals

			response := station.Nurse.Post(t, "/records", input)

			if len(testCase.Expected) == 0 {
				require.Equal(t, testCase.Vitals, apitest.Decode[contract.VisitRecord](t, response, http.StatusCreated).Vitals)
			}
			for name, expected := range testCase.Expected {
				apitest.RequireFieldError(t, response, "vitals."+name, expected)
			}
		})
	}
}

func TestTemplateItemReplacesBody(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	input := apitest.NewRecordInput(station.Visit.ID, withBody(""))
	input.TemplateIds = &[]uuid.UUID{uuid.New()}

	apitest.RequireStatus(t, station.Nurse.Post(t, "/records", input), http.StatusCreated)
}

func TestInvalidRecordStoresNothing(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	earlier := station.Admin.RecordVisitAt(t, station.Patient.ID, apitest.StartTime, apitest.AsDraft)
	otherAgencyAdmin := station.Server.RegisterAgency(t)
	otherAgencyVisit := otherAgencyAdmin.CreateVisit(t, otherAgencyAdmin.CreatePatient(t).ID)
	testCases := map[string]struct {
		edit     func(*contract.RecordInput)
		path     string
		expected contract.FieldErrorCode
	}{
		"no billing entry":          {apitest.WithEntries(), "billingEntries", contract.FieldErrorCodeRequired},
		"20,001 characters":         {withBody(strings.Repeat("あ", 20_001)), "body", contract.FieldErrorCodeTooLong},
		"end before start":          {func(input *contract.RecordInput) { input.EndedAt = new(apitest.StartTime.Add(-time.Minute)) }, "endedAt", contract.FieldErrorCodeEndBeforeStart},
		"id of a colleague's draft": {func(input *contract.RecordInput) { input.ID = &earlier.ID }, "id", contract.FieldErrorCodeDuplicate},
		"another agency's visit":    {func(input *contract.RecordInput) { input.VisitID = otherAgencyVisit.ID }, "visitId", contract.FieldErrorCodeNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID, testCase.edit))

			apitest.RequireFieldError(t, response, testCase.path, testCase.expected)
			require.Equal(t, []contract.VisitRecord{earlier}, listPatientRecords(t, station.Admin, station.Patient.ID, "").Items)
		})
	}
}

func TestDraftNeedsNoBodyOrBilling(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	actual := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.AsDraft, withBody(""), apitest.WithEntries())

	require.Equal(t, contract.RecordStatusDraft, actual.Status)
	require.Nil(t, actual.SubmittedAt)
}

func TestCancelledVisitNeedsNoBilling(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.CancelVisit(t, station.Visit)

	actual := station.Nurse.SubmitRecord(t, station.Visit.ID, apitest.WithEntries())

	require.Equal(t, contract.RecordStatusSubmitted, actual.Status)
}

func TestMovedAndReassignedVisitAcceptsRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	update := apitest.NewVisitUpdate(station.Visit)
	update.StaffID, update.Start = station.Admin.Profile.ID, apitest.StartTime.AddDate(0, 0, 7)
	apitest.RequireStatus(t, station.Admin.Put(t, "/visits/"+station.Visit.ID.String(), update), http.StatusOK)

	actual := station.Nurse.SubmitRecord(t, station.Visit.ID, func(input *contract.RecordInput) { input.StartedAt = &station.Visit.Start })

	require.Equal(t, station.Visit.Start, actual.StartedAt)
}

func TestTwoAuthorsBothKeepTheirRecordsOfOneVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	expected := []contract.VisitRecord{station.Nurse.SubmitRecord(t, station.Visit.ID), station.Admin.SubmitRecord(t, station.Visit.ID)}

	require.ElementsMatch(t, expected, listVisitRecords(t, station.Nurse, station.Visit.ID))
}

func TestAuthorsSecondRecordConflictsWithFirst(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID)

	response := station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID))

	require.Equal(t, expected, apitest.DecodeCurrentResource[contract.VisitRecord](t, response))
}

func TestAuthorsConcurrentRecordsOfOneVisitConflict(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	responses := apitest.SendConcurrently(4, func(int) apitest.Response {
		return station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestReplayedSubmissionDoesNotConflictWithItself(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	responses := apitest.SendConcurrently(4, func(int) apitest.Response {
		return station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID), apitest.WithIdempotencyKey("submission"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 4}, apitest.CountStatuses(responses))
	require.Len(t, listVisitRecords(t, station.Nurse, station.Visit.ID), 1)
}

func FuzzDraftBodyIsStoredUnchangedOrRefused(f *testing.F) {
	station := apitest.StartStation(f)
	for _, seed := range []string{"Ⅱ度 ① 37.0℃ 𠮷", "a\x00b", "'); --", "@name ? $1", "\uFFFC"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, body string) {
		expected := strings.ToValidUTF8(body, "")
		visit := station.Nurse.CreateVisit(t, station.Patient.ID)

		response := station.Nurse.Post(t, "/records", apitest.NewRecordInput(visit.ID, apitest.AsDraft, withBody(expected)))

		if response.StatusCode != http.StatusUnprocessableEntity {
			apitest.RequireStatus(t, response, http.StatusCreated)
			require.Equal(t, expected, listVisitRecords(t, station.Nurse, visit.ID)[0].Body)
		}
	})
}
