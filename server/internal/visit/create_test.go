package visit_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func listVisits(t *testing.T, client *apitest.Client, query string) contract.VisitList {
	t.Helper()
	return apitest.Decode[contract.VisitList](t, client.Get(t, "/visits?"+query), http.StatusOK)
}

func createSeries(t *testing.T, station apitest.Station, start time.Time, weekCount int, options ...apitest.RequestOption) []contract.Visit {
	t.Helper()
	input := station.Nurse.NewVisitInput(station.Patient.ID, startAt(start))
	input.RepeatWeeks = &weekCount
	return apitest.Decode[contract.VisitList](t, station.Nurse.Post(t, "/visits", input, options...), http.StatusCreated).Items
}

func startAt(start time.Time) func(*contract.VisitInput) {
	return func(input *contract.VisitInput) { input.Start = start }
}

func TestSingleVisitHasNoSeries(t *testing.T) {
	t.Parallel()
	require.Nil(t, apitest.StartStation(t).Visit.SeriesID)
}

func TestWeeklyRepeatCreatesVisitsOfOneSeries(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	expected := createSeries(t, station, apitest.StartTime, 4)

	require.Len(t, expected, 4)
	require.Equal(t, expected, listVisits(t, station.Nurse, "series="+expected[0].SeriesID.String()).Items)
}

func TestSeriesCrossesYearEnd(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	series := createSeries(t, station, apitest.NewInstant(time.December, 24, 8, 30), 3)

	actual := collection.Map(series, func(visit contract.Visit) string { return visit.Start.In(calendar.Tokyo).Format(time.DateTime) })
	require.Equal(t, []string{"2027-12-24 08:30:00", "2027-12-31 08:30:00", "2028-01-07 08:30:00"}, actual)
}

func TestFirstVisitOfSeriesHasRequestedID(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := uuid.New()

	first := station.Nurse.CreateVisit(t, station.Patient.ID, func(input *contract.VisitInput) { input.ID, input.RepeatWeeks = &expected, new(12) })

	require.Equal(t, expected, first.ID)
}

func TestReplayedSeriesIsCreatedOnce(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	start, key := apitest.NewInstant(time.March, 1, 9, 0), apitest.WithIdempotencyKey("series")

	expected := createSeries(t, station, start, 4, key)

	require.Equal(t, expected, createSeries(t, station, start, 4, key))
	require.Equal(t, expected, listVisits(t, station.Nurse, "from=2027-03-01").Items)
}

func TestClashingVisitIsSaved(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	station.Nurse.CreateVisit(t, station.Patient.ID, startAt(station.Visit.Start))

	require.Len(t, listVisits(t, station.Nurse, "").Items, 2)
}

func TestInvalidSeriesStoresNothing(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	inactiveNurse := station.Admin.AddStaff(t, contract.RoleNurse)
	station.Admin.SetActive(t, inactiveNurse, false)
	otherAgencyAdmin := station.Server.RegisterAgency(t)
	otherAgencyPatient := otherAgencyAdmin.CreatePatient(t)
	testCases := map[string]struct {
		edit     func(*contract.VisitInput)
		path     string
		expected contract.FieldErrorCode
	}{
		"19 minutes":               {func(input *contract.VisitInput) { input.DurationMin = 19 }, "durationMin", contract.FieldErrorCodeOutOfRange},
		"91 minutes":               {func(input *contract.VisitInput) { input.DurationMin = 91 }, "durationMin", contract.FieldErrorCodeOutOfRange},
		"13 weeks":                 {func(input *contract.VisitInput) { input.RepeatWeeks = new(13) }, "repeatWeeks", contract.FieldErrorCodeOutOfRange},
		"inactive staff":           {func(input *contract.VisitInput) { input.StaffID = inactiveNurse.Profile.ID }, "staffId", contract.FieldErrorCodeInactiveStaff},
		"another agency's staff":   {func(input *contract.VisitInput) { input.StaffID = otherAgencyAdmin.Profile.ID }, "staffId", contract.FieldErrorCodeNotFound},
		"another agency's patient": {func(input *contract.VisitInput) { input.PatientID = otherAgencyPatient.ID }, "patientId", contract.FieldErrorCodeNotFound},
		"used id":                  {func(input *contract.VisitInput) { input.ID = &station.Visit.ID }, "id", contract.FieldErrorCodeDuplicate},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			input := station.Nurse.NewVisitInput(station.Patient.ID, func(input *contract.VisitInput) { input.RepeatWeeks = new(4) }, testCase.edit)

			apitest.RequireFieldError(t, station.Nurse.Post(t, "/visits", input), testCase.path, testCase.expected)
			require.Equal(t, []contract.Visit{station.Visit}, listVisits(t, station.Nurse, "").Items)
		})
	}
}

func TestListVisitsUsesTokyoStartDate(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	createVisit := func(month time.Month, day, hour, minute int) contract.Visit {
		return station.Nurse.CreateVisit(t, station.Patient.ID, startAt(apitest.NewInstant(month, day, hour, minute)))
	}
	createVisit(time.January, 31, 23, 30)
	expected := []contract.Visit{createVisit(time.February, 1, 0, 0), createVisit(time.February, 1, 8, 30), createVisit(time.February, 1, 23, 30)}
	createVisit(time.February, 2, 0, 0)

	require.Equal(t, expected, listVisits(t, station.Nurse, "date=2027-02-01").Items)
	require.Equal(t, expected, listVisits(t, station.Nurse, "from=2027-02-01&to=2027-02-01").Items)
}

func TestListVisitsFiltersByStaffAndByPatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.CreateVisit(t, station.Admin.CreatePatient(t).ID)

	for _, query := range []string{"staff=" + station.Nurse.Profile.ID.String(), "patient=" + station.Patient.ID.String()} {
		require.Equal(t, []contract.Visit{station.Visit}, listVisits(t, station.Admin, query).Items, query)
	}
}

func TestListVisitsPagesThroughEqualStarts(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := []contract.Visit{station.Visit, station.Nurse.CreateVisit(t, station.Patient.ID), station.Nurse.CreateVisit(t, station.Patient.ID)}

	first := listVisits(t, station.Nurse, "limit=2")
	second := listVisits(t, station.Nurse, "limit=2&cursor="+*first.NextCursor)

	require.ElementsMatch(t, expected, slices.Concat(first.Items, second.Items))
}

func TestAnotherAgencyListsNoVisits(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	require.Empty(t, listVisits(t, station.Server.RegisterAgency(t), "patient="+station.Patient.ID.String()).Items)
}

func FuzzCreateVisitAcceptsOrRefusesAnyStart(f *testing.F) {
	station := apitest.StartStation(f)
	for _, seed := range []string{"2027-02-01T08:30:00+09:00", "2027-02-01T08:30:00.123456789Z", "2027-02-30T00:00:00Z", "9999-12-31T23:59:59-23:59", "0000-01-01T00:00:00Z", "令和9年"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, start string) {
		response := station.Nurse.Post(t, "/visits", map[string]any{
			"patientId": station.Patient.ID, "staffId": station.Nurse.Profile.ID,
			"start": start, "durationMin": 60, "visitType": "regular", "repeatWeeks": 12,
		})

		require.Contains(t, []int{http.StatusCreated, http.StatusUnprocessableEntity}, response.StatusCode)
	})
}
