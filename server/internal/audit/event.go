// Package audit keeps the append-only log of who signed in, and who read, changed or exported what.
package audit

import (
	"bytes"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/identity"
)

// Entry describes one audited action.
type Entry struct {
	Action       contract.AuditAction   `json:"action"`
	ResourceType contract.AuditResource `json:"resource_type"`
	// ResourceID is nil for an action on several resources.
	ResourceID *uuid.UUID `json:"resource_id"`
	// PatientIDs may hold duplicates. A list is one entry that names every patient in it.
	PatientIDs []uuid.UUID `json:"patient_ids"`
}

// Event is an entry with its actor and time. Its JSON names are the table's columns.
type Event struct {
	Entry
	AgencyID   uuid.UUID `json:"agency_id"`
	StaffID    uuid.UUID `json:"staff_id"`
	OccurredAt time.Time `json:"occurred_at"`
}

// NewEvent attributes entry to caller.
func NewEvent(caller identity.Caller, occurredAt time.Time, entry Entry) Event {
	patientIDs := append([]uuid.UUID{}, entry.PatientIDs...)
	slices.SortFunc(patientIDs, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	entry.PatientIDs = slices.Compact(patientIDs)
	return Event{Entry: entry, AgencyID: caller.AgencyID, StaffID: caller.StaffID, OccurredAt: occurredAt}
}

// BuildInsert returns the statement that stores events. Its text is the same for any number of
// events, so it is prepared once.
func BuildInsert(events []Event) clause.Expr {
	return gorm.Expr(`
		INSERT INTO audit_events (agency_id, staff_id, occurred_at, action, resource_type, resource_id, patient_ids)
		SELECT agency_id, staff_id, occurred_at, action, resource_type, resource_id, patient_ids
		FROM json_populate_recordset(NULL::audit_events, ?)`,
		database.NewJSON(append([]Event{}, events...)))
}

// Insert stores events through db.
func Insert(db *gorm.DB, events []Event) error {
	if err := db.Exec("?", BuildInsert(events)).Error; err != nil {
		return fmt.Errorf("insert audit events count=%d: %w", len(events), err)
	}
	return nil
}
