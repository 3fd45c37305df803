// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/optional"
)

const defaultLimit = 100

// Page is a request for the rows that follow a sort key. Key is a struct with exported fields.
type Page[Key any] struct {
	// After is nil on the first page.
	After *Key
	limit int
}

// Parse reads the limit and cursor parameters.
func Parse[Key any](limit *int, cursor *string) (Page[Key], error) {
	page := Page[Key]{limit: optional.GetOr(limit, defaultLimit)}
	if optional.GetOr(cursor, "") == "" {
		return page, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL cannot compare text that holds a NUL character.
	if err != nil || bytes.Contains(encoded, []byte(`\u0000`)) || json.Unmarshal(encoded, &page.After) != nil {
		return page, apperror.InvalidField("cursor", contract.FieldErrorCodeInvalidValue)
	}
	return page, nil
}

// QueryLimit is the number of rows to select: one more than the page, to detect a next page.
func (p Page[Key]) QueryLimit() int {
	return p.limit + 1
}

// Trim cuts rows, selected with QueryLimit, to the page and returns the next page's cursor, if any.
func Trim[Key, Row any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string, error) {
	if len(rows) <= page.limit {
		return rows, nil, nil
	}
	encoded, err := json.Marshal(getKey(rows[page.limit-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows[:page.limit], new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}
