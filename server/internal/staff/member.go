// Package staff manages an agency, its members and their invitations.
package staff

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/text"
)

type member struct {
	AgencyID uuid.UUID
	ID       uuid.UUID
	// AccountID is nil until the invitation is accepted.
	AccountID   *uuid.UUID
	Email       string
	DisplayName string
	Role        contract.Role
	Profession  contract.Profession
	Active      bool
	CreatedAt   time.Time
}

func (member) TableName() string { return "staff" }

func (m member) getAuthSubject() *string {
	if m.AccountID == nil {
		return nil
	}
	return new(m.AccountID.String())
}

func (m member) toContract() contract.Staff {
	return contract.Staff{
		ID:          m.ID,
		AgencyID:    m.AgencyID,
		AuthSubject: m.getAuthSubject(),
		Email:       m.Email,
		DisplayName: m.DisplayName,
		Role:        m.Role,
		Profession:  m.Profession,
		Active:      m.Active,
	}
}

// List returns the agency's staff in order of creation.
func List(scope *operation.Scope) (contract.StaffList, error) {
	var members []member
	if err := scope.DB.Where("agency_id = ?", scope.Caller.AgencyID).Order("created_at, id").Find(&members).Error; err != nil {
		return contract.StaffList{}, fmt.Errorf("list staff agency_id=%s: %w", scope.Caller.AgencyID, err)
	}
	return contract.StaffList{Items: collection.Map(members, member.toContract)}, nil
}

// Update edits, deactivates or reactivates a member.
func Update(tx *operation.Transaction, id uuid.UUID, input contract.StaffUpdate) (contract.Staff, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Staff{}, err
	}
	if text.IsBlank(input.DisplayName) {
		return contract.Staff{}, apperror.InvalidField("displayName", contract.FieldErrorCodeRequired)
	}
	// The agency's row serializes staff changes, so two admins cannot demote each other at once.
	if _, err := findAgency(tx.DB.Clauses(database.LockForUpdate), tx.Caller.AgencyID); err != nil {
		return contract.Staff{}, err
	}
	stored, err := findMember(tx.DB, tx.Caller.AgencyID, id)
	if err != nil {
		return contract.Staff{}, err
	}

	// A deactivated member's sessions remain so that their devices learn of the deactivation.
	// They end at reactivation, which must not give a lost phone its access back.
	if input.Active && !stored.Active {
		if err := tx.DB.Exec("DELETE FROM sessions WHERE account_id = ?", stored.AccountID).Error; err != nil {
			return contract.Staff{}, fmt.Errorf("revoke sessions staff_id=%s: %w", id, err)
		}
	}
	err = tx.DB.Model(&stored).Where("agency_id = ?", stored.AgencyID).Updates(map[string]any{
		"display_name": text.Trim(input.DisplayName),
		"role":         input.Role,
		"profession":   input.Profession,
		"active":       input.Active,
	}).Error
	if err != nil {
		return contract.Staff{}, fmt.Errorf("update staff id=%s: %w", id, err)
	}
	if err := requireRemainingAdmin(tx, input); err != nil {
		return contract.Staff{}, err
	}
	reportChange(tx, contract.AuditActionUpdate, id)
	return stored.toContract(), nil
}

func requireRemainingAdmin(tx *operation.Transaction, input contract.StaffUpdate) error {
	var adminCount int64
	err := tx.DB.Model(&member{}).
		Where("agency_id = ? AND role = ? AND active AND account_id IS NOT NULL", tx.Caller.AgencyID, contract.RoleAdmin).
		Count(&adminCount).Error
	switch {
	case err != nil:
		return fmt.Errorf("count admins agency_id=%s: %w", tx.Caller.AgencyID, err)
	case adminCount > 0:
		return nil
	case input.Active:
		return apperror.InvalidField("role", contract.FieldErrorCodeLastAdmin)
	default:
		return apperror.InvalidField("active", contract.FieldErrorCodeLastAdmin)
	}
}

func findMember(db *gorm.DB, agencyID, id uuid.UUID) (member, error) {
	return database.TakeByID[member](db.Where("agency_id = ?", agencyID), "staff", id)
}

func insertMember(db *gorm.DB, created member) error {
	err := db.Create(&created).Error
	switch {
	case database.IsUniqueViolation(err, "staff_pkey"):
		return apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	case database.IsUniqueViolation(err, "staff_email_key"):
		return apperror.InvalidField("email", contract.FieldErrorCodeDuplicate)
	case err != nil:
		return fmt.Errorf("create staff id=%s: %w", created.ID, err)
	default:
		return nil
	}
}

func reportChange(tx *operation.Transaction, action contract.AuditAction, id uuid.UUID) {
	tx.Audit(audit.Entry{Action: action, ResourceType: contract.AuditResourceStaff, ResourceID: &id})
	tx.Publish(contract.Event{Type: contract.EventTypeStaff, ID: &id})
}
