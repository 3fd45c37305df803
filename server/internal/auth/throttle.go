package auth

import (
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// throttle counts attempts by email address, registered or not. A station shares one IP address,
// so counting by IP address would let one person lock out the others.
type throttle struct {
	Action       string
	Email        string
	AttemptCount int
	ExpiresAt    time.Time
}

type throttlePolicy struct {
	action          string
	maxAttemptCount int
	window          time.Duration
}

var passwordThrottle = throttlePolicy{action: "password", maxAttemptCount: 10, window: 15 * time.Minute}

// challengeThrottles limit the codes that are mailed without one being verified. A reset code
// alone takes over an account, so it has the lowest limit.
var challengeThrottles = map[challengePurpose]throttlePolicy{
	purposeSignUp:        {action: "signUpCode", maxAttemptCount: 10, window: time.Hour},
	purposeSignIn:        {action: "signInCode", maxAttemptCount: 10, window: time.Hour},
	purposePasswordReset: {action: "passwordResetCode", maxAttemptCount: 5, window: time.Hour},
}

// countAttempt counts an attempt before it is made, so that concurrent ones cannot exceed the limit.
func (p throttlePolicy) countAttempt(db *gorm.DB, email string, now time.Time) error {
	var attemptCount int
	err := db.Raw(`
		INSERT INTO throttles (action, email, attempt_count, expires_at) VALUES (@action, @email, 1, @expiry)
		ON CONFLICT (action, email) DO UPDATE SET
			attempt_count = CASE WHEN throttles.expires_at > @now THEN throttles.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN throttles.expires_at > @now THEN throttles.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count`,
		sql.Named("action", p.action), sql.Named("email", email), sql.Named("now", now), sql.Named("expiry", now.Add(p.window)),
	).Scan(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("count attempt action=%s: %w", p.action, err)
	}
	if attemptCount > p.maxAttemptCount {
		return apperror.New(contract.ErrorCodeRateLimited, "action=%s allows %d attempts in %s", p.action, p.maxAttemptCount, p.window)
	}
	return nil
}

func (p throttlePolicy) clearAttempts(db *gorm.DB, email string) error {
	if err := db.Where("action = ? AND email = ?", p.action, email).Delete(&throttle{}).Error; err != nil {
		return fmt.Errorf("clear attempts action=%s: %w", p.action, err)
	}
	return nil
}
