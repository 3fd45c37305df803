package patient

import (
	"fmt"
	"slices"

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
// A renewal starts later and also changes the end date. Any other change corrects the stored period,
// which is then not kept. Returning to an earlier period's start undoes a mistaken renewal.
func buildInstructionHistory(stored contract.Patient, input contract.PatientInput) []contract.DatePeriod {
	start, end := input.InstructionStart, input.InstructionEnd
	if start == nil {
		return stored.InstructionHistory
	}
	history := slices.DeleteFunc(slices.Clone(stored.InstructionHistory), func(period contract.DatePeriod) bool {
		return period.Start.Equal(start.Time)
	})
	if stored.InstructionStart == nil || stored.InstructionEnd == nil {
		return history
	}
	previous := contract.DatePeriod{Start: *stored.InstructionStart, End: *stored.InstructionEnd}
	if start.After(previous.Start.Time) && (end == nil || !end.Equal(previous.End.Time)) {
		return append(history, previous)
	}
	return history
}
