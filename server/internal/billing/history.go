package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/paging"
	"yubisaki/server/internal/patient"
)

// billedRow is a row of the billed_records view.
type billedRow struct {
	ID             uuid.UUID
	VisitID        uuid.UUID
	PatientID      uuid.UUID
	AuthorID       uuid.UUID
	Status         contract.RecordStatus
	StartedAt      time.Time
	EndedAt        *time.Time
	VisitType      contract.VisitType
	VisitStatus    contract.VisitStatus
	PlannedMinutes int
	BillingFacts   database.JSON[contract.BillingFacts]
	BillingEntries database.JSON[[]Entry]
	Version        int
}

func (billedRow) TableName() string { return "billed_records" }

func (b billedRow) toContract() contract.BilledRecord {
	return contract.BilledRecord{
		ID:             b.ID,
		VisitID:        b.VisitID,
		PatientID:      b.PatientID,
		AuthorID:       b.AuthorID,
		Status:         b.Status,
		StartedAt:      b.StartedAt,
		EndedAt:        b.EndedAt,
		VisitType:      b.VisitType,
		VisitStatus:    b.VisitStatus,
		PlannedMinutes: b.PlannedMinutes,
		BillingFacts:   b.BillingFacts.Data,
		BillingEntries: ToContractEntries(b.BillingEntries.Data, b.ID, b.Status),
		Version:        b.Version,
	}
}

// GetHistory returns what was billed for a patient in a month's review period.
func GetHistory(scope *operation.Scope, patientID uuid.UUID, month string) (contract.BillingHistory, error) {
	var history contract.BillingHistory
	period, err := parseReviewPeriod(month)
	if err != nil {
		return history, err
	}
	if err := patient.RequireExisting(scope, patientID); err != nil {
		return history, err
	}
	if history.Items, err = findRecords(queryPeriod(scope, period).Where("patient_id = ?", patientID)); err != nil {
		return history, err
	}

	var earlierStarts []time.Time
	err = queryBilled(scope).Where("patient_id = ? AND started_at < ?", patientID, period.Start).
		Order("started_at DESC").Limit(1).Pluck("started_at", &earlierStarts).Error
	if err != nil {
		return history, fmt.Errorf("find previous record patient_id=%s: %w", patientID, err)
	}
	if len(earlierStarts) > 0 {
		history.PreviousStartedAt = &earlierStarts[0]
	}
	auditBilling(scope, contract.AuditActionRead, []uuid.UUID{patientID})
	return history, nil
}

// ListMonth returns a page of the agency's billing in a month's review period. It requires an admin.
func ListMonth(scope *operation.Scope, params contract.ListMonthRecordsParams) (contract.BilledRecordList, error) {
	var list contract.BilledRecordList
	if err := scope.Caller.RequireAdmin(); err != nil {
		return list, err
	}
	period, err := parseReviewPeriod(params.Month)
	if err != nil {
		return list, err
	}
	page, err := paging.Parse[paging.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	query := queryPeriod(scope, period).Limit(page.QueryLimit())
	if page.After != nil {
		query = query.Where("(started_at, id) > (?, ?)", page.After.Time, page.After.ID)
	}
	records, err := findRecords(query)
	if err != nil {
		return list, err
	}
	list.Items, list.NextCursor, err = paging.Trim(page, records, func(record contract.BilledRecord) paging.TimeKey {
		return paging.TimeKey{Time: record.StartedAt, ID: record.ID}
	})
	auditBilling(scope, contract.AuditActionList, getPatientIDs(list.Items))
	return list, err
}

// ListForExport returns all of the agency's billing within a month, and audits it as an export.
// It requires an admin.
func ListForExport(scope *operation.Scope, month string) ([]contract.BilledRecord, error) {
	if err := scope.Caller.RequireAdmin(); err != nil {
		return nil, err
	}
	period, err := calendar.ParseMonth(month)
	if err != nil {
		return nil, err
	}
	records, err := findRecords(queryPeriod(scope, period))
	auditBilling(scope, contract.AuditActionExport, getPatientIDs(records))
	return records, err
}

// FindRecordedVisitIDs returns those of visitIDs that have a submitted or locked record, cancelled
// visits included.
func FindRecordedVisitIDs(scope *operation.Scope, visitIDs []uuid.UUID) ([]uuid.UUID, error) {
	var recordedIDs []uuid.UUID
	if err := queryBilled(scope).Where("visit_id IN ?", visitIDs).Pluck("visit_id", &recordedIDs).Error; err != nil {
		return nil, fmt.Errorf("find recorded visits count=%d: %w", len(visitIDs), err)
	}
	return recordedIDs, nil
}

// parseReviewPeriod starts on the Sunday on or before the 1st, because weekly limits count across
// a month's end.
func parseReviewPeriod(month string) (calendar.Range, error) {
	period, err := calendar.ParseMonth(month)
	period.Start = calendar.GetWeekStart(period.Start)
	return period, err
}

func queryBilled(scope *operation.Scope) *gorm.DB {
	return scope.DB.Model(&billedRow{}).Where("agency_id = ?", scope.Caller.AgencyID)
}

func queryPeriod(scope *operation.Scope, period calendar.Range) *gorm.DB {
	return queryBilled(scope).Where("started_at >= ? AND started_at < ?", period.Start, period.End)
}

func findRecords(query *gorm.DB) ([]contract.BilledRecord, error) {
	rows, err := database.FindAll[billedRow](query.Order("started_at, id"), 0)
	if err != nil {
		return nil, fmt.Errorf("list billed records: %w", err)
	}
	return collection.Map(rows, billedRow.toContract), nil
}

func getPatientIDs(records []contract.BilledRecord) []uuid.UUID {
	return collection.Map(records, func(record contract.BilledRecord) uuid.UUID { return record.PatientID })
}

func auditBilling(scope *operation.Scope, action contract.AuditAction, patientIDs []uuid.UUID) {
	scope.Audit(audit.Entry{Action: action, ResourceType: contract.AuditResourceBilling, PatientIDs: patientIDs})
}
