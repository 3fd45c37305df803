package record

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
)

// revisionRow is written only by the records_append_revision trigger.
type revisionRow struct {
	RecordID uuid.UUID
	Version  int
	EditorID uuid.UUID
	SavedAt  time.Time
	Content  content `gorm:"embedded"`
}

func (revisionRow) TableName() string { return "record_revisions" }

// toContract shows the billing entries as they were entered: a confirmation makes no revision.
func (r revisionRow) toContract() contract.RecordRevision {
	return contract.RecordRevision{
		Version:        r.Version,
		EditorID:       r.EditorID,
		SavedAt:        r.SavedAt,
		StartedAt:      r.Content.StartedAt,
		EndedAt:        r.Content.EndedAt,
		Vitals:         r.Content.Vitals.Data,
		Body:           r.Content.Body,
		HandoverNote:   r.Content.HandoverNote,
		TemplateIds:    r.Content.TemplateIDs,
		BillingEntries: billing.ToContractEntries(r.Content.BillingEntries.Data, r.RecordID, contract.RecordStatusSubmitted),
		BillingFacts:   r.Content.BillingFacts.Data,
	}
}

// ListRevisions returns every version of a record since its submission, newest first.
func ListRevisions(scope *operation.Scope, id uuid.UUID) (contract.RecordRevisionList, error) {
	record, err := database.TakeByID[recordRow](queryRecords(scope).Select("id, patient_id"), "record", id)
	if err != nil {
		return contract.RecordRevisionList{}, err
	}
	var rows []revisionRow
	err = scope.DB.Where("agency_id = ? AND record_id = ?", scope.Caller.AgencyID, id).Order("version DESC").Find(&rows).Error
	if err != nil {
		return contract.RecordRevisionList{}, fmt.Errorf("list revisions record_id=%s: %w", id, err)
	}
	auditRecord(scope, contract.AuditActionRead, record)
	return contract.RecordRevisionList{Items: collection.Map(rows, revisionRow.toContract)}, nil
}
