// Package validation checks request values against the schemas of openapi.yaml, so that each limit
// is declared once, and names every invalid field by its dotted path.
package validation

import (
	"encoding/json"
	"fmt"
	"maps"
	"strconv"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

// checker walks a decoded JSON value beside its schema and returns a copy that holds only the
// declared properties.
type checker struct {
	fieldErrors apperror.FieldErrors
	// hasInvalidUTF8 is set when decoding replaced invalid bytes with U+FFFD.
	hasInvalidUTF8 bool
}

// DecodeJSON checks body against schema and stores it in target.
func DecodeJSON(schema *openapi3.Schema, body []byte, target any) error {
	var object map[string]any
	if err := json.Unmarshal(body, &object); err != nil || object == nil {
		return apperror.New(contract.ErrorCodeBadRequest, "request body is not a JSON object")
	}
	return checker{fieldErrors: apperror.FieldErrors{}, hasInvalidUTF8: !utf8.Valid(body)}.decode(schema, object, target)
}

// DecodeForm checks the text parts of a multipart form against schema and stores them in target.
func DecodeForm(schema *openapi3.Schema, form map[string][]string, target any) error {
	object := map[string]any{}
	for name, values := range form {
		object[name] = values[0]
	}
	return checker{fieldErrors: apperror.FieldErrors{}}.decode(schema, object, target)
}

// CheckParameters checks each path, query and header parameter that getValue finds.
func CheckParameters(parameters openapi3.Parameters, getValue func(*openapi3.Parameter) (string, bool)) error {
	c := checker{fieldErrors: apperror.FieldErrors{}}
	for _, reference := range parameters {
		parameter := reference.Value
		if text, isPresent := getValue(parameter); isPresent {
			c.checkValue(parameter.Name, parameter.Schema.Value, parseParameter(parameter.Schema.Value, text))
		} else if parameter.Required {
			c.fieldErrors.Add(parameter.Name, contract.FieldErrorCodeRequired)
		}
	}
	return c.fieldErrors.AsError()
}

// parseParameter returns text as its schema's JSON type, or unchanged when it does not parse.
func parseParameter(schema *openapi3.Schema, text string) any {
	if number, err := strconv.Atoi(text); err == nil && schema.Type.Is(openapi3.TypeInteger) {
		return float64(number)
	}
	if flag, err := strconv.ParseBool(text); err == nil && schema.Type.Is(openapi3.TypeBoolean) {
		return flag
	}
	return text
}

// decode fills target from the checked copy and not from the request's bytes, because encoding/json
// matches names in any case and merges duplicates, which would let an unchecked value through.
func (c checker) decode(schema *openapi3.Schema, object map[string]any, target any) error {
	checked := c.checkObject("", schema, object)
	if err := c.fieldErrors.AsError(); err != nil {
		return err
	}
	encoded, err := json.Marshal(checked)
	if err != nil {
		return fmt.Errorf("encode checked request: %w", err)
	}
	if err := json.Unmarshal(encoded, target); err != nil {
		return fmt.Errorf("decode checked request type=%T: %w", target, err)
	}
	return nil
}

func (c checker) checkValue(path string, schema *openapi3.Schema, value any) any {
	// OpenAPI 3.0 makes a reference nullable by wrapping it in an allOf of one schema.
	if len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	switch typed := value.(type) {
	case nil:
		c.fieldErrors.Add(path, contract.FieldErrorCodeRequired)
		return nil
	case map[string]any:
		if schema.Type.Permits(openapi3.TypeObject) {
			return c.checkObject(path+".", schema, typed)
		}
	case []any:
		if schema.Type.Is(openapi3.TypeArray) {
			return c.checkArray(path, schema, typed)
		}
	}
	return c.checkScalar(path, schema, value)
}

// checkObject treats a null property as an omitted one.
func (c checker) checkObject(pathPrefix string, schema *openapi3.Schema, object map[string]any) map[string]any {
	checked := make(map[string]any, len(schema.Properties))
	for _, part := range schema.AllOf {
		maps.Copy(checked, c.checkObject(pathPrefix, part.Value, object))
	}
	for _, name := range schema.Required {
		property := schema.Properties[name].Value
		if object[name] == nil && !property.Nullable && property.Format != formatBinary {
			c.fieldErrors.Add(pathPrefix+name, contract.FieldErrorCodeRequired)
		}
	}
	for name, property := range schema.Properties {
		if object[name] != nil && property.Value.Format != formatBinary {
			checked[name] = c.checkValue(pathPrefix+name, property.Value, object[name])
		}
	}
	return checked
}

func (c checker) checkArray(path string, schema *openapi3.Schema, items []any) []any {
	if schema.MaxItems != nil && uint64(len(items)) > *schema.MaxItems {
		c.fieldErrors.Add(path, contract.FieldErrorCodeTooMany)
		return nil
	}
	if uint64(len(items)) < schema.MinItems {
		c.fieldErrors.Add(path, contract.FieldErrorCodeRequired)
	}
	checked := make([]any, len(items))
	for index, item := range items {
		checked[index] = c.checkValue(path+"."+strconv.Itoa(index), schema.Items.Value, item)
	}
	if schema.UniqueItems && hasDuplicates(checked) {
		c.fieldErrors.Add(path, contract.FieldErrorCodeDuplicate)
	}
	return checked
}

func hasDuplicates(items []any) bool {
	distinct := make(map[string]struct{}, len(items))
	for _, item := range items {
		distinct[fmt.Sprint(item)] = struct{}{}
	}
	return len(distinct) < len(items)
}
