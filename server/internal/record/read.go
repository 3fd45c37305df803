package record

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/paging"
	"yubisaki/server/internal/patient"
	"yubisaki/server/internal/visit"
)

const (
	defaultVitalsDays = 30
	newestFirst       = "started_at DESC, id DESC"
)

// Get returns one record.
func Get(scope *operation.Scope, id uuid.UUID) (contract.VisitRecord, error) {
	row, record, err := findRecord(scope, selectRecords(scope), id)
	auditRecord(scope, contract.AuditActionRead, row)
	return record, err
}

// ListForVisit returns a visit's records that are not voided: at most one per author.
func ListForVisit(scope *operation.Scope, visitID uuid.UUID) (contract.RecordList, error) {
	patientID, err := visit.GetPatientID(scope, visitID)
	if err != nil {
		return contract.RecordList{}, err
	}
	records, err := findRecords(scope, selectVisitRecords(scope, visitID).Order(newestFirst))
	auditPatientRecords(scope, contract.AuditActionList, patientID)
	return contract.RecordList{Items: records}, err
}

// ListForPatient returns a page of a patient's records, newest first, voided ones included.
func ListForPatient(scope *operation.Scope, patientID uuid.UUID, params contract.ListPatientRecordsParams) (contract.RecordList, error) {
	var list contract.RecordList
	page, err := paging.Parse[paging.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	query := selectRecords(scope).Where("patient_id = ?", patientID)
	if params.From != nil {
		query = query.Where("started_at >= ?", calendar.GetDayStart(*params.From))
	}
	if page.After != nil {
		query = query.Where("(started_at, id) < (?, ?)", page.After.Time, page.After.ID)
	}
	records, err := findRecords(scope, query.Order(newestFirst).Limit(page.QueryLimit()))
	if err != nil {
		return list, err
	}
	list.Items, list.NextCursor, err = paging.Trim(page, records, func(record contract.VisitRecord) paging.TimeKey {
		return paging.TimeKey{Time: record.StartedAt, ID: record.ID}
	})
	if err != nil {
		return list, err
	}
	return list, finishPatientList(scope, patientID, len(records))
}

type readingRow struct {
	ID        uuid.UUID
	StartedAt time.Time
	Vitals    database.JSON[contract.Vitals]
}

// ListVitals returns the readings of the last days dates, ending today, newest first.
func ListVitals(scope *operation.Scope, patientID uuid.UUID, days *int) (contract.VitalReadingList, error) {
	end := calendar.GetDayEnd(calendar.GetDate(scope.Now))
	start := end.AddDate(0, 0, -optional.GetOr(days, defaultVitalsDays))
	query := queryRecords(scope).Select("id, started_at, vitals").Where(isEffective).
		Where("patient_id = ? AND started_at >= ? AND started_at < ?", patientID, start, end)
	rows, err := database.FindAll[readingRow](query.Order(newestFirst), 0)
	if err != nil {
		return contract.VitalReadingList{}, fmt.Errorf("list vitals patient_id=%s: %w", patientID, err)
	}
	readings := collection.Map(rows, func(row readingRow) contract.VitalReading {
		return contract.VitalReading{RecordID: row.ID, StartedAt: row.StartedAt, Vitals: row.Vitals.Data}
	})
	return contract.VitalReadingList{Items: readings}, finishPatientList(scope, patientID, len(rows))
}

// ListForExport returns a patient's submitted records within period, oldest first, and audits them
// as an export.
func ListForExport(scope *operation.Scope, patientID uuid.UUID, period calendar.Range) ([]contract.VisitRecord, error) {
	auditPatientRecords(scope, contract.AuditActionExport, patientID)
	return findRecords(scope, selectRecords(scope).Where(isEffective).
		Where("patient_id = ? AND started_at >= ? AND started_at < ?", patientID, period.Start, period.End).
		Order("started_at, id"))
}

// finishPatientList audits a list of a patient's records. Only an empty list needs a query to tell
// whether the patient exists.
func finishPatientList(scope *operation.Scope, patientID uuid.UUID, rowCount int) error {
	auditPatientRecords(scope, contract.AuditActionList, patientID)
	if rowCount > 0 {
		return nil
	}
	return patient.RequireExisting(scope, patientID)
}
