package billing

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/optional"
)

// Entry is a billing entry as its record stores it.
type Entry struct {
	ID       uuid.UUID            `json:"id"`
	Code     string               `json:"code"`
	Quantity int                  `json:"quantity"`
	Amount   int                  `json:"amount"`
	Unit     contract.BillingUnit `json:"unit"`
}

// BuildEntries prices inputs from a revision's fee table and adds their faults to fieldErrors.
// A code that stored already holds keeps its id and its amount.
func BuildEntries(revision string, inputs []contract.BillingEntryInput, stored []Entry, fieldErrors apperror.FieldErrors) []Entry {
	storedByCode := collection.IndexBy(stored, func(entry Entry) string { return entry.Code })
	entries := make([]Entry, 0, len(inputs))
	var earlierCodes []contract.BillingCode
	for index, input := range inputs {
		pathPrefix := fmt.Sprintf("billingEntries.%d.", index)
		code, exists := FindCode(revision, input.Code)
		if !exists {
			fieldErrors.Add(pathPrefix+"code", contract.FieldErrorCodeUnknownCode)
			continue
		}
		if input.Quantity > code.MaxQuantity {
			fieldErrors.Add(pathPrefix+"quantity", contract.FieldErrorCodeOutOfRange)
		}
		if conflict, found := findConflict(code, earlierCodes); found {
			fieldErrors.Add(pathPrefix+"code", conflict)
		}
		earlierCodes = append(earlierCodes, code)

		entry, isStored := storedByCode[code.Code]
		if !isStored {
			entry = Entry{ID: uuid.New(), Code: code.Code, Amount: code.Amount, Unit: code.Unit}
		}
		entry.Quantity = input.Quantity
		entries = append(entries, entry)
	}
	return entries
}

// findConflict returns why one record cannot hold code together with others.
func findConflict(code contract.BillingCode, others []contract.BillingCode) (contract.FieldErrorCode, bool) {
	for _, other := range others {
		switch {
		case other.Code == code.Code:
			return contract.FieldErrorCodeDuplicate, true
		case other.InsuranceType != code.InsuranceType:
			return contract.FieldErrorCodeMixedInsurance, true
		case slices.Contains(other.Excludes, code.Code) || slices.Contains(code.Excludes, other.Code):
			return contract.FieldErrorCodeExcludedPair, true
		}
	}
	return "", false
}

// ToContractEntries returns a record's entries, which are confirmed while the record is locked.
func ToContractEntries(entries []Entry, recordID uuid.UUID, status contract.RecordStatus) []contract.BillingEntry {
	state := contract.BillingEntryStateEntered
	if status == contract.RecordStatusLocked {
		state = contract.BillingEntryStateConfirmed
	}
	return collection.Map(entries, func(entry Entry) contract.BillingEntry {
		return contract.BillingEntry{
			ID:       entry.ID,
			RecordID: recordID,
			Code:     entry.Code,
			Quantity: entry.Quantity,
			Amount:   entry.Amount,
			Unit:     entry.Unit,
			State:    state,
		}
	})
}

// IsSameFacts reports whether a and b are equal, whatever the order of their flags.
func IsSameFacts(a, b contract.BillingFacts) bool {
	return a.Profession == b.Profession &&
		a.InsuranceType == b.InsuranceType &&
		optional.GetOr(a.CareLevel, "") == optional.GetOr(b.CareLevel, "") &&
		collection.IsSameSet(a.PatientFlags, b.PatientFlags) &&
		collection.IsSameSet(a.AgencyFlags, b.AgencyFlags)
}
