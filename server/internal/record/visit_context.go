package record

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
)

// visitContext is what saving a record needs to know about its visit, patient, author and agency.
type visitContext struct {
	PatientID     uuid.UUID
	Start         time.Time
	VisitType     contract.VisitType
	Cancelled     bool
	Profession    contract.Profession
	InsuranceType contract.InsuranceType
	CareLevel     *contract.CareLevel
	PatientFlags  database.JSON[[]contract.PatientFlag]
	AgencyFlags   database.JSON[[]contract.AgencyFlag]
}

func findVisitContext(scope *operation.Scope, visitID, authorID uuid.UUID) (visitContext, error) {
	var found visitContext
	err := scope.DB.Raw(`
		SELECT visits.patient_id, visits.start, visits.visit_type, visits.cancelled,
			staff.profession, patients.insurance_type, patients.care_level,
			patients.billing_flags AS patient_flags, agencies.billing_flags AS agency_flags
		FROM visits
		JOIN patients ON patients.agency_id = visits.agency_id AND patients.id = visits.patient_id
		JOIN staff ON staff.agency_id = visits.agency_id AND staff.id = ?
		JOIN agencies ON agencies.id = visits.agency_id
		WHERE visits.agency_id = ? AND visits.id = ?`,
		authorID, scope.Caller.AgencyID, visitID).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return found, apperror.InvalidField("visitId", contract.FieldErrorCodeNotFound)
	}
	if err != nil {
		return found, fmt.Errorf("find visit context visit_id=%s: %w", visitID, err)
	}
	return found, nil
}

func (v visitContext) getBillingFacts() *contract.BillingFacts {
	return &contract.BillingFacts{
		Profession:    v.Profession,
		InsuranceType: v.InsuranceType,
		CareLevel:     v.CareLevel,
		PatientFlags:  v.PatientFlags.Data,
		AgencyFlags:   v.AgencyFlags.Data,
	}
}
