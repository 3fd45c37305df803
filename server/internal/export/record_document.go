package export

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/contract"
)

const (
	documentTitle = "訪問看護記録書Ⅱ"
	dateLayout    = "2006年1月2日"
	timeLayout    = "15:04"
	notMeasured   = "－"
)

var weekdayLabels = [...]string{"日", "月", "火", "水", "木", "金", "土"}

// recordDocument is the content of one PDF.
type recordDocument struct {
	agencyName string
	patient    contract.Patient
	period     calendar.Range
	records    []contract.VisitRecord
	visits     map[uuid.UUID]contract.Visit
	staffNames map[uuid.UUID]string
	readImage  ImageReader
}

func (d recordDocument) render() ([]byte, error) {
	surface, err := newCanvas()
	if err != nil {
		return nil, err
	}
	output := &form{canvas: surface, title: documentTitle}
	for _, record := range d.records {
		if err := d.addRecordSheet(output, record); err != nil {
			return nil, err
		}
	}
	if len(d.records) == 0 {
		d.startSheet(output, formatDate(d.period.Start)+" ～ "+formatDate(d.period.End.AddDate(0, 0, -1)))
		output.addTextField("記録", "この期間に提出された記録はありません。")
	}
	return output.finish()
}

// startSheet names the patient and the date on every page, so that a loose page can be identified.
func (d recordDocument) startSheet(output *form, dateText string) {
	output.startSheet(fmt.Sprintf("%s　／　%s 様　／　%s", d.agencyName, d.patient.Name, dateText))
	output.addTextField("利用者氏名", fmt.Sprintf("%s（%s）\n利用者番号 %s　　生年月日 %s",
		d.patient.Name, d.patient.Kana, d.patient.PatientNo, d.patient.BirthDate.Format(dateLayout)))
}

func (d recordDocument) addRecordSheet(output *form, record contract.VisitRecord) error {
	figures := make([]figure, len(record.Photos))
	for index, photo := range record.Photos {
		jpeg, err := d.readImage(photo.ID)
		if err != nil {
			return err
		}
		figures[index] = figure{jpeg: jpeg, width: photo.Width, height: photo.Height, caption: photo.Caption}
	}
	visitType := visitTypeLabels[record.VisitType]
	if d.visits[record.VisitID].Status == contract.VisitStatusCancelled {
		visitType += "（" + cancelledLabel + "）"
	}

	d.startSheet(output, formatDate(record.StartedAt))
	output.addTextField("訪問者（職種）", d.staffNames[record.AuthorID]+"（"+professionLabels[record.BillingFacts.Profession]+"）")
	output.addTextField("訪問日時", formatVisitTimes(record))
	output.addTextField("訪問の種類", visitType)
	output.addTextField("バイタルサイン", formatVitals(record.Vitals))
	output.addTextField("利用者の状態\n実施した看護・\nリハビリテーション", record.Body)
	output.addTextField("申し送り", record.HandoverNote)
	output.addFigureField("写真", figures)
	output.addTextField("最終更新", formatDateTime(record.UpdatedAt)+"　"+d.staffNames[record.EditorID])
	return nil
}

func formatDate(instant time.Time) string {
	return formatInTokyo(instant, dateLayout) + "（" + weekdayLabels[instant.In(calendar.Tokyo).Weekday()] + "）"
}

func formatDateTime(instant time.Time) string {
	return formatDate(instant) + " " + formatInTokyo(instant, timeLayout)
}

// formatVisitTimes repeats the date only for a visit that ends on another day.
func formatVisitTimes(record contract.VisitRecord) string {
	start := formatDateTime(record.StartedAt) + " ～"
	if record.EndedAt == nil {
		return start
	}
	end := strings.TrimPrefix(formatDateTime(*record.EndedAt), formatDate(record.StartedAt)+" ")
	return fmt.Sprintf("%s %s（%d分）", start, end, int(record.EndedAt.Sub(record.StartedAt).Minutes()))
}

func formatVitals(vitals contract.Vitals) string {
	return fmt.Sprintf("体温 %s ℃　　脈拍 %s 回/分　　血圧 %s / %s mmHg\nSpO2 %s %%　　体重 %s kg",
		formatDecimal(vitals.TempC), formatInteger(vitals.Pulse), formatInteger(vitals.BpSys),
		formatInteger(vitals.BpDia), formatInteger(vitals.Spo2), formatDecimal(vitals.WeightKg))
}

func formatInteger(value *int) string {
	if value == nil {
		return notMeasured
	}
	return strconv.Itoa(*value)
}

// formatDecimal prints at least one decimal, and never rounds.
func formatDecimal(value *float64) string {
	if value == nil {
		return notMeasured
	}
	digits := strconv.FormatFloat(*value, 'f', -1, 64)
	if !strings.Contains(digits, ".") {
		return digits + ".0"
	}
	return digits
}
