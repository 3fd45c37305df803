package photo

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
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
	query := db.Table("records").Select("id, patient_id, author_id, status, voided_at IS NOT NULL AS is_voided").Where("agency_id = ?", caller.AgencyID)
	parent, err := database.TakeByID[parentRecord](query, "record", id)
	if parent.Status == contract.RecordStatusDraft && !parent.isEditableBy(caller) {
		return parentRecord{}, apperror.NotFound("record", id)
	}
	return parent, err
}

// lockEditableRecord admits the author and admins, and holds off a concurrent void or confirmation.
func lockEditableRecord(tx *operation.Transaction, id uuid.UUID) (parentRecord, error) {
	parent, err := findVisibleRecord(tx.DB.Clauses(database.LockForUpdate), tx.Caller, id)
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
