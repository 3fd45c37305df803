package record

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

// Create stores the caller's record of a visit, whoever the visit is assigned to.
func Create(tx *operation.Transaction, input contract.RecordInput) (contract.VisitRecord, error) {
	visit, err := findVisitContext(tx.Scope, input.VisitID, tx.Caller.StaffID)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	initial := recordRow{
		AgencyID:  tx.Caller.AgencyID,
		ID:        optional.GetOrNewID(input.ID),
		VisitID:   input.VisitID,
		PatientID: visit.PatientID,
		AuthorID:  tx.Caller.StaffID,
		Status:    contract.RecordStatusDraft,
		Content:   content{StartedAt: visit.Start},
		VisitType: visit.VisitType,
	}
	row, err := applyInput(tx.Scope, initial, visit, input)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	// DO NOTHING waits for a concurrent insert and leaves the transaction usable for the lookup.
	result := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil {
		return contract.VisitRecord{}, fmt.Errorf("insert record id=%s: %w", row.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return contract.VisitRecord{}, explainInsertConflict(tx.Scope, input.VisitID)
	}
	reportChange(tx, contract.AuditActionCreate, row)
	return row.toContract([]contract.Photo{}), nil
}

// explainInsertConflict returns a conflict with the caller's earlier record of the visit. Without
// one, it was the id that collided.
func explainInsertConflict(scope *operation.Scope, visitID uuid.UUID) error {
	earlier, err := findRecords(scope, selectVisitRecords(scope, visitID).Where("author_id = ?", scope.Caller.StaffID))
	if err != nil {
		return err
	}
	if len(earlier) == 0 {
		return apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	}
	return apperror.StaleVersion(earlier[0])
}

// Update replaces a record's content. The author or an admin may, and only an admin once it is locked.
func Update(tx *operation.Transaction, id uuid.UUID, input contract.RecordInput) (contract.VisitRecord, error) {
	stored, current, err := lockRecord(tx, id)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	isEditableByAuthor := stored.AuthorID == tx.Caller.StaffID && stored.Status != contract.RecordStatusLocked
	if !isEditableByAuthor && !tx.Caller.IsAdmin() {
		return contract.VisitRecord{}, apperror.Forbidden("editing record id=%s status=%s requires role=admin", id, stored.Status)
	}
	if err := operation.CheckVersion(input.Version, stored.Version, current); err != nil {
		return contract.VisitRecord{}, err
	}
	visit, err := findVisitContext(tx.Scope, stored.VisitID, stored.AuthorID)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	row, err := applyInput(tx.Scope, stored, visit, input)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	if err := tx.DB.Select("*").Updates(&row).Error; err != nil {
		return contract.VisitRecord{}, fmt.Errorf("update record id=%s: %w", id, err)
	}
	reportChange(tx, contract.AuditActionUpdate, row)
	return row.toContract(current.Photos), nil
}

// Void marks a record as mistaken. It requires an admin.
func Void(tx *operation.Transaction, id uuid.UUID, input contract.VoidInput) (contract.VisitRecord, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.VisitRecord{}, err
	}
	if text.IsBlank(input.Reason) {
		return contract.VisitRecord{}, apperror.InvalidField("reason", contract.FieldErrorCodeRequired)
	}
	row, current, err := lockRecord(tx, id)
	if err != nil {
		return contract.VisitRecord{}, err
	}
	row.VoidReason, row.VoidedBy, row.VoidedAt = new(text.Trim(input.Reason)), &tx.Caller.StaffID, &tx.Now
	if err := tx.DB.Select("void_reason", "voided_by", "voided_at").Updates(&row).Error; err != nil {
		return contract.VisitRecord{}, fmt.Errorf("void record id=%s: %w", id, err)
	}
	reportChange(tx, contract.AuditActionVoid, row)
	return row.toContract(current.Photos), nil
}

// lockRecord returns a record that is about to change, and refuses a voided one.
func lockRecord(tx *operation.Transaction, id uuid.UUID) (recordRow, contract.VisitRecord, error) {
	row, current, err := findRecord(tx.Scope, selectRecords(tx.Scope).Clauses(database.LockForUpdate), id)
	if err == nil && row.VoidedAt != nil {
		err = apperror.InvalidField("status", contract.FieldErrorCodeRecordVoided)
	}
	return row, current, err
}
