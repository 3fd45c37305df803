// Package auth manages accounts, mailed verification codes and sessions.
package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"yubisaki/server/internal/clock"
	"yubisaki/server/internal/events"
	"yubisaki/server/internal/jobs"
	"yubisaki/server/internal/mail"
	"yubisaki/server/internal/onetimecode"
)

// Service serves the requests that precede a staff member's identity.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Queue     *jobs.Queue
	Sender    *mail.Sender
	Codes     onetimecode.Generator
	Passwords PasswordHasher
	Tokens    TokenSigner
	Publisher *events.Publisher
	// AgencyAdminEmails lists the addresses that may register an agency; "*" permits any.
	AgencyAdminEmails []string
}

// DeleteExpiredRows removes the challenges, throttles and sessions that no longer have an effect.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	var errs []error
	for _, model := range []any{&challenge{}, &throttle{}, &session{}} {
		if err := s.DB.WithContext(ctx).Where("expires_at <= ?", s.Clock.Now()).Delete(model).Error; err != nil {
			errs = append(errs, fmt.Errorf("delete expired rows model=%T: %w", model, err))
		}
	}
	return errors.Join(errs...)
}
