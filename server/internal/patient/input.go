package patient

import (
	"cmp"
	"regexp"

	"github.com/google/uuid"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/staff"
	"yubisaki/server/internal/text"
)

// maxKeyBytes keeps a row of patients_kana_idx within PostgreSQL's limit. Only characters that
// normalization expands, such as ㌖, can exceed it.
const maxKeyBytes = 2000

var kanaPattern = regexp.MustCompile(`^[\p{Hiragana}\p{Katakana}ー・\s]+$`)

// applyInput validates input and returns the version that follows stored.
func applyInput(scope *operation.Scope, stored patientRow, input contract.PatientInput) (patientRow, error) {
	fieldErrors := apperror.FieldErrors{}
	validateIdentity(scope, input, fieldErrors)
	validateInstructions(input, fieldErrors)

	next := stored
	next.Name = text.Clean(input.Name)
	next.Kana = text.Clean(input.Kana)
	next.BirthDate = input.BirthDate.Time
	next.Sex = input.Sex
	next.Address = trimOptional(input.Address)
	next.Phone = parsePhoneField("phone", input.Phone, fieldErrors)
	next.InsuranceType = input.InsuranceType
	next.CareLevel = input.CareLevel
	next.Diagnosis = trimOptional(input.Diagnosis)
	next.InstructionStart = toDateColumn(input.InstructionStart)
	next.InstructionEnd = toDateColumn(input.InstructionEnd)
	next.InstructionHistory.Data = buildInstructionHistory(stored.toContract(), input)
	next.EmergencyContact = trimOptional(input.EmergencyContact)
	next.Notes = trimOptional(input.Notes)
	next.Allergies = trimOptional(input.Allergies)
	next.DoctorName = trimOptional(input.DoctorName)
	next.DoctorPhone = parsePhoneField("doctorPhone", input.DoctorPhone, fieldErrors)

	// These keep their stored values when omitted.
	next.PatientNo = cmp.Or(text.Normalize(optional.GetOr(input.PatientNo, "")), stored.PatientNo)
	next.Status = optional.GetOr(input.Status, stored.Status)
	next.SpecialInstructions.Data = optional.GetOr(input.SpecialInstructions, stored.SpecialInstructions.Data)
	next.BillingFlags.Data = optional.GetOr(input.BillingFlags, stored.BillingFlags.Data)
	next.AssignedStaffIDs = optional.GetOr[[]uuid.UUID](input.AssignedStaffIds, stored.AssignedStaffIDs)

	next.SortKey = buildSortKey(next.Kana)
	next.SearchKey = buildSearchKey(next.Name, next.Kana, next.PatientNo)
	if len(next.SortKey)+len(next.SearchKey) > maxKeyBytes {
		fieldErrors.Add("name", contract.FieldErrorCodeTooLong)
	}
	next.Version++
	next.UpdatedAt = scope.Now

	if changesAdminFields(stored, next) && !scope.Caller.IsAdmin() {
		return next, apperror.Forbidden("changing patientNo, assignedStaffIds or billingFlags requires role=admin")
	}
	// A staff member who is already assigned may stay so after deactivation.
	addedStaffIDs := collection.Subtract(next.AssignedStaffIDs, stored.AssignedStaffIDs)
	unassignable, err := staff.FindUnassignable(scope, addedStaffIDs)
	if err != nil {
		return next, err
	}
	for _, staffID := range addedStaffIDs {
		if reason, found := unassignable[staffID]; found {
			fieldErrors.Add("assignedStaffIds", reason)
		}
	}
	return next, fieldErrors.AsError()
}

func validateIdentity(scope *operation.Scope, input contract.PatientInput, fieldErrors apperror.FieldErrors) {
	if text.IsBlank(input.Name) {
		fieldErrors.Add("name", contract.FieldErrorCodeRequired)
	}
	if text.IsBlank(input.Kana) {
		fieldErrors.Add("kana", contract.FieldErrorCodeRequired)
	}
	if !kanaPattern.MatchString(text.Normalize(input.Kana)) {
		fieldErrors.Add("kana", contract.FieldErrorCodeInvalidKana)
	}
	if input.BirthDate.After(calendar.GetDate(scope.Now).Time) {
		fieldErrors.Add("birthDate", contract.FieldErrorCodeFutureDate)
	}
}

func changesAdminFields(stored, next patientRow) bool {
	return next.PatientNo != stored.PatientNo ||
		!collection.IsSameSet(next.AssignedStaffIDs, stored.AssignedStaffIDs) ||
		!collection.IsSameSet(next.BillingFlags.Data, stored.BillingFlags.Data)
}

func trimOptional(value *string) string {
	return text.Trim(optional.GetOr(value, ""))
}

func parsePhoneField(path string, value *string, fieldErrors apperror.FieldErrors) string {
	input := trimOptional(value)
	if input == "" {
		return ""
	}
	phone, isValid := formatPhone(input)
	if !isValid {
		fieldErrors.Add(path, contract.FieldErrorCodeInvalidPhone)
	}
	return phone
}
