package export_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

const februaryCSVPath = "/exports/billing.csv?month=2027-02"

// readColumn returns the cells of February's CSV under heading.
func readColumn(t *testing.T, admin *apitest.Client, heading string) []string {
	t.Helper()
	response := admin.Get(t, februaryCSVPath)
	apitest.RequireStatus(t, response, http.StatusOK)
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	index := slices.Index(rows[0], heading)
	return collection.Map(rows[1:], func(row []string) string { return row[index] })
}

func sumCells(t *testing.T, cells []string) int {
	t.Helper()
	sum := 0
	for _, cell := range collection.Subtract(cells, []string{""}) {
		value, err := strconv.Atoi(cell)
		require.NoError(t, err)
		sum += value
	}
	return sum
}

func TestCSVIsUTF8WithByteOrderMarkAndCRLF(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID, func(input *contract.RecordInput) { input.EndedAt = new(apitest.StartTime.Add(time.Hour)) })

	expected := "\uFEFF訪問日,開始時刻,終了時刻,利用者番号,利用者氏名,ふりがな,訪問者,職種,訪問の種類,訪問状況," +
		"保険,コード,項目名,単価,数量,金額（円）,単位数,確定状況\r\n" +
		"2027/02/10,10:00,11:00,\"\t0001\",山田 太郎,やまだ たろう,鈴木 花子,看護師・保健師,定期訪問,実施,医療保険,\"\t510000110\"," +
		"訪問看護基本療養費１（保健師、助産師又は看護師による場合（ハを除く。））（週３日目まで）,5550,1,5550,,未確定\r\n"
	require.Equal(t, expected, string(station.Admin.Get(t, februaryCSVPath).Body))
}

func TestCSVKeepsNamesAsText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for name, expected := range map[string]string{
		"𠮷田": "𠮷田", `山田, "太郎"`: `山田, "太郎"`, "1-2": "\t1-2",
		"=1+1": "'=1+1", "＝1+1": "'＝1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)",
	} {
		t.Run(name, func(t *testing.T) {
			admin := server.RegisterAgency(t)
			admin.RecordVisitAt(t, admin.CreatePatient(t, withName(name)).ID, apitest.StartTime)

			require.Equal(t, []string{expected}, readColumn(t, admin, "利用者氏名"))
		})
	}
}

func TestCSVHoldsOnlyTheTokyoMonth(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	for _, start := range []time.Time{
		apitest.NewInstant(time.January, 31, 23, 59), apitest.NewInstant(time.February, 1, 8, 30), apitest.NewInstant(time.March, 1, 0, 0),
	} {
		station.Nurse.RecordVisitAt(t, station.Patient.ID, start)
	}

	require.Equal(t, []string{"2027/02/01"}, readColumn(t, station.Admin, "訪問日"))
}

func TestCSVTotalsEqualReviewTotals(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	recordVisit := func(edits ...func(*contract.RecordInput)) contract.VisitRecord {
		return station.Nurse.RecordVisitAt(t, station.Patient.ID, apitest.StartTime, edits...)
	}
	station.Admin.ConfirmRecord(t, recordVisit())
	recordVisit(apitest.WithEntries(contract.BillingEntryInput{Code: apitest.BasicFeeCode, Quantity: 1}, contract.BillingEntryInput{Code: apitest.ManagementFeeCode, Quantity: 1}))
	recordVisit(apitest.WithEntries(contract.BillingEntryInput{Code: apitest.TherapyCode, Quantity: 2}))
	recordVisit(apitest.AsDraft)
	station.Admin.VoidRecord(t, recordVisit().ID)
	reviewTotals := map[contract.BillingUnit]int{}
	for _, record := range apitest.Decode[contract.BilledRecordList](t, station.Admin.Get(t, "/records?month=2027-02"), http.StatusOK).Items {
		for _, entry := range record.BillingEntries {
			reviewTotals[entry.Unit] += entry.Amount * entry.Quantity
		}
	}

	actual := map[contract.BillingUnit]int{
		contract.BillingUnitYen:    sumCells(t, readColumn(t, station.Admin, "金額（円）")),
		contract.BillingUnitPoints: sumCells(t, readColumn(t, station.Admin, "単位数")),
	}

	require.Equal(t, map[contract.BillingUnit]int{contract.BillingUnitYen: 18_540, contract.BillingUnitPoints: 586}, actual)
	require.Equal(t, reviewTotals, actual)
}

func TestAnotherAgencyExportsNoBilling(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	require.Empty(t, readColumn(t, station.Server.RegisterAgency(t), "訪問日"))
}
