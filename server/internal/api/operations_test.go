package api_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server"
	"yubisaki/server/internal/apitest"
)

// protectedOperation is an operation of openapi.yaml that needs a token.
type protectedOperation struct {
	*openapi3.Operation
	method string
	path   string
}

func listProtectedOperations(t *testing.T) []protectedOperation {
	t.Helper()
	document, err := server.LoadOpenAPI()
	require.NoError(t, err)
	var operations []protectedOperation
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			if definition.Security == nil {
				operations = append(operations, protectedOperation{Operation: definition, method: method, path: path})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

// needsAgency is false for the operations that are open to any signed-in account.
func (o protectedOperation) needsAgency() bool {
	return o.OperationID != "signOut" && o.OperationID != "acceptInvitation"
}

// countIDInputs returns the number of ids that the operation takes in its path, query and body.
func (o protectedOperation) countIDInputs() int {
	idCount := 0
	for _, parameter := range o.Parameters {
		idCount += countIDFields(parameter.Value.Schema.Value)
	}
	if o.RequestBody != nil {
		for _, content := range o.RequestBody.Value.Content {
			idCount += countIDFields(content.Schema.Value)
		}
	}
	return idCount
}

func countIDFields(schema *openapi3.Schema) int {
	if schema.Format == "uuid" {
		return 1
	}
	if schema.Items != nil {
		return countIDFields(schema.Items.Value)
	}
	idCount := 0
	for _, child := range slices.AppendSeq(slices.Clone(schema.AllOf), maps.Values(schema.Properties)) {
		idCount += countIDFields(child.Value)
	}
	return idCount
}

func (o protectedOperation) sendWithoutInput(t *testing.T, client *apitest.Client) apitest.Response {
	t.Helper()
	return client.Send(t, o.method, strings.ReplaceAll(o.path, "{id}", uuid.NewString()), nil)
}
