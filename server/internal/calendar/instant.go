package calendar

import "time"

// NormalizeInstant returns instant as PostgreSQL will return it: in UTC, at microsecond precision.
func NormalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Microsecond)
}
