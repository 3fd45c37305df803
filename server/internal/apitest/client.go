package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/contract"
)

// Client sends requests with one session's token.
type Client struct {
	Server *Server
	Token  string
	// Profile is zero for an account that belongs to no agency.
	Profile contract.Profile
}

// RequestOption changes a request before it is sent.
type RequestOption func(*http.Request)

// WithHeader sets a request header.
func WithHeader(name, value string) RequestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

// WithIdempotencyKey sets the Idempotency-Key header.
func WithIdempotencyKey(key string) RequestOption {
	return WithHeader("Idempotency-Key", key)
}

// NewClient returns a client that sends token, or no token when it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Server: s, Token: token}
}

// Get sends a GET request. path may include a query.
func (c *Client) Get(t testing.TB, path string, options ...RequestOption) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil, options...)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any, options ...RequestOption) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body, options...)
}

// Put sends a PUT request.
func (c *Client) Put(t testing.TB, path string, body any, options ...RequestOption) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body, options...)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string, options ...RequestOption) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil, options...)
}

// Send sends body as JSON, or unchanged when it is a []byte, and fails the test when the response
// departs from openapi.yaml.
func (c *Client) Send(t testing.TB, method, path string, body any, options ...RequestOption) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for _, option := range options {
		option(request)
	}

	received, err := c.Server.httpClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())

	response := Response{StatusCode: received.StatusCode, Header: received.Header, Body: responseBody}
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"), "%s %s: %s", method, path, response.Body)
	requireConformance(t, request, response)
	return response
}

func encodeBody(t testing.TB, body any) []byte {
	t.Helper()
	if raw, isRaw := body.([]byte); isRaw || body == nil {
		return raw
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}
