package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/calendar"
)

// mondayMorning is 2027-02-01 08:30 in Tokyo, which is still January in UTC.
var mondayMorning = time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC)

func TestGetDateUsesTokyoDate(t *testing.T) {
	require.Equal(t, "2027-02-01", calendar.GetDate(mondayMorning).String())
}

func TestDayRunsFromTokyoMidnightToNext(t *testing.T) {
	date := calendar.GetDate(mondayMorning)

	require.Equal(t, "2027-02-01T00:00:00+09:00", calendar.GetDayStart(date).Format(time.RFC3339))
	require.Equal(t, "2027-02-02T00:00:00+09:00", calendar.GetDayEnd(date).Format(time.RFC3339))
}

func TestWeekStartsOnSunday(t *testing.T) {
	require.Equal(t, "2027-01-31T00:00:00+09:00", calendar.GetWeekStart(mondayMorning).Format(time.RFC3339))
}

func TestParseMonthCrossesYearEnd(t *testing.T) {
	actual, err := calendar.ParseMonth("2026-12")

	require.NoError(t, err)
	require.Equal(t, "2027-01-01T00:00:00+09:00", actual.End.Format(time.RFC3339))
}
