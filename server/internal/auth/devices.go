package auth

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
)

// selectVisibleSessions selects the caller's sessions, or the agency's for an admin.
func selectVisibleSessions(scope *operation.Scope) *gorm.DB {
	query := scope.DB.Table("sessions").
		Select(`sessions.id, staff.id AS staff_id, sessions.device_name, sessions.created_at, sessions.last_used_at,
			sessions.id = ? AS current`, scope.Caller.SessionID).
		Joins("JOIN staff USING (account_id)").
		Where("staff.agency_id = ? AND sessions.expires_at > ?", scope.Caller.AgencyID, scope.Now)
	if !scope.Caller.IsAdmin() {
		query = query.Where("staff.id = ?", scope.Caller.StaffID)
	}
	return query
}

// ListSessions returns the signed-in devices, most recently used first.
func ListSessions(scope *operation.Scope) (contract.SessionList, error) {
	items := []contract.Session{}
	if err := selectVisibleSessions(scope).Order("sessions.last_used_at DESC, sessions.id").Find(&items).Error; err != nil {
		return contract.SessionList{}, fmt.Errorf("list sessions staff_id=%s: %w", scope.Caller.StaffID, err)
	}
	return contract.SessionList{Items: items}, nil
}

// RevokeSession signs a device out.
func RevokeSession(tx *operation.Transaction, id uuid.UUID) error {
	var revoked contract.Session
	err := selectVisibleSessions(tx.Scope).Where("sessions.id = ?", id).Take(&revoked).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound("session", id)
	}
	if err != nil {
		return fmt.Errorf("find session id=%s: %w", id, err)
	}
	if err := tx.DB.Delete(&session{ID: id}).Error; err != nil {
		return fmt.Errorf("delete session id=%s: %w", id, err)
	}
	tx.Audit(audit.Entry{Action: contract.AuditActionDelete, ResourceType: contract.AuditResourceSession, ResourceID: &id})
	tx.Publish(newRevocationEvent(revoked.StaffID))
	return nil
}
