package paging

import (
	"time"

	"github.com/google/uuid"
)

// TimeKey is the sort key of rows that are ordered by an instant, and then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}
