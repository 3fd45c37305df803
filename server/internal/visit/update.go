package visit

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/staff"
)

// change is one requested update with the locked visit that it applies to.
type change struct {
	stored visitRow
	input  contract.VisitUpdate
	// pathPrefix precedes the field names in errors.
	pathPrefix string
	// isCorrection allows a new duration and type on a recorded visit.
	isCorrection bool
}

// Update moves, reassigns, cancels or restores one visit. An admin corrects the duration or type of a
// recorded visit by sending status=recorded, which an edit queued before the record never does.
func Update(tx *operation.Transaction, id uuid.UUID, input contract.VisitUpdate) (contract.Visit, error) {
	stored, err := findRow(queryVisits(tx.Scope).Clauses(database.LockForUpdate), id)
	if err != nil {
		return contract.Visit{}, err
	}
	isCorrection := tx.Caller.IsAdmin() && input.Status != nil && *input.Status == contract.VisitStatusRecorded
	requested := change{stored: stored, input: input, isCorrection: isCorrection}
	list, err := applyChanges(tx, []change{requested}, apperror.FieldErrors{})
	if err != nil {
		return contract.Visit{}, err
	}
	if isCorrection && len(requested.listChangedBillingFields()) > 0 {
		if err := billing.ReopenVisitRecords(tx, id); err != nil {
			return contract.Visit{}, err
		}
	}
	return list.Items[0], nil
}

// UpdateBatch applies every item or none. Unlike Update, it refuses any change to a recorded visit.
func UpdateBatch(tx *operation.Transaction, batch contract.VisitBatchUpdate) (contract.VisitList, error) {
	ids := collection.Map(batch.Items, func(item contract.VisitBatchItem) uuid.UUID { return item.ID })
	// Locking in id order keeps two overlapping batches from deadlocking.
	rows, err := findRows(queryVisits(tx.Scope).Order("id").Clauses(database.LockForUpdate), ids)
	if err != nil {
		return contract.VisitList{}, err
	}
	rowsByID := collection.IndexBy(rows, visitRow.getID)

	fieldErrors := apperror.FieldErrors{}
	isSeen := map[uuid.UUID]bool{}
	var changes []change
	for index, item := range batch.Items {
		pathPrefix := fmt.Sprintf("items.%d.", index)
		stored, exists := rowsByID[item.ID]
		switch {
		case !exists:
			fieldErrors.Add(pathPrefix+"id", contract.FieldErrorCodeNotFound)
		case isSeen[item.ID]:
			fieldErrors.Add(pathPrefix+"id", contract.FieldErrorCodeDuplicate)
		case stored.Status == contract.VisitStatusRecorded:
			fieldErrors.Add(pathPrefix+"status", contract.FieldErrorCodeVisitRecorded)
		default:
			changes = append(changes, change{stored: stored, input: toVisitUpdate(item), pathPrefix: pathPrefix})
		}
		isSeen[item.ID] = true
	}
	return applyChanges(tx, changes, fieldErrors)
}

func toVisitUpdate(item contract.VisitBatchItem) contract.VisitUpdate {
	return contract.VisitUpdate{
		Version:     item.Version,
		PatientID:   item.PatientID,
		StaffID:     item.StaffID,
		Start:       item.Start,
		DurationMin: item.DurationMin,
		VisitType:   item.VisitType,
		Status:      item.Status,
	}
}

// applyChanges stores changes unless one is stale or invalid, or fieldErrors already holds an error.
func applyChanges(tx *operation.Transaction, changes []change, fieldErrors apperror.FieldErrors) (contract.VisitList, error) {
	staffIDs := collection.Map(changes, func(c change) uuid.UUID { return c.input.StaffID })
	unassignable, err := staff.FindUnassignable(tx.Scope, staffIDs)
	if err != nil {
		return contract.VisitList{}, err
	}
	visitIDs := collection.Map(changes, func(c change) uuid.UUID { return c.stored.ID })
	recordedIDs, err := billing.FindRecordedVisitIDs(tx.Scope, visitIDs)
	if err != nil {
		return contract.VisitList{}, err
	}
	for _, c := range changes {
		if err := operation.CheckVersion(&c.input.Version, c.stored.Version, c.stored.toContract()); err != nil {
			return contract.VisitList{}, err
		}
		c.validate(unassignable, slices.Contains(recordedIDs, c.stored.ID), fieldErrors)
	}
	if err := fieldErrors.AsError(); err != nil {
		return contract.VisitList{}, err
	}

	rows := collection.Map(changes, change.buildRow)
	err = tx.DB.Exec(`
		UPDATE visits
		SET staff_id = next.staff_id, start = next.start, duration_min = next.duration_min,
			visit_type = next.visit_type, cancelled = next.cancelled,
			version = visits.version + 1, updated_at = ?
		FROM json_populate_recordset(NULL::visits, ?) AS next
		WHERE visits.agency_id = ? AND visits.id = next.id`,
		tx.Now, database.NewJSON(rows), tx.Caller.AgencyID).Error
	if err != nil {
		return contract.VisitList{}, fmt.Errorf("update visits count=%d: %w", len(rows), err)
	}
	return reportChanges(tx, contract.AuditActionUpdate, rows)
}

func (c change) validate(unassignable map[uuid.UUID]contract.FieldErrorCode, hasRecord bool, fieldErrors apperror.FieldErrors) {
	if c.input.PatientID != nil && *c.input.PatientID != c.stored.PatientID {
		fieldErrors.Add(c.pathPrefix+"patientId", contract.FieldErrorCodeNotAllowed)
	}
	// A visit that is already a deactivated staff member's can still be moved or cancelled.
	if reason, found := unassignable[c.input.StaffID]; found && c.input.StaffID != c.stored.StaffID {
		fieldErrors.Add(c.pathPrefix+"staffId", reason)
	}
	if c.stored.Status == contract.VisitStatusRecorded && c.buildRow().Cancelled {
		fieldErrors.Add(c.pathPrefix+"status", contract.FieldErrorCodeVisitRecorded)
	}
	if hasRecord && !c.isCorrection {
		for _, name := range c.listChangedBillingFields() {
			fieldErrors.Add(c.pathPrefix+name, contract.FieldErrorCodeVisitRecorded)
		}
	}
}

// listChangedBillingFields names the changed fields that decide the fees of the visit's records.
func (c change) listChangedBillingFields() []string {
	var names []string
	if c.input.DurationMin != c.stored.DurationMin {
		names = append(names, "durationMin")
	}
	if c.input.VisitType != c.stored.VisitType {
		names = append(names, "visitType")
	}
	return names
}

func (c change) buildRow() visitRow {
	row := c.stored
	row.StaffID = c.input.StaffID
	row.Start = calendar.NormalizeInstant(c.input.Start)
	row.DurationMin = c.input.DurationMin
	row.VisitType = c.input.VisitType
	if c.input.Status != nil {
		row.Cancelled = *c.input.Status == contract.VisitStatusCancelled
	}
	return row
}
