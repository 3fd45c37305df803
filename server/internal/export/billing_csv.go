package export

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/patient"
)

const (
	// byteOrderMark makes Japanese Excel read UTF-8 instead of Shift_JIS.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes start a formula in Excel, the full-width ones in a Japanese locale.
	formulaPrefixes = "=+-@＝＋－＠"
)

var (
	recordColumns = []string{"訪問日", "開始時刻", "終了時刻", "利用者番号", "利用者氏名", "ふりがな", "訪問者", "職種", "訪問の種類", "訪問状況"}
	entryColumns  = []string{"保険", "コード", "項目名", "単価", "数量", "金額（円）", "単位数", "確定状況"}
)

// BuildBillingCSV returns one row for each billing entry of a month. Yen and points have separate
// columns, and there is no total row, so each column's sum is that insurance's total.
func BuildBillingCSV(scope *operation.Scope, month string) ([]byte, error) {
	records, err := billing.ListForExport(scope, month)
	if err != nil {
		return nil, err
	}
	patientIDs := collection.Map(records, func(record contract.BilledRecord) uuid.UUID { return record.PatientID })
	patients, err := patient.FindByIDs(scope, patientIDs)
	if err != nil {
		return nil, err
	}
	staffNames, err := findStaffNames(scope)
	if err != nil {
		return nil, err
	}

	rows := [][]string{slices.Concat(recordColumns, entryColumns)}
	for _, record := range records {
		recordCells := buildRecordCells(record, patients[record.PatientID], staffNames[record.AuthorID])
		for _, entry := range record.BillingEntries {
			rows = append(rows, slices.Concat(recordCells, buildEntryCells(scope.Caller.FeeRevision, entry)))
		}
	}
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.WriteAll(rows); err != nil {
		return nil, fmt.Errorf("write CSV month=%s: %w", month, err)
	}
	return output.Bytes(), nil
}

func buildRecordCells(record contract.BilledRecord, person contract.Patient, authorName string) []string {
	endTime, visitStatus := "", "実施"
	if record.EndedAt != nil {
		endTime = formatInTokyo(*record.EndedAt, "15:04")
	}
	if record.VisitStatus == contract.VisitStatusCancelled {
		visitStatus = cancelledLabel
	}
	return []string{
		formatInTokyo(record.StartedAt, "2006/01/02"),
		formatInTokyo(record.StartedAt, "15:04"),
		endTime,
		escapeIdentifier(person.PatientNo),
		escapeName(person.Name),
		escapeName(person.Kana),
		escapeName(authorName),
		professionLabels[record.BillingFacts.Profession],
		visitTypeLabels[record.VisitType],
		visitStatus,
	}
}

func buildEntryCells(feeRevision string, entry contract.BillingEntry) []string {
	subtotal := strconv.Itoa(entry.Amount * entry.Quantity)
	insurance, yen, points := "医療保険", subtotal, ""
	if entry.Unit == contract.BillingUnitPoints {
		insurance, yen, points = "介護保険", "", subtotal
	}
	state := "未確定"
	if entry.State == contract.BillingEntryStateConfirmed {
		state = "確定"
	}
	code, _ := billing.FindCode(feeRevision, entry.Code)
	return []string{
		insurance, escapeIdentifier(entry.Code), code.Name,
		strconv.Itoa(entry.Amount), strconv.Itoa(entry.Quantity), yen, points, state,
	}
}

// escapeIdentifier makes Excel keep value as text. An apostrophe disables a formula. A tab, which
// Excel does not display, keeps "0042" from becoming a number and "1-2" from becoming a date.
func escapeIdentifier(value string) string {
	if strings.IndexAny(strings.TrimSpace(value), formulaPrefixes) == 0 {
		return "'" + value
	}
	return "\t" + value
}

// escapeName leaves a name that starts with a letter as it is.
func escapeName(name string) string {
	if first, _ := utf8.DecodeRuneInString(name); unicode.IsLetter(first) {
		return name
	}
	return escapeIdentifier(name)
}
