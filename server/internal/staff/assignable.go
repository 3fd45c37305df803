package staff

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/operation"
)

// FindUnassignable returns, for each of staffIDs that cannot be given new work, the reason.
func FindUnassignable(scope *operation.Scope, staffIDs []uuid.UUID) (map[uuid.UUID]contract.FieldErrorCode, error) {
	reasons := map[uuid.UUID]contract.FieldErrorCode{}
	if len(staffIDs) == 0 {
		return reasons, nil
	}
	var members []struct {
		ID     uuid.UUID
		Active bool
	}
	err := scope.DB.Table("staff").Select("id, active").
		Where("agency_id = ? AND id = ANY(?)", scope.Caller.AgencyID, database.UUIDArray(staffIDs)).
		Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("find assignable staff count=%d: %w", len(staffIDs), err)
	}
	for _, id := range staffIDs {
		reasons[id] = contract.FieldErrorCodeNotFound
	}
	for _, member := range members {
		if member.Active {
			delete(reasons, member.ID)
		} else {
			reasons[member.ID] = contract.FieldErrorCodeInactiveStaff
		}
	}
	return reasons, nil
}
