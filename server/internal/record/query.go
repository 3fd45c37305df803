package record

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/photo"
)

// isEffective selects the records that charts and exports show.
const isEffective = "status <> 'draft' AND voided_at IS NULL"

// queryRecords covers the records that the caller may see: a draft only for its author and admins.
func queryRecords(scope *operation.Scope) *gorm.DB {
	query := scope.DB.Table("records").Where("agency_id = ?", scope.Caller.AgencyID)
	if scope.Caller.IsAdmin() {
		return query
	}
	return query.Where("(status <> 'draft' OR author_id = ?)", scope.Caller.StaffID)
}

func selectRecords(scope *operation.Scope) *gorm.DB {
	return queryRecords(scope).Select(`records.*, (
		SELECT visit_type FROM visits WHERE visits.agency_id = records.agency_id AND visits.id = records.visit_id
	) AS visit_type`)
}

func selectVisitRecords(scope *operation.Scope, visitID uuid.UUID) *gorm.DB {
	return selectRecords(scope).Where("visit_id = ? AND voided_at IS NULL", visitID)
}

func findRecord(scope *operation.Scope, query *gorm.DB, id uuid.UUID) (recordRow, contract.VisitRecord, error) {
	row, err := database.TakeByID[recordRow](query, "record", id)
	if err != nil {
		return row, contract.VisitRecord{}, err
	}
	records, err := attachPhotos(scope, []recordRow{row})
	if err != nil {
		return row, contract.VisitRecord{}, err
	}
	return row, records[0], nil
}

func findRecords(scope *operation.Scope, query *gorm.DB) ([]contract.VisitRecord, error) {
	rows, err := database.FindAll[recordRow](query, 0)
	if err != nil {
		return nil, fmt.Errorf("list records: %w", err)
	}
	return attachPhotos(scope, rows)
}

func attachPhotos(scope *operation.Scope, rows []recordRow) ([]contract.VisitRecord, error) {
	photos, err := photo.ListByRecord(scope, collection.Map(rows, func(row recordRow) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	return collection.Map(rows, func(row recordRow) contract.VisitRecord { return row.toContract(photos[row.ID]) }), nil
}
