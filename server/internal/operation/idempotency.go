package operation

import (
	"bytes"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
)

// IdempotencyKey identifies a write among its caller's writes. Value is empty when none was sent.
type IdempotencyKey struct {
	Value string
	// RequestHash covers the method, the path and the content.
	RequestHash []byte
}

// insertAuditEventsAndKey stores both in one round trip.
func insertAuditEventsAndKey(tx *Transaction, key IdempotencyKey, responseBody []byte) error {
	statement := audit.BuildInsert(tx.auditEvents)
	if key.Value != "" {
		statement = gorm.Expr(`
			WITH audited AS (?)
			INSERT INTO idempotency_keys (agency_id, staff_id, key, request_hash, response_body, created_at)
			VALUES (?, ?, ?, ?, ?, ?)`,
			statement, tx.Caller.AgencyID, tx.Caller.StaffID, key.Value, key.RequestHash, responseBody, tx.Now)
	}
	if err := tx.DB.Exec("?", statement).Error; err != nil {
		return fmt.Errorf("insert audit events and idempotency key: %w", err)
	}
	return nil
}

// findOriginalResponse returns the stored response when the write that failed with writeError was
// a replay, and writeError otherwise.
func findOriginalResponse(db *gorm.DB, caller identity.Caller, key IdempotencyKey, writeError error) ([]byte, error) {
	if key.Value == "" {
		return nil, writeError
	}
	var original struct {
		RequestHash  []byte
		ResponseBody []byte
	}
	err := db.Table("idempotency_keys").
		Where("agency_id = ? AND staff_id = ? AND key = ?", caller.AgencyID, caller.StaffID, key.Value).
		Take(&original).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return nil, writeError
	case err != nil:
		return nil, fmt.Errorf("find idempotency key staff_id=%s: %w", caller.StaffID, err)
	case !bytes.Equal(original.RequestHash, key.RequestHash):
		return nil, apperror.New(contract.ErrorCodeIdempotencyKeyReused, "Idempotency-Key was used for a different request")
	default:
		return original.ResponseBody, nil
	}
}
