package patient

import (
	"fmt"
	"slices"

	"github.com/oapi-codegen/runtime/types"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

const maxSpecialInstructionDays = 14

func validateInstructions(input contract.PatientInput, fieldErrors apperror.FieldErrors) {
	start, end := input.InstructionStart, input.InstructionEnd
	if start != nil && end != nil && end.Before(start.Time) {
		fieldErrors.Add("instructionEnd", contract.FieldErrorCodeEndBeforeStart)
	}
	if input.SpecialInstructions == nil {
		return
	}
	for index, period := range *input.SpecialInstructions {
		path := fmt.Sprintf("specialInstructions.%d.end", index)
		if period.End.Before(period.Start.Time) {
			fieldErrors.Add(path, contract.FieldErrorCodeEndBeforeStart)
		}
		if !period.End.Before(period.Start.AddDate(0, 0, maxSpecialInstructionDays)) {
			fieldErrors.Add(path, contract.FieldErrorCodePeriodTooLong)
		}
	}
}

// buildInstructionHistory returns the earlier periods once input replaces the stored period.
//
// A renewed or cleared period is kept, because it still covers its visits. Returning to an earlier
// period's start undoes a mistaken renewal or clearing.
func buildInstructionHistory(stored contract.Patient, input contract.PatientInput) []contract.DatePeriod {
	start, end := input.InstructionStart, input.InstructionEnd
	history := slices.DeleteFunc(slices.Clone(stored.InstructionHistory), func(period contract.DatePeriod) bool {
		return start != nil && period.Start.Equal(start.Time)
	})
	if stored.InstructionStart == nil || stored.InstructionEnd == nil {
		return history
	}
	previous := contract.DatePeriod{Start: *stored.InstructionStart, End: *stored.InstructionEnd}
	isCleared := start == nil && end == nil
	if isCleared || isRenewal(previous, start, end) {
		return append(history, previous)
	}
	return history
}

// isRenewal reports whether start and end renew previous: the start is later and the end differs.
// Any other change is a correction.
func isRenewal(previous contract.DatePeriod, start, end *types.Date) bool {
	if start == nil || !start.After(previous.Start.Time) {
		return false
	}
	if end == nil {
		return true
	}
	return !end.Equal(previous.End.Time) && !isYearCorrection(previous, contract.DatePeriod{Start: *start, End: *end})
}

// isYearCorrection reports whether next differs from previous only in its years and leaves a gap
// after it. Without a gap, next renews a period of one year.
func isYearCorrection(previous, next contract.DatePeriod) bool {
	yearCount := next.Start.Year() - previous.Start.Year()
	return next.Start.Equal(previous.Start.AddDate(yearCount, 0, 0)) &&
		next.End.Equal(previous.End.AddDate(yearCount, 0, 0)) &&
		next.Start.After(previous.End.AddDate(0, 0, 1))
}
