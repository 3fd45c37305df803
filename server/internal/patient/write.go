package patient

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
)

// Create stores a new patient. It requires an admin.
func Create(tx *operation.Transaction, input contract.PatientInput) (contract.Patient, error) {
	if err := tx.Caller.RequireAdmin(); err != nil {
		return contract.Patient{}, err
	}
	initial := newPatientRow(tx.Caller.AgencyID, optional.GetOrNewID(input.ID))
	var err error
	if initial.PatientNo, err = reserveNextNumber(tx); err != nil {
		return contract.Patient{}, err
	}
	row, err := applyInput(tx.Scope, initial, input)
	if err != nil {
		return contract.Patient{}, err
	}
	if err := tx.DB.Create(&row).Error; err != nil {
		return contract.Patient{}, translateWriteError(row.ID, err)
	}
	reportChange(tx, contract.AuditActionCreate, row.ID)
	return row.toContract(), nil
}

// Update replaces a patient's fields.
func Update(tx *operation.Transaction, id uuid.UUID, input contract.PatientInput) (contract.Patient, error) {
	stored, err := findRow(selectPatients(tx.Scope).Clauses(database.LockForUpdate), id)
	if err != nil {
		return contract.Patient{}, err
	}
	if err := operation.CheckVersion(input.Version, stored.Version, stored.toContract()); err != nil {
		return contract.Patient{}, err
	}
	row, err := applyInput(tx.Scope, stored, input)
	if err != nil {
		return contract.Patient{}, err
	}
	if err := tx.DB.Select("*").Updates(&row).Error; err != nil {
		return contract.Patient{}, translateWriteError(id, err)
	}
	reportChange(tx, contract.AuditActionUpdate, id)
	return row.toContract(), nil
}

// reserveNextNumber returns the highest numeric patientNo plus 1, with at least 4 digits. Its lock
// on the agency makes a concurrent creation wait until tx ends.
func reserveNextNumber(tx *operation.Transaction) (string, error) {
	agencyID := tx.Caller.AgencyID
	if err := tx.DB.Exec("SELECT FROM agencies WHERE id = ? FOR NO KEY UPDATE", agencyID).Error; err != nil {
		return "", fmt.Errorf("lock agency id=%s: %w", agencyID, err)
	}
	var highestNumber int64
	err := tx.DB.Model(&patientRow{}).Select("coalesce(max(patient_no::bigint), 0)").
		Where("agency_id = ? AND translate(patient_no, '0123456789', '') = '' AND length(patient_no) <= 18", agencyID).
		Scan(&highestNumber).Error
	if err != nil {
		return "", fmt.Errorf("find highest patient number agency_id=%s: %w", agencyID, err)
	}
	return fmt.Sprintf("%04d", highestNumber+1), nil
}

func translateWriteError(id uuid.UUID, err error) error {
	switch {
	case database.IsUniqueViolation(err, "patients_pkey"):
		return apperror.InvalidField("id", contract.FieldErrorCodeDuplicate)
	case database.IsUniqueViolation(err, "patients_number_key"):
		return apperror.InvalidField("patientNo", contract.FieldErrorCodeDuplicate)
	default:
		return fmt.Errorf("write patient id=%s: %w", id, err)
	}
}

func reportChange(tx *operation.Transaction, action contract.AuditAction, id uuid.UUID) {
	auditPatient(tx.Scope, action, id)
	tx.Publish(contract.Event{Type: contract.EventTypePatient, ID: &id})
}
