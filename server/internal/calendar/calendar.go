// Package calendar converts Asia/Tokyo dates to instants, whatever the machine's time zone.
package calendar

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

const (
	minYear = 1868
	maxYear = 2199
)

// Tokyo has a fixed offset, because Japan has had no daylight saving time since 1951.
var Tokyo = time.FixedZone("JST", 9*60*60)

// Range is the half-open interval from Start to End.
type Range struct {
	Start time.Time
	End   time.Time
}

// IsSupportedYear reports whether the API accepts dates in year.
func IsSupportedYear(year int) bool {
	return year >= minYear && year <= maxYear
}

// GetDate returns the Tokyo date of instant.
func GetDate(instant time.Time) types.Date {
	year, month, day := instant.In(Tokyo).Date()
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// GetDayStart returns the first instant of date.
func GetDayStart(date types.Date) time.Time {
	year, month, day := date.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Tokyo)
}

// GetDayEnd returns the first instant after date.
func GetDayEnd(date types.Date) time.Time {
	return GetDayStart(date).AddDate(0, 0, 1)
}

// GetWeekStart returns the first instant of the Sunday on or before instant.
func GetWeekStart(instant time.Time) time.Time {
	dayStart := GetDayStart(GetDate(instant))
	return dayStart.AddDate(0, 0, -int(dayStart.Weekday()))
}

// ParseMonth returns the range of a "YYYY-MM" month parameter.
func ParseMonth(month string) (Range, error) {
	start, err := time.ParseInLocation("2006-01", month, Tokyo)
	if err != nil {
		return Range{}, apperror.InvalidField("month", contract.FieldErrorCodeInvalidFormat)
	}
	if !IsSupportedYear(start.Year()) {
		return Range{}, apperror.InvalidField("month", contract.FieldErrorCodeOutOfRange)
	}
	return Range{Start: start, End: start.AddDate(0, 1, 0)}, nil
}
