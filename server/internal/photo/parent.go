package photo

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/operation"
)

// parentRecord is the part of a visit record that decides who may see and change its photos.
type parentRecord struct {
	ID        uuid.UUID
	PatientID uuid.UUID
	AuthorID  uuid.UUID
	Status    contract.RecordStatus
	IsVoided  bool
}

func (r parentRecord) isEditableBy(caller identity.Caller) bool {
	return caller.IsAdmin() || r.AuthorID == caller.StaffID
}

func (r parentRecord) newAuditEntry(action contract.AuditAction, photoID uuid.UUID) audit.Entry {
	return audit.Entry{Action: action, ResourceType: contract.AuditResourcePhoto, ResourceID: &photoID, PatientIDs: []uuid.UUID{r.PatientID}}
}

func (r parentRecord) reportChange(tx *operation.Transaction, action contract.AuditAction, photoID uuid.UUID) {
	tx.Audit(r.newAuditEntry(action, photoID))
	tx.Publish(contract.Event{Type: contract.EventTypeRecord, ID: &r.ID, PatientID: &r.PatientID})
}

// findVisibleRecord hides a draft from everyone but its author and admins.
func findVisibleRecord(db *gorm.DB, caller identity.Caller, id uuid.UUID) (parentRecord, error) {
	var parent parentRecord
	err := db.Table("records").Select("id, patient_id, author_id, status, voided_at IS NOT NULL AS is_voided").
		Where("agency_id = ? AND id = ?", caller.AgencyID, id).Take(&parent).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || (parent.Status == contract.RecordStatusDraft && !parent.isEditableBy(caller)) {
		return parentRecord{}, apperror.NotFound("record", id)
	}
	if err != nil {
		return parentRecord{}, fmt.Errorf("find record id=%s: %w", id, err)
	}
	return parent, nil
}

// lockEditableRecord admits the author and admins, and holds off a concurrent void or confirmation.
func lockEditableRecord(tx *operation.Transaction, id uuid.UUID) (parentRecord, error) {
	parent, err := findVisibleRecord(tx.DB.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), tx.Caller, id)
	switch {
	case err != nil:
		return parentRecord{}, err
	case !parent.isEditableBy(tx.Caller):
		return parentRecord{}, apperror.Forbidden("photos of record id=%s require its author or role=admin", id)
	case parent.IsVoided:
		return parentRecord{}, apperror.InvalidField("recordId", contract.FieldErrorCodeRecordVoided)
	default:
		return parent, nil
	}
}
