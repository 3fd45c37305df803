package visit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

// reassignToCaller sends one batch that gives visits to client.
func reassignToCaller(t *testing.T, client *apitest.Client, visits ...contract.Visit) apitest.Response {
	t.Helper()
	items := collection.Map(visits, func(visit contract.Visit) contract.VisitBatchItem {
		return contract.VisitBatchItem{
			ID: visit.ID, Version: visit.Version, StaffID: client.Profile.ID,
			Start: visit.Start, DurationMin: visit.DurationMin, VisitType: visit.VisitType,
		}
	})
	return client.Post(t, "/visits/batch-updates", contract.VisitBatchUpdate{Items: items})
}

func TestBatchUpdatesEveryVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	series := createSeries(t, station, apitest.StartTime, 3)

	expected := apitest.Decode[contract.VisitList](t, reassignToCaller(t, station.Admin, series...), http.StatusOK).Items

	require.Len(t, expected, 3)
	require.Equal(t, expected, listVisits(t, station.Admin, "staff="+station.Admin.Profile.ID.String()).Items)
}

func TestStaleVisitRefusesWholeBatch(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	series := createSeries(t, station, apitest.StartTime, 2)
	expected := apitest.Decode[contract.Visit](t, sendUpdate(t, station.Nurse, series[1], delayByOneHour), http.StatusOK)

	response := reassignToCaller(t, station.Admin, series...)

	require.Equal(t, expected, apitest.DecodeCurrentResource[contract.Visit](t, response))
	require.Equal(t, series[0], getVisit(t, station.Admin, series[0].ID))
}

func TestInvalidItemRefusesWholeBatch(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	recorded := station.Nurse.CreateVisit(t, station.Patient.ID)
	station.Nurse.SubmitRecord(t, recorded.ID)
	otherAgencyAdmin := station.Server.RegisterAgency(t)
	testCases := map[string]struct {
		visit    contract.Visit
		path     string
		expected contract.FieldErrorCode
	}{
		"recorded visit":         {recorded, "items.1.status", contract.FieldErrorCodeVisitRecorded},
		"repeated visit":         {station.Visit, "items.1.id", contract.FieldErrorCodeDuplicate},
		"another agency's visit": {otherAgencyAdmin.CreateVisit(t, otherAgencyAdmin.CreatePatient(t).ID), "items.1.id", contract.FieldErrorCodeNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := reassignToCaller(t, station.Admin, station.Visit, testCase.visit)

			apitest.RequireFieldError(t, response, testCase.path, testCase.expected)
			require.Equal(t, station.Visit, getVisit(t, station.Admin, station.Visit.ID))
		})
	}
}

func TestConcurrentBatchesInOppositeOrderConflict(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	series := createSeries(t, station, apitest.StartTime, 2)

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
		return reassignToCaller(t, station.Admin, series[index], series[1-index])
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}
