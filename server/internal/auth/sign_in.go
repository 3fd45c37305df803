package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/onetimecode"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

// SignIn checks a password and mails a code.
func (s *Service) SignIn(ctx context.Context, input contract.SignInInput) (contract.Challenge, error) {
	fieldErrors := apperror.FieldErrors{}
	email := parseEmail(fieldErrors, input.Email)
	checkPasswordLength(fieldErrors, input.Password)
	if err := fieldErrors.AsError(); err != nil {
		return contract.Challenge{}, err
	}

	db := s.DB.WithContext(ctx)
	if err := passwordThrottle.countAttempt(db, email, s.Clock.Now()); err != nil {
		return contract.Challenge{}, err
	}
	stored, err := findAccount(db, email)
	if err != nil {
		return contract.Challenge{}, err
	}
	if !s.Passwords.matchesPassword(stored, input.Password) {
		return contract.Challenge{}, apperror.New(contract.ErrorCodeInvalidCredentials, "email and password match no account")
	}
	if err := passwordThrottle.clearAttempts(db, email); err != nil {
		return contract.Challenge{}, err
	}
	return s.issueChallenge(ctx, challenge{Purpose: purposeSignIn, Email: email, PasswordHash: stored.PasswordHash})
}

// Verify exchanges the code of a sign-up or a sign-in for a session token.
func (s *Service) Verify(ctx context.Context, input contract.VerifyInput) (contract.SessionToken, error) {
	checked, err := s.checkCode(ctx, input.ChallengeID, input.Code, purposeSignUp, purposeSignIn)
	if err != nil {
		return contract.SessionToken{}, err
	}
	var token string
	err = s.redeemChallenge(ctx, checked, func(db *gorm.DB) error {
		accountID, err := s.resolveAccount(db, checked)
		if err != nil {
			return err
		}
		token, err = s.startSession(db, accountID, text.Trim(optional.GetOr(input.DeviceName, "")))
		return err
	})
	return contract.SessionToken{Token: token}, err
}

func (s *Service) resolveAccount(db *gorm.DB, verified challenge) (uuid.UUID, error) {
	// The lock orders this sign-in against a password reset, which either revokes the new session
	// or has already changed the hash, and against another registration of an agency.
	stored, err := findAccount(db.Clauses(database.LockForUpdate), verified.Email)
	if err != nil {
		return uuid.Nil, err
	}
	if verified.Purpose == purposeSignUp {
		return completeSignUp(db, verified, stored, s.Clock.Now())
	}
	if stored == nil || stored.PasswordHash != verified.PasswordHash {
		return uuid.Nil, onetimecode.ErrInvalid
	}
	return stored.ID, nil
}
