package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"yubisaki/server/internal/apperror"
)

// TakeByID returns the row of query that has id, or a not-found error that names resourceType.
func TakeByID[Row any](query *gorm.DB, resourceType string, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Where("id = ?", id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resourceType, id)
	}
	if err != nil {
		return row, fmt.Errorf("find %s id=%s: %w", resourceType, id, err)
	}
	return row, nil
}
