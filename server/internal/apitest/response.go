package apitest

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"yubisaki/server"
	"yubisaki/server/internal/contract"
)

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

func requireConformance(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute {
		RequireError(t, response, http.StatusNotFound, contract.ErrorCodeNotFound)
		return
	}
	require.NoError(t, err)

	contentType := response.Header.Get("Content-Type")
	isFile := response.StatusCode == http.StatusOK && !strings.HasPrefix(contentType, "application/json")
	if isFile {
		require.NotNil(t, route.Operation.Responses.Status(http.StatusOK).Value.Content.Get(contentType), "undeclared Content-Type %s", contentType)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)), "%s %s", request.Method, request.URL.Path)
}

// RequireStatus fails the test, showing the body, unless response has expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "body: %.500s", response.Body)
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error response with expectedStatus and expectedCode.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode contract.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedCode, Decode[contract.ErrorBody](t, response, expectedStatus).Code)
}

// RequireFieldError requires a 422 response that has expectedCode at the dotted path.
func RequireFieldError(t testing.TB, response Response, path string, expectedCode contract.FieldErrorCode) {
	t.Helper()
	actual := Decode[contract.ErrorBody](t, response, http.StatusUnprocessableEntity)
	require.NotNil(t, actual.FieldErrors, "body: %s", response.Body)
	require.Equal(t, expectedCode, (*actual.FieldErrors)[path], "body: %s", response.Body)
}

// SendConcurrently calls send from requestCount goroutines at once and returns the responses.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses by status code.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.StatusCode]++
	}
	return counts
}
