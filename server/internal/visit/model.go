// Package visit stores an agency's schedule.
package visit

import (
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
)

// visitRow is written to the visits table and read from the visit_details view. Its JSON names are
// the columns that an update sets.
type visitRow struct {
	AgencyID    uuid.UUID          `json:"-"`
	ID          uuid.UUID          `json:"id"`
	PatientID   uuid.UUID          `json:"-"`
	StaffID     uuid.UUID          `json:"staff_id"`
	Start       time.Time          `json:"start"`
	DurationMin int                `json:"duration_min"`
	VisitType   contract.VisitType `json:"visit_type"`
	Cancelled   bool               `json:"cancelled"`
	SeriesID    *uuid.UUID         `json:"-"`
	Version     int                `json:"-"`
	UpdatedAt   time.Time          `json:"-" gorm:"autoUpdateTime:false"`

	PatientName string               `json:"-" gorm:"->"`
	Status      contract.VisitStatus `json:"-" gorm:"->"`
}

func (visitRow) TableName() string { return "visits" }

func (v visitRow) getID() uuid.UUID { return v.ID }

func (v visitRow) toContract() contract.Visit {
	return contract.Visit{
		ID:          v.ID,
		AgencyID:    v.AgencyID,
		PatientID:   v.PatientID,
		PatientName: v.PatientName,
		StaffID:     v.StaffID,
		Start:       v.Start,
		DurationMin: v.DurationMin,
		VisitType:   v.VisitType,
		Status:      v.Status,
		SeriesID:    v.SeriesID,
		Version:     v.Version,
		UpdatedAt:   v.UpdatedAt,
	}
}

func auditVisits(scope *operation.Scope, action contract.AuditAction, rows ...visitRow) {
	entry := audit.Entry{
		Action:       action,
		ResourceType: contract.AuditResourceVisit,
		PatientIDs:   collection.Map(rows, func(row visitRow) uuid.UUID { return row.PatientID }),
	}
	if len(rows) == 1 {
		entry.ResourceID = &rows[0].ID
	}
	scope.Audit(entry)
}

// reportChanges audits and publishes a write, and returns the written visits as they are now stored.
func reportChanges(tx *operation.Transaction, action contract.AuditAction, written []visitRow) (contract.VisitList, error) {
	rows, err := findRows(queryVisits(tx.Scope).Order("start, id"), collection.Map(written, visitRow.getID))
	if err != nil {
		return contract.VisitList{}, err
	}
	auditVisits(tx.Scope, action, rows...)
	for _, row := range rows {
		tx.Publish(contract.Event{Type: contract.EventTypeVisit, ID: &row.ID, PatientID: &row.PatientID})
	}
	return contract.VisitList{Items: collection.Map(rows, visitRow.toContract)}, nil
}
