package patient

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/paging"
)

const kanaOrder = "sort_key, id"

type pageKey struct {
	SortKey string
	ID      uuid.UUID
}

// Get returns one patient.
func Get(scope *operation.Scope, id uuid.UUID) (contract.Patient, error) {
	row, err := findRow(selectPatients(scope), id)
	if err != nil {
		return contract.Patient{}, err
	}
	auditPatient(scope, contract.AuditActionRead, id)
	return row.toContract(), nil
}

// FindByIDs returns the patients that exist among ids. Auditing their use is left to the caller.
func FindByIDs(scope *operation.Scope, ids []uuid.UUID) (map[uuid.UUID]contract.Patient, error) {
	rows, err := database.FindAll[patientRow](selectPatients(scope).Where("id = ANY(?)", database.UUIDArray(ids)), len(ids))
	if err != nil {
		return nil, fmt.Errorf("find patients count=%d: %w", len(ids), err)
	}
	patients := collection.Map(rows, patientRow.toContract)
	return collection.IndexBy(patients, func(patient contract.Patient) uuid.UUID { return patient.ID }), nil
}

// Exists reports whether the caller's agency has the patient.
func Exists(scope *operation.Scope, id uuid.UUID) (bool, error) {
	var count int64
	if err := queryPatients(scope).Where("id = ?", id).Count(&count).Error; err != nil {
		return false, fmt.Errorf("find patient id=%s: %w", id, err)
	}
	return count > 0, nil
}

// RequireExisting returns a not-found error unless the caller's agency has the patient.
func RequireExisting(scope *operation.Scope, id uuid.UUID) error {
	exists, err := Exists(scope, id)
	if err == nil && !exists {
		return apperror.NotFound("patient", id)
	}
	return err
}

// List returns a page of the patients that match params, in kana order.
func List(scope *operation.Scope, params contract.ListPatientsParams) (contract.PatientList, error) {
	var list contract.PatientList
	page, err := paging.Parse[pageKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	matches := filterPatients(scope, params).Select("id").Order(kanaOrder)
	if page.After != nil {
		matches = matches.Where("(sort_key, id) > (?, ?)", page.After.SortKey, page.After.ID)
	}
	// Choosing the ids first lets a search scan only patients_kana_idx. The limit is a literal,
	// because PostgreSQL overestimates a bound one and then plans each search again.
	isOnPage := fmt.Sprintf("id = ANY(ARRAY(? LIMIT %d))", page.QueryLimit())
	rows, err := database.FindAll[patientRow](selectPatients(scope).Where(isOnPage, matches).Order(kanaOrder), page.QueryLimit())
	if err != nil {
		return list, fmt.Errorf("list patients: %w", err)
	}
	rows, list.NextCursor, err = paging.Trim(page, rows, func(row patientRow) pageKey { return pageKey{row.SortKey, row.ID} })
	if err != nil {
		return list, err
	}
	list.Items = collection.Map(rows, patientRow.toContract)

	if page.After == nil && optional.GetOr(params.Q, "") == "" {
		var totalCount int64
		if err := filterPatients(scope, params).Count(&totalCount).Error; err != nil {
			return list, fmt.Errorf("count patients: %w", err)
		}
		list.TotalCount = new(int(totalCount))
	}
	scope.Audit(audit.Entry{
		Action:       contract.AuditActionList,
		ResourceType: contract.AuditResourcePatient,
		PatientIDs:   collection.Map(rows, func(row patientRow) uuid.UUID { return row.ID }),
	})
	return list, nil
}

func filterPatients(scope *operation.Scope, params contract.ListPatientsParams) *gorm.DB {
	query := queryPatients(scope)
	if params.Q != nil {
		// Unlike LIKE, strpos has no wildcards to escape, and one cached plan serves every query.
		query = query.Where("strpos(search_key, ?) > 0", normalizeSearchText(*params.Q))
	}
	if optional.GetOr(params.Assigned, false) {
		query = query.Where("? = ANY(assigned_staff_ids)", scope.Caller.StaffID)
	}
	if params.BirthDate != nil {
		query = query.Where("birth_date = ?", params.BirthDate.Time)
	}
	if params.InstructionEndsBy != nil {
		query = query.Where("status = 'active' AND instruction_end <= ?", params.InstructionEndsBy.Time)
	}
	return query
}

func queryPatients(scope *operation.Scope) *gorm.DB {
	return scope.DB.Model(&patientRow{}).Where("agency_id = ?", scope.Caller.AgencyID)
}

// selectPatients adds the next planned or in-progress visit. Filtering on visit_details.status
// instead would hide the selectivity from PostgreSQL, which then plans each search again.
func selectPatients(scope *operation.Scope) *gorm.DB {
	return queryPatients(scope).Select(`patients.*, (
		SELECT start FROM visits
		WHERE visits.agency_id = patients.agency_id AND visits.patient_id = patients.id
			AND start >= ? AND NOT cancelled AND NOT EXISTS (
				SELECT FROM records
				WHERE records.agency_id = visits.agency_id AND records.visit_id = visits.id
					AND records.status <> 'draft' AND records.voided_at IS NULL)
		ORDER BY start LIMIT 1
	) AS next_visit_start`, calendar.GetDayStart(calendar.GetDate(scope.Now)))
}

func findRow(query *gorm.DB, id uuid.UUID) (patientRow, error) {
	return database.TakeByID[patientRow](query, "patient", id)
}

func auditPatient(scope *operation.Scope, action contract.AuditAction, id uuid.UUID) {
	scope.Audit(audit.Entry{
		Action:       action,
		ResourceType: contract.AuditResourcePatient,
		ResourceID:   &id,
		PatientIDs:   []uuid.UUID{id},
	})
}
