package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/mail"
	"yubisaki/server/internal/onetimecode"
	"yubisaki/server/internal/staff"
	"yubisaki/server/internal/text"
)

type account struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// SignUp mails a code whose verification creates the account.
func (s *Service) SignUp(ctx context.Context, input contract.SignUpInput) (contract.Challenge, error) {
	fieldErrors := apperror.FieldErrors{}
	pending := challenge{Purpose: purposeSignUp, Email: parseEmail(fieldErrors, input.Email), DisplayName: text.Trim(input.DisplayName)}
	checkPasswordLength(fieldErrors, input.Password)
	if pending.DisplayName == "" {
		fieldErrors.Add("displayName", contract.FieldErrorCodeRequired)
	}
	if input.AgencyName != nil {
		pending.AgencyName = new(text.Trim(*input.AgencyName))
		if *pending.AgencyName == "" {
			fieldErrors.Add("agencyName", contract.FieldErrorCodeRequired)
		}
		if !s.mayRegisterAgency(pending.Email) {
			fieldErrors.Add("agencyName", contract.FieldErrorCodeNotAllowed)
		}
	}
	err := fieldErrors.AsError()
	if err != nil {
		return contract.Challenge{}, err
	}

	if pending.PasswordHash, err = s.Passwords.hashPassword(input.Password); err != nil {
		return contract.Challenge{}, err
	}
	return s.issueChallenge(ctx, pending)
}

func (s *Service) mayRegisterAgency(email string) bool {
	return slices.ContainsFunc(s.AgencyAdminEmails, func(entry string) bool {
		permitted, _ := mail.NormalizeAddress(entry)
		return permitted == "*" || permitted == email
	})
}

// createAccount creates what a verified sign-up asked for. It never overwrites an account.
func createAccount(db *gorm.DB, verified challenge, now time.Time) (uuid.UUID, error) {
	created := account{ID: uuid.New(), Email: verified.Email, PasswordHash: verified.PasswordHash, CreatedAt: now}
	err := db.Create(&created).Error
	switch {
	case database.IsUniqueViolation(err, "accounts_email_key"):
		return uuid.Nil, onetimecode.ErrInvalid
	case err != nil:
		return uuid.Nil, fmt.Errorf("create account challenge_id=%s: %w", verified.ID, err)
	case verified.AgencyName == nil:
		return created.ID, nil
	}
	return created.ID, staff.RegisterAgency(db, staff.Registration{
		AgencyName:  *verified.AgencyName,
		AccountID:   created.ID,
		Email:       created.Email,
		DisplayName: verified.DisplayName,
	}, now)
}

// findAccount returns nil for an unregistered address.
func findAccount(db *gorm.DB, email string) (*account, error) {
	var stored account
	err := db.Where("email = ?", email).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find account by email: %w", err)
	}
	return &stored, nil
}

func parseEmail(fieldErrors apperror.FieldErrors, input string) string {
	email, isValid := mail.NormalizeAddress(input)
	if !isValid {
		fieldErrors.Add("email", contract.FieldErrorCodeInvalidFormat)
	}
	return email
}
