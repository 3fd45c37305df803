package validation

import (
	"errors"
	"math"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"yubisaki/server/internal/calendar"
	"yubisaki/server/internal/contract"
)

// formatBinary marks a multipart file, which its handler reads and checks.
const formatBinary = "binary"

var codesByKeyword = map[string]contract.FieldErrorCode{
	"minLength": contract.FieldErrorCodeTooShort,
	"maxLength": contract.FieldErrorCodeTooLong,
	"minimum":   contract.FieldErrorCodeOutOfRange,
	"maximum":   contract.FieldErrorCodeOutOfRange,
	"enum":      contract.FieldErrorCodeInvalidValue,
}

func (c checker) checkScalar(path string, schema *openapi3.Schema, value any) any {
	if err := schema.VisitJSON(value); err != nil {
		c.fieldErrors.Add(path, getFieldErrorCode(value, err))
		return nil
	}
	switch typed := value.(type) {
	case string:
		return c.checkString(path, schema.Format, typed)
	case float64:
		// PostgreSQL's integer bounds a field that declares no maximum.
		if math.Abs(typed) > math.MaxInt32 {
			c.fieldErrors.Add(path, contract.FieldErrorCodeOutOfRange)
		}
	}
	return value
}

func getFieldErrorCode(value any, err error) contract.FieldErrorCode {
	if value == "" {
		return contract.FieldErrorCodeRequired
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if code, isMapped := codesByKeyword[schemaError.SchemaField]; isMapped {
			return code
		}
	}
	return contract.FieldErrorCodeInvalidFormat
}

// checkString refuses what PostgreSQL cannot store, and returns ids and instants in canonical form.
func (c checker) checkString(path, format, text string) string {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) || (c.hasInvalidUTF8 && strings.ContainsRune(text, utf8.RuneError)) {
		c.fieldErrors.Add(path, contract.FieldErrorCodeInvalidFormat)
	}
	switch format {
	case "uuid":
		id, err := uuid.Parse(text)
		// GORM takes a zero primary key for an absent one and drops its condition.
		if err != nil || id == uuid.Nil {
			c.fieldErrors.Add(path, contract.FieldErrorCodeInvalidFormat)
		}
		return id.String()
	case "date":
		return c.parseTime(path, time.DateOnly, text).Format(time.DateOnly)
	case "date-time":
		return c.parseTime(path, time.RFC3339, text).UTC().Truncate(time.Microsecond).Format(time.RFC3339Nano)
	default:
		return text
	}
}

func (c checker) parseTime(path, layout, text string) time.Time {
	parsed, err := time.Parse(layout, text)
	if err != nil {
		c.fieldErrors.Add(path, contract.FieldErrorCodeInvalidFormat)
	} else if !calendar.IsSupportedYear(parsed.Year()) {
		c.fieldErrors.Add(path, contract.FieldErrorCodeOutOfRange)
	}
	return parsed
}
