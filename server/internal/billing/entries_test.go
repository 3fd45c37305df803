package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/contract"
)

func newEntry(code string, quantity int) contract.BillingEntryInput {
	return contract.BillingEntryInput{Code: code, Quantity: quantity}
}

func TestBillingCodesAreThoseOfAgencyRevision(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	for query, expected := range map[string]bool{"": true, "revision=2022": true, "revision=2024": false} {
		list := apitest.Decode[contract.BillingCodeList](t, admin.Get(t, "/billing-codes?"+query), http.StatusOK)

		require.Equal(t, expected, len(list.Items) > 0, query)
	}
}

func TestSubmitRejectsInvalidEntries(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	type entries = []contract.BillingEntryInput
	basicFee := newEntry(apitest.BasicFeeCode, 1)
	testCases := map[string]struct {
		entries  entries
		path     string
		expected contract.FieldErrorCode
	}{
		"unknown code":                      {entries{basicFee, newEntry("999999999", 1)}, "1.code", contract.FieldErrorCodeUnknownCode},
		"excluded pair":                     {entries{basicFee, newEntry("510000210", 1)}, "1.code", contract.FieldErrorCodeExcludedPair},
		"no charge with a fee":              {entries{newEntry("no-charge-medical", 1), basicFee}, "1.code", contract.FieldErrorCodeExcludedPair},
		"repeated code":                     {entries{basicFee, basicFee}, "1.code", contract.FieldErrorCodeDuplicate},
		"both insurances":                   {entries{basicFee, newEntry(apitest.TherapyCode, 1)}, "1.code", contract.FieldErrorCodeMixedInsurance},
		"zero quantity":                     {entries{newEntry(apitest.TherapyCode, 0)}, "0.quantity", contract.FieldErrorCodeOutOfRange},
		"quantity above the code's maximum": {entries{newEntry(apitest.TherapyCode, 5)}, "0.quantity", contract.FieldErrorCodeOutOfRange},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID, apitest.WithEntries(testCase.entries...)))

			apitest.RequireFieldError(t, response, "billingEntries."+testCase.path, testCase.expected)
		})
	}
}

func TestSubmitIgnoresClientAmount(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := station.Nurse.Post(t, "/records", map[string]any{
		"visitId": station.Visit.ID, "status": "submitted", "body": "変化なし",
		"billingEntries": []map[string]any{{"code": apitest.BasicFeeCode, "quantity": 1, "amount": 1}},
	})

	require.Equal(t, 5550, apitest.Decode[contract.VisitRecord](t, response, http.StatusCreated).BillingEntries[0].Amount)
}

func TestRuleAcrossRecordsDoesNotRefuseRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	monthlyFee := apitest.WithEntries(newEntry(apitest.ManagementFeeCode, 1))
	station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.StartTime, monthlyFee)

	apitest.RequireStatus(t, station.Nurse.Post(t, "/records", apitest.NewRecordInput(station.Visit.ID, monthlyFee)), http.StatusCreated)
}

func TestStoredEntryKeepsItsAmount(t *testing.T) {
	t.Parallel()
	stored := billing.Entry{ID: uuid.New(), Code: apitest.TherapyCode, Quantity: 1, Amount: 297, Unit: contract.BillingUnitPoints}

	actual := billing.BuildEntries("2022", []contract.BillingEntryInput{newEntry(stored.Code, 2)}, []billing.Entry{stored}, apperror.FieldErrors{})

	expected := stored
	expected.Quantity = 2
	require.Equal(t, []billing.Entry{expected}, actual)
}
