// Package identity describes who makes a request.
package identity

import (
	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// Caller is an authenticated session as of the current request.
// The fields from AgencyID on are zero for an account that belongs to no agency.
type Caller struct {
	SessionID uuid.UUID
	AccountID uuid.UUID

	AgencyID    uuid.UUID
	StaffID     uuid.UUID
	Active      bool
	Role        contract.Role
	Profession  contract.Profession
	FeeRevision string
}

// IsStaff reports whether the account belongs to an agency.
func (c Caller) IsStaff() bool {
	return c.AgencyID != uuid.Nil
}

// IsAdmin reports whether the caller administers the agency.
func (c Caller) IsAdmin() bool {
	return c.Role == contract.RoleAdmin
}

// RequireActiveStaff refuses an account without an agency, and a deactivated staff member.
func (c Caller) RequireActiveStaff() error {
	if !c.IsStaff() {
		return apperror.New(contract.ErrorCodeUnknownAccount, "account id=%s belongs to no agency", c.AccountID)
	}
	if !c.Active {
		return apperror.New(contract.ErrorCodeDeactivated, "staff id=%s is deactivated", c.StaffID)
	}
	return nil
}

// RequireAdmin refuses every role but admin.
func (c Caller) RequireAdmin() error {
	if !c.IsAdmin() {
		return apperror.Forbidden("operation requires role=admin")
	}
	return nil
}
