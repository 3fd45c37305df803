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
