package staff

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/mail"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

// Update edits, deactivates or reactivates a member. It changes only the fields that input holds,
// so an edit from a stale form cannot restore a revoked role or undo a deactivation.
func Update(tx *operation.Transaction, invitations *Invitations, id uuid.UUID, input contract.StaffUpdate) (contract.Staff, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Staff{}, err
	}
	// The agency's row serializes staff changes, so two admins cannot demote each other at once.
	if _, err := findAgency(tx.DB.Clauses(database.LockForUpdate), tx.Caller.AgencyID); err != nil {
		return contract.Staff{}, err
	}
	stored, err := findMember(tx.DB.Clauses(database.LockForUpdate), tx.Caller.AgencyID, id)
	if err != nil {
		return contract.Staff{}, err
	}
	updated, err := applyInput(stored, input)
	if err != nil {
		return contract.Staff{}, err
	}

	// A deactivated member's sessions remain so that their devices learn of the deactivation.
	// They end at reactivation, which must not give a lost phone its access back.
	if updated.Active && !stored.Active {
		if err := tx.DB.Exec("DELETE FROM sessions WHERE account_id = ?", stored.AccountID).Error; err != nil {
			return contract.Staff{}, fmt.Errorf("revoke sessions staff_id=%s: %w", id, err)
		}
	}
	if err := updateMember(tx, updated); err != nil {
		return contract.Staff{}, err
	}
	if err := requireRemainingAdmin(tx, updated); err != nil {
		return contract.Staff{}, err
	}
	if updated.Email != stored.Email && updated.Active {
		if err := invitations.issueCode(tx, id); err != nil {
			return contract.Staff{}, err
		}
	}
	reportChange(tx, contract.AuditActionUpdate, id)
	return updated.toContract(), nil
}

func applyInput(stored member, input contract.StaffUpdate) (member, error) {
	updated := stored
	updated.DisplayName = text.Trim(optional.GetOr(input.DisplayName, stored.DisplayName))
	updated.Role = optional.GetOr(input.Role, stored.Role)
	updated.Profession = optional.GetOr(input.Profession, stored.Profession)
	updated.Active = optional.GetOr(input.Active, stored.Active)

	fieldErrors := apperror.FieldErrors{}
	if updated.DisplayName == "" {
		fieldErrors.Add("displayName", contract.FieldErrorCodeRequired)
	}
	if input.Email != nil {
		email, isValid := mail.NormalizeAddress(*input.Email)
		if !isValid {
			fieldErrors.Add("email", contract.FieldErrorCodeInvalidFormat)
		} else if email != stored.Email && stored.AccountID != nil {
			fieldErrors.Add("email", contract.FieldErrorCodeNotAllowed)
		}
		updated.Email = email
	}
	return updated, fieldErrors.AsError()
}

func updateMember(tx *operation.Transaction, updated member) error {
	err := tx.DB.Model(&updated).Where("agency_id = ?", updated.AgencyID).
		Select("email", "display_name", "role", "profession", "active").Updates(updated).Error
	if database.IsUniqueViolation(err, "staff_email_key") {
		return apperror.InvalidField("email", contract.FieldErrorCodeDuplicate)
	}
	if err != nil {
		return fmt.Errorf("update staff id=%s: %w", updated.ID, err)
	}
	return nil
}

func requireRemainingAdmin(tx *operation.Transaction, updated member) error {
	var adminCount int64
	err := tx.DB.Model(&member{}).
		Where("agency_id = ? AND role = ? AND active AND account_id IS NOT NULL", tx.Caller.AgencyID, contract.RoleAdmin).
		Count(&adminCount).Error
	switch {
	case err != nil:
		return fmt.Errorf("count admins agency_id=%s: %w", tx.Caller.AgencyID, err)
	case adminCount > 0:
		return nil
	case updated.Active:
		return apperror.InvalidField("role", contract.FieldErrorCodeLastAdmin)
	default:
		return apperror.InvalidField("active", contract.FieldErrorCodeLastAdmin)
	}
}
