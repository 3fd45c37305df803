package staff

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/jobs"
	"yubisaki/server/internal/mail"
	"yubisaki/server/internal/onetimecode"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

const invitationLifetimeDays = 7

type invitation struct {
	ID           uuid.UUID
	AgencyID     uuid.UUID
	StaffID      uuid.UUID
	AttemptCount int
	Mailed       bool
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// Invitations issues, mails and redeems invitation codes.
type Invitations struct {
	Runner *operation.Runner
	Codes  onetimecode.Generator
	Queue  *jobs.Queue
	Sender *mail.Sender
}

// Invite adds a member and mails them a code.
func (i *Invitations) Invite(tx *operation.Transaction, input contract.StaffInvitationInput) (contract.Staff, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Staff{}, err
	}
	fieldErrors := apperror.FieldErrors{}
	email, isValidEmail := mail.NormalizeAddress(input.Email)
	if !isValidEmail {
		fieldErrors.Add("email", contract.FieldErrorCodeInvalidFormat)
	}
	if text.IsBlank(input.DisplayName) {
		fieldErrors.Add("displayName", contract.FieldErrorCodeRequired)
	}
	if err := fieldErrors.AsError(); err != nil {
		return contract.Staff{}, err
	}

	created := member{
		AgencyID:    tx.Caller.AgencyID,
		ID:          optional.GetOrNewID(input.ID),
		Email:       email,
		DisplayName: text.Trim(input.DisplayName),
		Role:        input.Role,
		Profession:  optional.GetOr(input.Profession, contract.ProfessionNurse),
		Active:      true,
		CreatedAt:   tx.Now,
	}
	if err := insertMember(tx.DB, created); err != nil {
		return contract.Staff{}, err
	}
	reportChange(tx, contract.AuditActionCreate, created.ID)
	return created.toContract(), i.issueCode(tx, created.ID)
}

// Resend replaces a member's code and mails the new one.
func (i *Invitations) Resend(tx *operation.Transaction, staffID uuid.UUID) error {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return err
	}
	stored, err := findMember(tx.DB, tx.Caller.AgencyID, staffID)
	switch {
	case err != nil:
		return err
	case stored.AccountID != nil:
		return apperror.InvalidField("id", contract.FieldErrorCodeNotAllowed)
	case !stored.Active:
		return apperror.InvalidField("id", contract.FieldErrorCodeInactiveStaff)
	}
	reportChange(tx, contract.AuditActionUpdate, staffID)
	return i.issueCode(tx, staffID)
}

func (i *Invitations) issueCode(tx *operation.Transaction, staffID uuid.UUID) error {
	issued := invitation{
		ID:        uuid.New(),
		AgencyID:  tx.Caller.AgencyID,
		StaffID:   staffID,
		CreatedAt: tx.Now,
		ExpiresAt: tx.Now.AddDate(0, 0, invitationLifetimeDays),
	}
	err := tx.DB.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "agency_id"}, {Name: "staff_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "attempt_count", "mailed", "created_at", "expires_at"}),
	}).Create(&issued).Error
	if err != nil {
		return fmt.Errorf("create invitation staff_id=%s: %w", staffID, err)
	}
	tx.AfterCommit(func(ctx context.Context) error { return i.Queue.Enqueue(ctx, InvitationMailTask, issued.ID) })
	return nil
}

// Accept links the caller's account to the member who was invited at its email address, and
// returns the new profile as JSON.
func (i *Invitations) Accept(ctx context.Context, caller identity.Caller, code string) ([]byte, error) {
	if caller.IsStaff() {
		return nil, apperror.InvalidField("code", contract.FieldErrorCodeNotAllowed)
	}
	accepted, err := i.checkCode(ctx, caller.AccountID, code)
	if err != nil {
		return nil, err
	}

	caller.AgencyID, caller.StaffID = accepted.AgencyID, accepted.StaffID
	return operation.Write(ctx, i.Runner, caller, operation.IdempotencyKey{}, func(tx *operation.Transaction) (any, error) {
		link := tx.DB.Exec(`
			WITH redeemed AS (DELETE FROM invitations WHERE id = ? RETURNING agency_id, staff_id)
			UPDATE staff SET account_id = ? FROM redeemed
			WHERE staff.agency_id = redeemed.agency_id AND staff.id = redeemed.staff_id AND staff.account_id IS NULL`,
			accepted.ID, caller.AccountID)
		if link.Error != nil {
			return nil, fmt.Errorf("link account staff_id=%s: %w", caller.StaffID, link.Error)
		}
		if link.RowsAffected == 0 {
			return nil, onetimecode.ErrInvalid
		}
		reportChange(tx, contract.AuditActionUpdate, caller.StaffID)
		return GetProfile(tx.Scope)
	})
}

// checkCode spends one try of each open invitation to the account's address, before comparing, so
// that concurrent guesses cannot exceed the limit.
func (i *Invitations) checkCode(ctx context.Context, accountID uuid.UUID, code string) (invitation, error) {
	var candidates []invitation
	err := i.Runner.DB.WithContext(ctx).Raw(`
		UPDATE invitations SET attempt_count = attempt_count + 1
		FROM staff JOIN accounts USING (email)
		WHERE accounts.id = ? AND staff.active
			AND invitations.agency_id = staff.agency_id AND invitations.staff_id = staff.id
			AND invitations.attempt_count < ? AND invitations.expires_at > ?
		RETURNING invitations.*`,
		accountID, onetimecode.MaxAttemptCount, i.Runner.Clock.Now()).Scan(&candidates).Error
	if err != nil {
		return invitation{}, fmt.Errorf("count invitation attempt account_id=%s: %w", accountID, err)
	}
	index := slices.IndexFunc(candidates, func(candidate invitation) bool { return i.Codes.MatchesCode(candidate.ID, code) })
	if index < 0 {
		return invitation{}, onetimecode.ErrInvalid
	}
	return candidates[index], nil
}
