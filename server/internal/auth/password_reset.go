package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/onetimecode"
)

// RequestPasswordReset mails a reset code.
func (s *Service) RequestPasswordReset(ctx context.Context, input contract.PasswordResetInput) (contract.Challenge, error) {
	fieldErrors := apperror.FieldErrors{}
	email := parseEmail(fieldErrors, input.Email)
	if err := fieldErrors.AsError(); err != nil {
		return contract.Challenge{}, err
	}
	return s.issueChallenge(ctx, challenge{Purpose: purposePasswordReset, Email: email})
}

// ConfirmPasswordReset sets the password, lifts the sign-in throttle and revokes every session.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input contract.PasswordResetConfirmation) error {
	fieldErrors := apperror.FieldErrors{}
	checkPasswordLength(fieldErrors, input.Password)
	if err := fieldErrors.AsError(); err != nil {
		return err
	}
	checked, err := s.checkCode(ctx, input.ChallengeID, input.Code, purposePasswordReset)
	if err != nil {
		return err
	}
	passwordHash, err := s.Passwords.hashPassword(input.Password)
	if err != nil {
		return err
	}

	var owner identity.Caller
	err = s.redeemChallenge(ctx, checked, func(db *gorm.DB) error {
		updated, err := replacePassword(db, checked.Email, passwordHash)
		if err != nil {
			return err
		}
		if err := db.Where("account_id = ?", updated.ID).Delete(&session{}).Error; err != nil {
			return fmt.Errorf("revoke sessions account_id=%s: %w", updated.ID, err)
		}
		owner, err = s.auditSessionChange(db, updated.ID, contract.AuditActionSignOut, nil)
		return err
	})
	if err == nil && owner.IsStaff() {
		s.Publisher.Publish(owner.AgencyID, newRevocationEvent(owner.StaffID))
	}
	return err
}

func replacePassword(db *gorm.DB, email, passwordHash string) (account, error) {
	var updated account
	result := db.Model(&updated).Clauses(clause.Returning{}).Where("email = ?", email).Update("password_hash", passwordHash)
	if result.Error != nil {
		return account{}, fmt.Errorf("update password: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return account{}, onetimecode.ErrInvalid
	}
	if err := db.Where("email = ? AND purpose = ?", email, purposePasswordReset).Delete(&challenge{}).Error; err != nil {
		return account{}, fmt.Errorf("delete reset challenges account_id=%s: %w", updated.ID, err)
	}
	return updated, passwordThrottle.clearAttempts(db, email)
}
