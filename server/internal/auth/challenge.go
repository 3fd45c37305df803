package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/onetimecode"
)

const challengeLifetimeMinutes = 10

type challengePurpose string

const (
	purposeSignUp        challengePurpose = "signUp"
	purposeSignIn        challengePurpose = "signIn"
	purposePasswordReset challengePurpose = "passwordReset"
)

// challenge is a request that waits for its mailed code.
type challenge struct {
	ID      uuid.UUID
	Purpose challengePurpose
	Email   string
	// PasswordHash is the stored hash that the request's password matched, or else a new account's hash.
	PasswordHash string
	DisplayName  string
	AgencyName   *string
	AttemptCount int
	ExpiresAt    time.Time
}

// issueChallenge stores pending and enqueues its mail. It does the same work whether or not the
// address is registered; the mail task tells the two apart.
func (s *Service) issueChallenge(ctx context.Context, pending challenge) (contract.Challenge, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := challengeThrottles[pending.Purpose].countAttempt(db, pending.Email, now); err != nil {
		return contract.Challenge{}, err
	}
	pending.ID = uuid.New()
	pending.ExpiresAt = now.Add(challengeLifetimeMinutes * time.Minute)
	if err := db.Create(&pending).Error; err != nil {
		return contract.Challenge{}, fmt.Errorf("create challenge purpose=%s: %w", pending.Purpose, err)
	}
	return contract.Challenge{ChallengeID: pending.ID}, s.Queue.Enqueue(ctx, ChallengeMailTask, pending.ID)
}

// checkCode spends one of the challenge's tries before comparing, so that concurrent guesses
// cannot exceed the limit.
func (s *Service) checkCode(ctx context.Context, id uuid.UUID, code string, purposes ...challengePurpose) (challenge, error) {
	var stored challenge
	result := s.DB.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("id = ? AND purpose IN ? AND attempt_count < ? AND expires_at > ?", id, purposes, onetimecode.MaxAttemptCount, s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return challenge{}, fmt.Errorf("count challenge attempt id=%s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 || !s.Codes.MatchesCode(id, code) {
		return challenge{}, onetimecode.ErrInvalid
	}
	return stored, nil
}

// redeemChallenge deletes a checked challenge and runs apply in the same transaction. Of concurrent
// requests with the right code, one succeeds.
func (s *Service) redeemChallenge(ctx context.Context, checked challenge, apply func(db *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		result := db.Delete(&challenge{ID: checked.ID})
		if result.Error != nil {
			return fmt.Errorf("delete challenge id=%s: %w", checked.ID, result.Error)
		}
		if result.RowsAffected == 0 {
			return onetimecode.ErrInvalid
		}
		if err := challengeThrottles[checked.Purpose].clearAttempts(db, checked.Email); err != nil {
			return err
		}
		return apply(db)
	})
}
