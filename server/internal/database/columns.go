package database

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
)

// UUIDArray is a uuid[] column or parameter. Unlike a plain slice, which GORM expands, it binds as
// one value: `id = ANY(?)`.
type UUIDArray []uuid.UUID

// GormDataType names the column type.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

// Scan implements sql.Scanner. The result is never nil, so it encodes as a JSON array.
func (a *UUIDArray) Scan(source any) error {
	text, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan uuid[]: unsupported source type %T", source)
	}
	*a = UUIDArray{}
	for element := range strings.FieldsFuncSeq(text, func(r rune) bool { return r == '{' || r == ',' || r == '}' }) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[]: %w", err)
		}
		*a = append(*a, id)
	}
	return nil
}

// JSON is a json or jsonb column or parameter. SQL NULL scans as the zero value.
type JSON[T any] struct {
	Data T
}

// NewJSON wraps data.
func NewJSON[T any](data T) JSON[T] {
	return JSON[T]{Data: data}
}

// GormDataType names the column type.
func (JSON[T]) GormDataType() string { return "jsonb" }

// Value implements driver.Valuer.
func (j JSON[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.Data)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (j *JSON[T]) Scan(source any) error {
	*j = JSON[T]{}
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, &j.Data)
	default:
		return fmt.Errorf("scan json: unsupported source type %T", source)
	}
}
