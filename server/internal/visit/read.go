package visit

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/paging"
)

// Get returns one visit.
func Get(scope *operation.Scope, id uuid.UUID) (contract.Visit, error) {
	row, err := findRow(queryVisits(scope), id)
	if err != nil {
		return contract.Visit{}, err
	}
	auditVisits(scope, contract.AuditActionRead, row)
	return row.toContract(), nil
}

// GetPatientID returns the patient whom a visit is for.
func GetPatientID(scope *operation.Scope, id uuid.UUID) (uuid.UUID, error) {
	row, err := findRow(queryVisits(scope).Select("patient_id"), id)
	return row.PatientID, err
}

// FindByIDs returns the visits that exist among ids. Auditing their use is left to the caller.
func FindByIDs(scope *operation.Scope, ids []uuid.UUID) (map[uuid.UUID]contract.Visit, error) {
	rows, err := findRows(queryVisits(scope), ids)
	visits := collection.Map(rows, visitRow.toContract)
	return collection.IndexBy(visits, func(visit contract.Visit) uuid.UUID { return visit.ID }), err
}

// List returns a page of the visits that match params, in order of start.
func List(scope *operation.Scope, params contract.ListVisitsParams) (contract.VisitList, error) {
	var list contract.VisitList
	page, err := paging.Parse[paging.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	query := filterVisits(queryVisits(scope), params)
	if page.After != nil {
		query = query.Where("(start, id) > (?, ?)", page.After.Time, page.After.ID)
	}
	rows, err := database.FindAll[visitRow](query.Order("start, id").Limit(page.QueryLimit()), page.QueryLimit())
	if err != nil {
		return list, fmt.Errorf("list visits: %w", err)
	}
	rows, list.NextCursor, err = paging.Trim(page, rows, func(row visitRow) paging.TimeKey {
		return paging.TimeKey{Time: row.Start, ID: row.ID}
	})
	list.Items = collection.Map(rows, visitRow.toContract)
	auditVisits(scope, contract.AuditActionList, rows...)
	return list, err
}

func filterVisits(query *gorm.DB, params contract.ListVisitsParams) *gorm.DB {
	query = filterByDates(query, params.Date, params.Date)
	query = filterByDates(query, params.From, params.To)
	if params.Staff != nil {
		query = query.Where("staff_id = ?", *params.Staff)
	}
	if params.Patient != nil {
		query = query.Where("patient_id = ?", *params.Patient)
	}
	if params.Series != nil {
		query = query.Where("series_id = ?", *params.Series)
	}
	return query
}

func filterByDates(query *gorm.DB, from, to *types.Date) *gorm.DB {
	if from != nil {
		query = query.Where("start >= ?", calendar.GetDayStart(*from))
	}
	if to != nil {
		query = query.Where("start < ?", calendar.GetDayEnd(*to))
	}
	return query
}

func queryVisits(scope *operation.Scope) *gorm.DB {
	return scope.DB.Table("visit_details").Where("agency_id = ?", scope.Caller.AgencyID)
}

func findRow(query *gorm.DB, id uuid.UUID) (visitRow, error) {
	return database.TakeByID[visitRow](query, "visit", id)
}

func findRows(query *gorm.DB, ids []uuid.UUID) ([]visitRow, error) {
	rows, err := database.FindAll[visitRow](query.Where("id = ANY(?)", database.UUIDArray(ids)), len(ids))
	if err != nil {
		return nil, fmt.Errorf("find visits count=%d: %w", len(ids), err)
	}
	return rows, nil
}
