package billing

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
)

type updatedRow struct {
	ID        uuid.UUID
	PatientID uuid.UUID
}

// Confirm locks each record that still has the version that the admin saw, and skips the others.
// A record that is already locked counts as confirmed.
func Confirm(tx *operation.Transaction, input contract.ConfirmationInput) (contract.ConfirmationResult, error) {
	result := contract.ConfirmationResult{ConfirmedIds: []uuid.UUID{}, SkippedIds: []uuid.UUID{}}
	if err := tx.Caller.RequireAdmin(); err != nil {
		return result, err
	}
	var rows []updatedRow
	err := tx.DB.Raw(`
		UPDATE records SET status = 'locked'
		FROM json_to_recordset(?) AS shown (id uuid, version integer)
		WHERE records.agency_id = ? AND records.id = shown.id AND records.version = shown.version
			AND records.status <> 'draft' AND records.voided_at IS NULL
		RETURNING records.id, records.patient_id`,
		database.NewJSON(input.Records), tx.Caller.AgencyID).Scan(&rows).Error
	if err != nil {
		return result, fmt.Errorf("confirm records count=%d: %w", len(input.Records), err)
	}

	rowsByID := collection.IndexBy(rows, func(row updatedRow) uuid.UUID { return row.ID })
	for _, shown := range input.Records {
		if row, isConfirmed := rowsByID[shown.ID]; isConfirmed {
			result.ConfirmedIds = append(result.ConfirmedIds, row.ID)
			tx.Publish(contract.Event{Type: contract.EventTypeRecord, ID: &row.ID, PatientID: &row.PatientID})
		} else {
			result.SkippedIds = append(result.SkippedIds, shown.ID)
		}
	}
	patientIDs := collection.Map(rows, func(row updatedRow) uuid.UUID { return row.PatientID })
	auditBilling(tx.Scope, contract.AuditActionConfirm, patientIDs)
	return result, nil
}

// ReopenVisitRecords makes a visit's submitted and locked records await confirmation. Each gets a new
// version, so that a confirmation of the earlier version skips it.
func ReopenVisitRecords(tx *operation.Transaction, visitID uuid.UUID) error {
	var rows []updatedRow
	// Assigning started_at fires records_append_revision, so the new version has its revision.
	err := tx.DB.Raw(`
		UPDATE records
		SET status = 'submitted', version = version + 1, editor_id = ?, updated_at = ?, started_at = started_at
		WHERE agency_id = ? AND visit_id = ? AND status <> 'draft' AND voided_at IS NULL
		RETURNING id, patient_id`,
		tx.Caller.StaffID, tx.Now, tx.Caller.AgencyID, visitID).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("reopen records visit_id=%s: %w", visitID, err)
	}
	for _, row := range rows {
		tx.Audit(audit.Entry{
			Action:       contract.AuditActionUpdate,
			ResourceType: contract.AuditResourceRecord,
			ResourceID:   &row.ID,
			PatientIDs:   []uuid.UUID{row.PatientID},
		})
		tx.Publish(contract.Event{Type: contract.EventTypeRecord, ID: &row.ID, PatientID: &row.PatientID})
	}
	return nil
}

// CountUnconfirmed returns how many records await confirmation in each month. It requires an admin.
func CountUnconfirmed(scope *operation.Scope) (contract.UnconfirmedCountList, error) {
	list := contract.UnconfirmedCountList{Items: []contract.UnconfirmedCount{}}
	if err := scope.Caller.RequireAdmin(); err != nil {
		return list, err
	}
	err := scope.DB.Raw(`
		SELECT to_char(month_start, 'YYYY-MM') AS month, record_count
		FROM (
			SELECT date_trunc('month', started_at AT TIME ZONE INTERVAL '+09:00') AS month_start,
				count(*) AS record_count
			FROM records
			WHERE agency_id = ? AND status = 'submitted' AND voided_at IS NULL
			GROUP BY month_start
		) AS counts
		ORDER BY month_start`,
		scope.Caller.AgencyID).Scan(&list.Items).Error
	if err != nil {
		return list, fmt.Errorf("count unconfirmed records: %w", err)
	}
	return list, nil
}
