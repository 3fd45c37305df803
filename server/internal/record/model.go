// Package record stores visit records and their revisions.
package record

import (
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
)

// content is what a user edits, and what each revision keeps.
type content struct {
	StartedAt      time.Time
	EndedAt        *time.Time
	Vitals         database.JSON[contract.Vitals]
	Body           string
	HandoverNote   string
	TemplateIDs    database.UUIDArray `gorm:"column:template_ids"`
	BillingEntries database.JSON[[]billing.Entry]
	// BillingFacts holds nil until submission.
	BillingFacts database.JSON[*contract.BillingFacts]
}

type recordRow struct {
	AgencyID    uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	VisitID     uuid.UUID
	PatientID   uuid.UUID
	AuthorID    uuid.UUID
	EditorID    uuid.UUID
	Status      contract.RecordStatus
	Content     content `gorm:"embedded"`
	SubmittedAt *time.Time
	VoidReason  *string
	VoidedBy    *uuid.UUID
	VoidedAt    *time.Time
	Version     int
	UpdatedAt   time.Time `gorm:"autoUpdateTime:false"`

	VisitType contract.VisitType `gorm:"->"`
}

func (recordRow) TableName() string { return "records" }

func (r recordRow) toContract(photos []contract.Photo) contract.VisitRecord {
	record := contract.VisitRecord{
		ID:             r.ID,
		VisitID:        r.VisitID,
		PatientID:      r.PatientID,
		AuthorID:       r.AuthorID,
		EditorID:       r.EditorID,
		VisitType:      r.VisitType,
		Status:         r.Status,
		StartedAt:      r.Content.StartedAt,
		EndedAt:        r.Content.EndedAt,
		Vitals:         r.Content.Vitals.Data,
		Body:           r.Content.Body,
		HandoverNote:   r.Content.HandoverNote,
		TemplateIds:    r.Content.TemplateIDs,
		BillingEntries: billing.ToContractEntries(r.Content.BillingEntries.Data, r.ID, r.Status),
		BillingFacts:   r.Content.BillingFacts.Data,
		Photos:         photos,
		SubmittedAt:    r.SubmittedAt,
		Version:        r.Version,
		UpdatedAt:      r.UpdatedAt,
	}
	if r.VoidedAt != nil {
		record.Voiding = &contract.Voiding{Reason: *r.VoidReason, StaffID: *r.VoidedBy, VoidedAt: *r.VoidedAt}
	}
	return record
}

func auditRecord(scope *operation.Scope, action contract.AuditAction, row recordRow) {
	scope.Audit(audit.Entry{
		Action:       action,
		ResourceType: contract.AuditResourceRecord,
		ResourceID:   &row.ID,
		PatientIDs:   []uuid.UUID{row.PatientID},
	})
}

func auditPatientRecords(scope *operation.Scope, action contract.AuditAction, patientID uuid.UUID) {
	scope.Audit(audit.Entry{Action: action, ResourceType: contract.AuditResourceRecord, PatientIDs: []uuid.UUID{patientID}})
}

// reportChange also publishes the visit, whose status is derived from its records.
func reportChange(tx *operation.Transaction, action contract.AuditAction, row recordRow) {
	auditRecord(tx.Scope, action, row)
	tx.Publish(contract.Event{Type: contract.EventTypeRecord, ID: &row.ID, PatientID: &row.PatientID})
	tx.Publish(contract.Event{Type: contract.EventTypeVisit, ID: &row.VisitID, PatientID: &row.PatientID})
}
