package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// lastUsePrecision spares most requests a write.
	lastUsePrecision = time.Minute
)

// ErrUnauthenticated is the one answer to a token that stands for no session.
var ErrUnauthenticated = apperror.New(contract.ErrorCodeUnauthenticated, "bearer token is missing, invalid, expired or revoked")

type session struct {
	ID         uuid.UUID
	AccountID  uuid.UUID
	DeviceName string
	CreatedAt  time.Time
	LastUsedAt time.Time
	ExpiresAt  time.Time
}

// Authenticate returns the caller that token stands for. It caches nothing, so a revocation, a
// deactivation or a change of role takes effect on the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (identity.Caller, error) {
	sessionID, err := s.Tokens.parseSessionID(token)
	if err != nil {
		return identity.Caller{}, ErrUnauthenticated
	}

	db := s.DB.WithContext(ctx)
	caller := identity.Caller{SessionID: sessionID}
	var lastUsedAt time.Time
	err = db.Raw(`
		SELECT sessions.last_used_at, sessions.account_id, staff.agency_id, staff.id, coalesce(staff.active, false),
			coalesce(staff.role, ''), coalesce(staff.profession, ''), coalesce(agencies.fee_revision, '')
		FROM sessions
		LEFT JOIN staff USING (account_id)
		LEFT JOIN agencies ON agencies.id = staff.agency_id
		WHERE sessions.id = ?`, sessionID).Row().
		Scan(&lastUsedAt, &caller.AccountID, &caller.AgencyID, &caller.StaffID, &caller.Active,
			&caller.Role, &caller.Profession, &caller.FeeRevision)
	if errors.Is(err, sql.ErrNoRows) {
		return identity.Caller{}, ErrUnauthenticated
	}
	if err != nil {
		return identity.Caller{}, fmt.Errorf("find session id=%s: %w", sessionID, err)
	}

	if now := s.Clock.Now(); now.Sub(lastUsedAt) >= lastUsePrecision {
		if err := db.Model(&session{ID: sessionID}).Update("last_used_at", now).Error; err != nil {
			return identity.Caller{}, fmt.Errorf("update last use session_id=%s: %w", sessionID, err)
		}
	}
	return caller, nil
}

// SignOut revokes the caller's session, with or without an agency.
func (s *Service) SignOut(ctx context.Context, caller identity.Caller) error {
	err := s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Delete(&session{ID: caller.SessionID}).Error; err != nil {
			return fmt.Errorf("delete session id=%s: %w", caller.SessionID, err)
		}
		_, err := s.auditSessionChange(db, caller.AccountID, contract.AuditActionSignOut, &caller.SessionID)
		return err
	})
	if err == nil && caller.IsStaff() {
		s.Publisher.Publish(caller.AgencyID, newRevocationEvent(caller.StaffID))
	}
	return err
}

func (s *Service) startSession(db *gorm.DB, accountID uuid.UUID, deviceName string) (token string, err error) {
	now := s.Clock.Now()
	created := session{
		ID:         uuid.New(),
		AccountID:  accountID,
		DeviceName: deviceName,
		CreatedAt:  now,
		LastUsedAt: now,
		ExpiresAt:  now.Add(sessionLifetime),
	}
	if err := db.Create(&created).Error; err != nil {
		return "", fmt.Errorf("create session account_id=%s: %w", accountID, err)
	}
	if _, err := s.auditSessionChange(db, accountID, contract.AuditActionSignIn, &created.ID); err != nil {
		return "", err
	}
	return s.Tokens.signToken(created)
}

// auditSessionChange logs action in the account's agency, if it has one, and returns the member.
func (s *Service) auditSessionChange(db *gorm.DB, accountID uuid.UUID, action contract.AuditAction, sessionID *uuid.UUID) (identity.Caller, error) {
	var owner identity.Caller
	if err := db.Raw("SELECT agency_id, id AS staff_id FROM staff WHERE account_id = ?", accountID).Scan(&owner).Error; err != nil {
		return owner, fmt.Errorf("find staff account_id=%s: %w", accountID, err)
	}
	if !owner.IsStaff() {
		return owner, nil
	}
	entry := audit.Entry{Action: action, ResourceType: contract.AuditResourceSession, ResourceID: sessionID}
	return owner, audit.Insert(db, []audit.Event{audit.NewEvent(owner, s.Clock.Now(), entry)})
}

// newRevocationEvent makes the member's event streams check their tokens again.
func newRevocationEvent(staffID uuid.UUID) contract.Event {
	return contract.Event{Type: contract.EventTypeStaff, ID: &staffID}
}
