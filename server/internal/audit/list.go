package audit

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/paging"
)

const newestFirst = "occurred_at DESC, id DESC"

type sortKey struct {
	OccurredAt time.Time
	ID         int64
}

type listedEvent struct {
	ID           int64
	OccurredAt   time.Time
	StaffID      uuid.UUID
	Action       contract.AuditAction
	ResourceType contract.AuditResource
	ResourceID   *uuid.UUID
	PatientID    *uuid.UUID
	PatientName  *string
	PatientCount int
}

func (e listedEvent) getSortKey() sortKey {
	return sortKey{OccurredAt: e.OccurredAt, ID: e.ID}
}

func (e listedEvent) toContract() contract.AuditEvent {
	return contract.AuditEvent{
		ID:           strconv.FormatInt(e.ID, 10),
		OccurredAt:   e.OccurredAt,
		StaffID:      e.StaffID,
		Action:       e.Action,
		ResourceType: e.ResourceType,
		ResourceID:   e.ResourceID,
		PatientID:    e.PatientID,
		PatientName:  e.PatientName,
		PatientCount: e.PatientCount,
	}
}

// List returns a page of the agency's events to an admin, newest first.
func List(db *gorm.DB, caller identity.Caller, params contract.ListAuditEventsParams) (contract.AuditEventList, error) {
	if err := caller.RequireAdmin(); err != nil {
		return contract.AuditEventList{}, err
	}
	page, err := paging.Parse[sortKey](params.Limit, params.Cursor)
	if err != nil {
		return contract.AuditEventList{}, err
	}
	query := filterEvents(db.Table("audit_events").Where("agency_id = ?", caller.AgencyID), params)
	if page.After != nil {
		query = query.Where("(occurred_at, id) < (?, ?)", page.After.OccurredAt, page.After.ID)
	}
	query = query.Order(newestFirst).Limit(page.QueryLimit())
	if params.Patient != nil {
		query = filterByPatient(db, query, *params.Patient).Order(newestFirst).Limit(page.QueryLimit())
	}

	rows, err := database.FindAll[listedEvent](db.Table("(?) AS events", query).Order(newestFirst).Select(`
		id, occurred_at, staff_id, action, resource_type, resource_id, patient_id, cardinality(patient_ids) AS patient_count,
		(SELECT name FROM patients WHERE patients.agency_id = events.agency_id AND patients.id = patient_id) AS patient_name`),
		page.QueryLimit())
	if err != nil {
		return contract.AuditEventList{}, fmt.Errorf("list audit events agency_id=%s: %w", caller.AgencyID, err)
	}
	rows, nextCursor, err := paging.Trim(page, rows, listedEvent.getSortKey)
	return contract.AuditEventList{Items: collection.Map(rows, listedEvent.toContract), NextCursor: nextCursor}, err
}

// filterByPatient runs pageQuery once for each of the two indexes on patients, and concatenates the pages.
func filterByPatient(db, pageQuery *gorm.DB, patientID uuid.UUID) *gorm.DB {
	reusableQuery := pageQuery.Session(&gorm.Session{})
	return db.Table("((?) UNION ALL (?)) AS matches",
		reusableQuery.Where("patient_id = ?", patientID),
		reusableQuery.Where("patient_id IS NULL AND patient_ids @> ?", database.UUIDArray{patientID}))
}

func filterEvents(query *gorm.DB, params contract.ListAuditEventsParams) *gorm.DB {
	if params.ChangesOnly != nil && *params.ChangesOnly {
		// The literal matches the predicate of audit_events_changes_idx, so a cached plan can use it.
		query = query.Where("action NOT IN ('list', 'read', 'signIn', 'signOut')")
	}
	if params.Staff != nil {
		query = query.Where("staff_id = ?", *params.Staff)
	}
	if params.From != nil {
		query = query.Where("occurred_at >= ?", calendar.GetDayStart(*params.From))
	}
	if params.To != nil {
		query = query.Where("occurred_at < ?", calendar.GetDayEnd(*params.To))
	}
	return query
}
