package visit

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/patient"
	"yubisaki/server/internal/staff"
)

const daysPerWeek = 7

// Create stores one visit, or a weekly series whose visits share a series id.
func Create(tx *operation.Transaction, input contract.VisitInput) (contract.VisitList, error) {
	if err := validateReferences(tx.Scope, input); err != nil {
		return contract.VisitList{}, err
	}
	rows := buildSeries(tx.Scope, input)
	err := tx.DB.Create(&rows).Error
	if database.IsUniqueViolation(err, "visits_pkey") {
		return contract.VisitList{}, apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	}
	if err != nil {
		return contract.VisitList{}, fmt.Errorf("insert visits first_id=%s count=%d: %w", rows[0].ID, len(rows), err)
	}
	return reportChanges(tx, contract.AuditActionCreate, rows)
}

func validateReferences(scope *operation.Scope, input contract.VisitInput) error {
	patientExists, err := patient.Exists(scope, input.PatientID)
	if err != nil {
		return err
	}
	unassignable, err := staff.FindUnassignable(scope, []uuid.UUID{input.StaffID})
	if err != nil {
		return err
	}
	fieldErrors := apperror.FieldErrors{}
	if !patientExists {
		fieldErrors.Add("patientId", contract.FieldErrorCodeNotFound)
	}
	if reason, found := unassignable[input.StaffID]; found {
		fieldErrors.Add("staffId", reason)
	}
	return fieldErrors.AsError()
}

func buildSeries(scope *operation.Scope, input contract.VisitInput) []visitRow {
	rows := make([]visitRow, optional.GetOr(input.RepeatWeeks, 1))
	var seriesID *uuid.UUID
	if len(rows) > 1 {
		seriesID = new(uuid.New())
	}
	for week := range rows {
		rows[week] = visitRow{
			AgencyID:    scope.Caller.AgencyID,
			ID:          uuid.New(),
			PatientID:   input.PatientID,
			StaffID:     input.StaffID,
			Start:       calendar.NormalizeInstant(input.Start).AddDate(0, 0, week*daysPerWeek),
			DurationMin: input.DurationMin,
			VisitType:   input.VisitType,
			SeriesID:    seriesID,
			Version:     1,
			UpdatedAt:   scope.Now,
		}
	}
	rows[0].ID = optional.GetOr(input.ID, rows[0].ID)
	return rows
}
