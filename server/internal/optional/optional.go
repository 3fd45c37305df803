// Package optional reads the pointer fields that the contract generates for optional values.
package optional

import "github.com/google/uuid"

// GetOr returns the value, or fallback when it was omitted.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// GetOrNewID returns the id that the client chose, or a new one.
func GetOrNewID(id *uuid.UUID) uuid.UUID {
	return GetOr(id, uuid.New())
}
