package patient_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func listPatients(t *testing.T, client *apitest.Client, query string) contract.PatientList {
	t.Helper()
	return apitest.Decode[contract.PatientList](t, client.Get(t, "/patients?"+query), http.StatusOK)
}

func getPatientIDs(list contract.PatientList) []uuid.UUID {
	return collection.Map(list.Items, func(patient contract.Patient) uuid.UUID { return patient.ID })
}

func TestSearchMatchesSharedCases(t *testing.T) {
	t.Parallel()
	type searchCase struct {
		Description, Query string
		Patient            struct{ Name, Kana, PatientNo string }
		Expected           bool
	}
	server := apitest.StartServer(t)
	for _, testCase := range apitest.LoadSharedCases[searchCase](t, "search-cases.json") {
		t.Run(testCase.Description, func(t *testing.T) {
			admin := server.RegisterAgency(t)
			admin.CreatePatient(t, func(input *contract.PatientInput) {
				input.Name, input.Kana, input.PatientNo = testCase.Patient.Name, testCase.Patient.Kana, &testCase.Patient.PatientNo
			})

			actual := listPatients(t, admin, "q="+url.QueryEscape(testCase.Query))

			require.Equal(t, testCase.Expected, len(actual.Items) == 1)
		})
	}
}

func TestSearchFindsPatientByUpdatedName(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	updatePatient(t, station.Nurse, station.Patient, func(input *contract.PatientInput) { input.Kana = "すずき たろう" })

	require.Len(t, listPatients(t, station.Nurse, "q="+url.QueryEscape("スズキ")).Items, 1)
}

func TestListPatientsPagesInKanaOrder(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	for _, kana := range []string{"ワダ", "あべ", "ｻﾄｳ", "さとう", "イトウ"} {
		admin.CreatePatient(t, func(input *contract.PatientInput) { input.Kana = kana })
	}

	// The page boundary falls between the two patients whose readings are equal.
	first := listPatients(t, admin, "limit=3")
	second := listPatients(t, admin, "limit=3&cursor="+*first.NextCursor)

	actual := collection.Map(slices.Concat(first.Items, second.Items), func(patient contract.Patient) string { return patient.Kana })
	require.Contains(t, [][]string{{"あべ", "イトウ", "ｻﾄｳ", "さとう", "ワダ"}, {"あべ", "イトウ", "さとう", "ｻﾄｳ", "ワダ"}}, actual)
	require.Nil(t, second.NextCursor)
}

func TestKanaOrderIgnoresSearchSpellings(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	expected := []string{"つじ", "つちや", "ツヅキ", "つのだ"}
	for _, kana := range slices.Backward(expected) {
		admin.CreatePatient(t, func(input *contract.PatientInput) { input.Kana = kana })
	}

	actual := collection.Map(listPatients(t, admin, "").Items, func(patient contract.Patient) string { return patient.Kana })

	require.Equal(t, expected, actual)
}

func TestListPatientsCountsBeyondFirstPage(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.CreatePatient(t)

	require.Equal(t, new(2), listPatients(t, station.Admin, "limit=1").TotalCount)
}

func TestListPatientsFiltersByAssignment(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Admin.CreatePatient(t, assignTo(station.Nurse))

	require.Equal(t, []uuid.UUID{expected.ID}, getPatientIDs(listPatients(t, station.Nurse, "assigned=true")))
}

func TestListPatientsFiltersByBirthDate(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Admin.CreatePatient(t, func(input *contract.PatientInput) { input.BirthDate = apitest.NewDate(1949, time.July, 15) })

	require.Equal(t, []uuid.UUID{expected.ID}, getPatientIDs(listPatients(t, station.Admin, "birthDate=1949-07-15")))
}

func TestListPatientsFindsActivePatientsWhoseInstructionEnds(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	expected := admin.CreatePatient(t, withInstruction(newPeriod(t, "2027-01-01", "2027-02-24")))
	admin.CreatePatient(t, withInstruction(newPeriod(t, "2027-01-01", "2027-02-25")))
	admin.CreatePatient(t, withInstruction(newPeriod(t, "2027-01-01", "2027-02-01")), func(input *contract.PatientInput) {
		input.Status = new(contract.PatientStatusDischarged)
	})

	require.Equal(t, []uuid.UUID{expected.ID}, getPatientIDs(listPatients(t, admin, "instructionEndsBy=2027-02-24")))
}

func TestNextVisitSkipsPastCancelledAndRecordedVisits(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	createVisitAt := func(start time.Time) contract.Visit {
		return station.Nurse.CreateVisit(t, station.Patient.ID, func(input *contract.VisitInput) { input.Start = start })
	}
	createVisitAt(apitest.NewInstant(time.February, 9, 23, 30))
	station.Nurse.CancelVisit(t, createVisitAt(apitest.NewInstant(time.February, 11, 9, 0)))
	station.Nurse.SubmitRecord(t, station.Visit.ID)
	expected := createVisitAt(apitest.NewInstant(time.February, 12, 9, 0))

	require.Equal(t, &expected.Start, listPatients(t, station.Nurse, "").Items[0].NextVisitStart)
}

func TestNextVisitIncludesEarlierVisitOfToday(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Server.Clock.Advance(8 * time.Hour)

	require.Equal(t, &station.Visit.Start, getPatient(t, station.Nurse, station.Patient.ID).NextVisitStart)
}

func TestAnotherAgencyListsNoPatients(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	require.Empty(t, listPatients(t, station.Server.RegisterAgency(t), "").Items)
}
