package record

import (
	"time"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

// applyInput validates input and returns the version that follows stored.
func applyInput(scope *operation.Scope, stored recordRow, visit visitContext, input contract.RecordInput) (recordRow, error) {
	fieldErrors := apperror.FieldErrors{}
	next := stored
	next.Content = buildContent(scope, stored.Content, input, fieldErrors)
	next.EditorID = scope.Caller.StaffID
	next.Version++
	next.UpdatedAt = scope.Now

	if input.VisitID != stored.VisitID {
		fieldErrors.Add("visitId", contract.FieldErrorCodeNotAllowed)
	}
	if input.Status == contract.RecordInputStatusDraft {
		if stored.Status != contract.RecordStatusDraft {
			fieldErrors.Add("status", contract.FieldErrorCodeAlreadySubmitted)
		}
		return next, fieldErrors.AsError()
	}

	validateSubmission(input, visit, fieldErrors)
	if stored.Status == contract.RecordStatusDraft {
		next.Status = contract.RecordStatusSubmitted
		next.SubmittedAt = &scope.Now
		next.Content.BillingFacts.Data = visit.getBillingFacts()
		return next, fieldErrors.AsError()
	}

	if input.BillingFacts != nil && !billing.IsSameFacts(*input.BillingFacts, *stored.Content.BillingFacts.Data) {
		if !scope.Caller.IsAdmin() {
			return next, apperror.Forbidden("changing billingFacts requires role=admin")
		}
		next.Content.BillingFacts.Data = input.BillingFacts
	}
	if changesBilling(stored.Content, next.Content) {
		next.Status = contract.RecordStatusSubmitted
	}
	return next, fieldErrors.AsError()
}

// buildContent applies the rules that hold for drafts too. The text is stored exactly as typed.
func buildContent(scope *operation.Scope, stored content, input contract.RecordInput, fieldErrors apperror.FieldErrors) content {
	next := content{
		StartedAt:    calendar.NormalizeInstant(optional.GetOr(input.StartedAt, stored.StartedAt)),
		Body:         optional.GetOr(input.Body, ""),
		HandoverNote: optional.GetOr(input.HandoverNote, ""),
		TemplateIDs:  optional.GetOr(input.TemplateIds, []uuid.UUID{}),
		BillingFacts: stored.BillingFacts,
	}
	if input.EndedAt != nil {
		next.EndedAt = new(calendar.NormalizeInstant(*input.EndedAt))
		if next.EndedAt.Before(next.StartedAt) {
			fieldErrors.Add("endedAt", contract.FieldErrorCodeEndBeforeStart)
		}
	}
	next.Vitals.Data = optional.GetOr(input.Vitals, contract.Vitals{})
	validateBloodPressure(next.Vitals.Data, fieldErrors)
	next.BillingEntries.Data = billing.BuildEntries(
		scope.Caller.FeeRevision, optional.GetOr(input.BillingEntries, nil), stored.BillingEntries.Data, fieldErrors)
	return next
}

// validateBloodPressure checks the one rule between vitals; openapi.yaml declares their ranges.
func validateBloodPressure(vitals contract.Vitals, fieldErrors apperror.FieldErrors) {
	if vitals.BpDia == nil {
		return
	}
	if vitals.BpSys == nil {
		fieldErrors.Add("vitals.bpDia", contract.FieldErrorCodeNeedsSystolic)
	} else if *vitals.BpDia >= *vitals.BpSys {
		fieldErrors.Add("vitals.bpDia", contract.FieldErrorCodeNotBelowSystolic)
	}
}

func validateSubmission(input contract.RecordInput, visit visitContext, fieldErrors apperror.FieldErrors) {
	if text.IsBlank(optional.GetOr(input.Body, "")) && len(optional.GetOr(input.TemplateIds, nil)) == 0 {
		fieldErrors.Add("body", contract.FieldErrorCodeRequired)
	}
	if len(optional.GetOr(input.BillingEntries, nil)) == 0 && !visit.Cancelled {
		fieldErrors.Add("billingEntries", contract.FieldErrorCodeRequired)
	}
}

// changesBilling reports whether next differs from stored in what an admin's confirmation covers.
func changesBilling(stored, next content) bool {
	return !next.StartedAt.Equal(stored.StartedAt) ||
		!optional.GetOr(next.EndedAt, time.Time{}).Equal(optional.GetOr(stored.EndedAt, time.Time{})) ||
		!collection.IsSameSet(next.BillingEntries.Data, stored.BillingEntries.Data) ||
		!billing.IsSameFacts(*next.BillingFacts.Data, *stored.BillingFacts.Data)
}
