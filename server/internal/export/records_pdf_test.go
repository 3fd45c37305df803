package export_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func withName(name string) func(*contract.PatientInput) {
	return func(input *contract.PatientInput) { input.Name = name }
}

func withBody(body string) func(*contract.RecordInput) {
	return func(input *contract.RecordInput) { input.Body = &body }
}

func requestPDF(t *testing.T, client *apitest.Client, patientID uuid.UUID, from, to string) apitest.Response {
	t.Helper()
	return client.Get(t, fmt.Sprintf("/exports/records.pdf?patient=%s&from=%s&to=%s", patientID, from, to))
}

// exportFebruary returns the pages of a patient's PDF.
func exportFebruary(t *testing.T, client *apitest.Client, patientID uuid.UUID) []pdf.Page {
	t.Helper()
	response := requestPDF(t, client, patientID, "2027-02-01", "2027-02-28")
	apitest.RequireStatus(t, response, http.StatusOK)
	reader, err := pdf.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	pages := make([]pdf.Page, reader.NumPage())
	for index := range pages {
		pages[index] = reader.Page(index + 1)
	}
	return pages
}

// readText returns the text of pages in drawing order, without line breaks.
func readText(t *testing.T, pages ...pdf.Page) string {
	t.Helper()
	var result strings.Builder
	for _, page := range pages {
		text, err := page.GetPlainText(nil)
		require.NoError(t, err)
		result.WriteString(strings.ReplaceAll(text, "\n", ""))
	}
	return result.String()
}

func TestPDFHoldsContentOfRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	patient := station.Admin.CreatePatient(t, withName("𠮷田 茂"))
	station.Nurse.RecordVisitAt(t, patient.ID, apitest.NewInstant(time.February, 1, 23, 30), withBody("Ⅱ度 ① 37.0℃"), func(input *contract.RecordInput) {
		input.EndedAt, input.HandoverNote = new(apitest.NewInstant(time.February, 2, 0, 40)), new("主治医に報告済み")
		input.Vitals = &contract.Vitals{TempC: new(37.0), BpSys: new(128), BpDia: new(76), WeightKg: new(52.45)}
	})

	actual := readText(t, exportFebruary(t, station.Nurse, patient.ID)...)

	for _, expected := range []string{
		"訪問看護記録書Ⅱ", "さくら訪問看護ステーション", "𠮷田 茂", "鈴木 花子（看護師・保健師）",
		"2027年2月1日（月） 23:30 ～ 2027年2月2日（火） 00:40（70分）",
		"体温 37.0 ℃", "脈拍 － 回/分", "血圧 128 / 76 mmHg", "体重 52.45 kg", "Ⅱ度 ① 37.0℃", "主治医に報告済み",
	} {
		require.Contains(t, actual, expected)
	}
}

func TestPDFLosesNoneOf20000Characters(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	// No label of the form holds these characters. The x's are a word wider than a line.
	const alphabet = "褥瘡洗浄軟膏塗布、。x"
	expected := strings.Repeat("褥瘡洗浄、軟膏塗布。", 1900) + strings.Repeat("x", 1000)
	station.Nurse.SubmitRecord(t, station.Visit.ID, withBody(expected))

	text := readText(t, exportFebruary(t, station.Nurse, station.Patient.ID)...)

	actual := strings.Join(strings.FieldsFunc(text, func(character rune) bool { return !strings.ContainsRune(alphabet, character) }), "")
	require.Equal(t, expected, actual)
}

func TestPDFSpellsOutCharactersThatFontLacks(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Nurse.SubmitRecord(t, station.Visit.ID, withBody("O₂吸入😊か\u3099\t辻\U000E0100\uFFFC"))

	require.Contains(t, readText(t, exportFebruary(t, station.Nurse, station.Patient.ID)...), "O2吸入[U+1F60A]が 辻")
}

func TestPDFHoldsEveryPhotoAndCaption(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	record := station.Nurse.SubmitRecord(t, station.Visit.ID)
	const photoCount = 7
	for index := range photoCount {
		fields := map[string]string{"caption": strings.Repeat("踵", 200)}
		apitest.RequireStatus(t, station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40+10*index, 60), fields), http.StatusCreated)
	}

	pages := exportFebruary(t, station.Nurse, station.Patient.ID)

	require.Len(t, pages[0].Resources().Key("XObject").Keys(), photoCount)
	require.Equal(t, photoCount*200, strings.Count(readText(t, pages...), "踵"))
}

func TestPDFHasOneSheetPerSubmittedRecordOfPeriod(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	submitRecordAt := func(month time.Month, day int, edits ...func(*contract.RecordInput)) contract.VisitRecord {
		return station.Admin.RecordVisitAt(t, station.Patient.ID, apitest.NewInstant(month, day, 0, 0), edits...)
	}
	submitRecordAt(time.February, 28)
	submitRecordAt(time.February, 1)
	submitRecordAt(time.March, 1)
	submitRecordAt(time.February, 2, apitest.AsDraft)
	station.Admin.VoidRecord(t, submitRecordAt(time.February, 3).ID)

	pages := exportFebruary(t, station.Admin, station.Patient.ID)

	require.Len(t, pages, 2)
	require.Contains(t, readText(t, pages[0]), "2027年2月1日")
	require.Contains(t, readText(t, pages[1]), "2027年2月28日")
}

func TestPDFMarksCancelledVisit(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.CancelVisit(t, station.Visit)
	station.Nurse.SubmitRecord(t, station.Visit.ID)

	require.Contains(t, readText(t, exportFebruary(t, station.Nurse, station.Patient.ID)...), "定期訪問（キャンセル）")
}

func TestPDFOfEmptyPeriodSaysSo(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	require.Contains(t, readText(t, exportFebruary(t, station.Nurse, station.Patient.ID)...), "記録はありません")
}

func TestPDFPeriodIsAtMost366Days(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	apitest.RequireStatus(t, requestPDF(t, station.Nurse, station.Patient.ID, "2027-01-01", "2028-01-01"), http.StatusOK)
	apitest.RequireFieldError(t, requestPDF(t, station.Nurse, station.Patient.ID, "2027-01-01", "2028-01-02"), "to", contract.FieldErrorCodePeriodTooLong)
}

func TestPDFRejectsReversedPeriod(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	apitest.RequireFieldError(t, requestPDF(t, station.Nurse, station.Patient.ID, "2027-02-02", "2027-02-01"), "to", contract.FieldErrorCodeEndBeforeStart)
}

func TestAnotherAgencyCannotExportRecords(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := requestPDF(t, station.Server.RegisterAgency(t), station.Patient.ID, "2027-02-01", "2027-02-28")

	apitest.RequireError(t, response, http.StatusNotFound, contract.ErrorCodeNotFound)
}
