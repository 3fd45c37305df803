// Package apperror defines the errors that a client receives. Any other error is an internal one.
package apperror

import (
	"fmt"

	"github.com/google/uuid"

	"yubisaki/server/internal/contract"
)

// Error is a refusal with a code from the contract. Message never holds patient text.
type Error struct {
	Code            contract.ErrorCode
	Message         string
	FieldErrors     FieldErrors
	CurrentResource any
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an error with the given code and a formatted message.
func New(code contract.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NotFound reports an id that does not exist in the caller's agency.
func NotFound(resourceType string, id uuid.UUID) error {
	return New(contract.ErrorCodeNotFound, "%s id=%s does not exist", resourceType, id)
}

// Forbidden reports an action that the caller's role or authorship does not permit.
func Forbidden(format string, arguments ...any) error {
	return New(contract.ErrorCodeForbidden, format, arguments...)
}

// StaleVersion reports a write that was based on an older version than currentResource.
func StaleVersion(currentResource any) error {
	return &Error{
		Code:            contract.ErrorCodeStaleVersion,
		Message:         "version differs from the stored version",
		CurrentResource: currentResource,
	}
}

// InvalidField reports one invalid field by its dotted path.
func InvalidField(path string, code contract.FieldErrorCode) error {
	return FieldErrors{path: code}.AsError()
}

// FieldErrors collects error codes by dotted path, such as "vitals.spo2".
type FieldErrors map[string]contract.FieldErrorCode

// Add records code unless path already has an error.
func (f FieldErrors) Add(path string, code contract.FieldErrorCode) {
	if _, exists := f[path]; !exists {
		f[path] = code
	}
}

// AsError returns a validation error, or nil when no field is invalid.
func (f FieldErrors) AsError() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Code: contract.ErrorCodeValidationFailed, Message: "request has invalid fields", FieldErrors: f}
}
