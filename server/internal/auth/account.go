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
	if pending.AgencyName != nil {
		stored, err := findAccount(s.DB.WithContext(ctx), pending.Email)
		if err != nil {
			return contract.Challenge{}, err
		}
		if s.Passwords.matchesPassword(stored, input.Password) {
			pending.PasswordHash = stored.PasswordHash
		}
	}
	return s.issueChallenge(ctx, pending)
}

func (s *Service) mayRegisterAgency(email string) bool {
	return slices.ContainsFunc(s.AgencyAdminEmails, func(entry string) bool {
		permitted, _ := mail.NormalizeAddress(entry)
		return permitted == "*" || permitted == email
	})
}

// completeSignUp creates what a verified sign-up asked for, given the account stored at its address,
// if any. It never overwrites an account.
func completeSignUp(db *gorm.DB, verified challenge, stored *account, now time.Time) (uuid.UUID, error) {
	isAllowed, err := maySignUp(db, verified, stored)
	if err != nil {
		return uuid.Nil, err
	}
	if !isAllowed {
		return uuid.Nil, onetimecode.ErrInvalid
	}
	if stored == nil {
		if stored, err = createAccount(db, verified, now); err != nil {
			return uuid.Nil, err
		}
	}
	if verified.AgencyName == nil {
		return stored.ID, nil
	}
	return stored.ID, staff.RegisterAgency(db, staff.Registration{
		AgencyName:  *verified.AgencyName,
		AccountID:   stored.ID,
		Email:       stored.Email,
		DisplayName: verified.DisplayName,
	}, now)
}

// maySignUp reports whether a sign-up can complete at an address whose account is stored, or nil.
// An existing account can only register an agency, with its own password and while it has none.
func maySignUp(db *gorm.DB, signUp challenge, stored *account) (bool, error) {
	if stored == nil {
		return true, nil
	}
	if signUp.AgencyName == nil || signUp.PasswordHash != stored.PasswordHash {
		return false, nil
	}
	var memberCount int64
	if err := db.Table("staff").Where("account_id = ?", stored.ID).Count(&memberCount).Error; err != nil {
		return false, fmt.Errorf("count staff account_id=%s: %w", stored.ID, err)
	}
	return memberCount == 0, nil
}

func createAccount(db *gorm.DB, verified challenge, now time.Time) (*account, error) {
	created := account{ID: uuid.New(), Email: verified.Email, PasswordHash: verified.PasswordHash, CreatedAt: now}
	err := db.Create(&created).Error
	if database.IsUniqueViolation(err, "accounts_email_key") {
		return nil, onetimecode.ErrInvalid
	}
	if err != nil {
		return nil, fmt.Errorf("create account challenge_id=%s: %w", verified.ID, err)
	}
	return &created, nil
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
