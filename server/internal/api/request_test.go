package api_test

import (
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	for _, test := range []struct {
		target, field string
		expected      contract.FieldErrorCode
	}{
		{"/patients/42", "id", "invalid_format"},
		{"/patients?q=%00", "q", "invalid_format"},
		{"/patients?q=%FF", "q", "invalid_format"},
		{"/patients?q=" + strings.Repeat("%F0%A0%AE%B7", 101), "q", "too_long"},
		{"/patients?assigned=maybe", "assigned", "invalid_format"},
		{"/patients?limit=0", "limit", "out_of_range"},
		{"/patients?limit=1e2", "limit", "invalid_format"},
		{"/patients?cursor=%21", "cursor", "invalid_value"},
		{"/visits?date=2027-02-30", "date", "invalid_format"},
		{"/visits?date=9999-12-31", "date", "out_of_range"},
		{"/records", "month", "required"},
		{"/records?month=2027-13", "month", "invalid_format"},
		{"/records?month=0000-01", "month", "out_of_range"},
	} {
		t.Run(test.field+" "+string(test.expected), func(t *testing.T) {
			apitest.RequireFieldError(t, admin.Get(t, test.target), test.field, test.expected)
		})
	}
}

func TestOverlongIdempotencyKeyIsNamed(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Post(t, "/templates", apitest.NewTemplateInput(), apitest.WithIdempotencyKey(strings.Repeat("k", 101)))

	apitest.RequireFieldError(t, response, "Idempotency-Key", contract.FieldErrorCodeTooLong)
}

func TestBodyMustBeUncompressedJSON(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	for name, value := range map[string]string{"Content-Type": "text/plain", "Content-Encoding": "gzip"} {
		response := admin.Post(t, "/templates", apitest.NewTemplateInput(), apitest.WithHeader(name, value))

		apitest.RequireError(t, response, http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType)
	}
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for path, contentLength := range map[string]int{"/records": 2<<20 + 1, "/records/" + uuid.NewString() + "/photos": 13<<20 + 1} {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
		require.NoError(t, err)
		_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\n\r\n", path, contentLength)
		require.NoError(t, err)

		actual, err := io.ReadAll(connection)

		require.NoError(t, errors.Join(err, connection.Close()))
		require.Regexp(t, `(?s)^HTTP/1.1 413 .*"payload_too_large"`, string(actual))
	}
}

func TestUnknownRouteGetsErrorBody(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	apitest.RequireError(t, admin.Get(t, "/unknown"), http.StatusNotFound, contract.ErrorCodeNotFound)
	apitest.RequireError(t, admin.Delete(t, "/patients"), http.StatusNotFound, contract.ErrorCodeNotFound)
}

func TestLogHoldsNoPatientDataOrSecret(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	require.NoError(t, station.Server.DB.Exec("ALTER TABLE patients ADD CHECK (false) NOT VALID").Error)

	station.Nurse.Get(t, "/patients?q=yamada")
	apitest.RequireStatus(t, station.Admin.Post(t, "/patients", apitest.NewPatientInput()), http.StatusInternalServerError)

	actual := station.Server.Log.String()
	require.Contains(t, actual, `"route":"/patients"`)
	for _, secret := range []string{"yamada", station.Patient.Name, station.Nurse.Token, station.Nurse.Profile.Email, apitest.Password} {
		require.NotContains(t, actual, secret)
	}
}

func FuzzTextInputNeverCausesServerError(f *testing.F) {
	for _, seed := range []string{"", "　", "\x00", "\xff", "%_\\'", "𠮷田", "０９０ー１２３４−５６７８", "2027-02-30", "1868-01-01", "2199-12-31T23:59:59-23:59", "2027-02", "bnVsbA"} {
		f.Add(seed)
	}
	server := apitest.StartServer(f)
	admin := server.RegisterAgency(f)
	patientID := admin.CreatePatient(f).ID

	f.Fuzz(func(t *testing.T, text string) {
		escaped := url.QueryEscape(text)
		visit := map[string]any{"patientId": patientID, "staffId": admin.Profile.ID, "start": text, "durationMin": 30, "visitType": "regular", "repeatWeeks": 2}
		for _, response := range []apitest.Response{
			admin.Get(t, "/patients?q="+escaped),
			admin.Get(t, "/patients?cursor="+base64.RawURLEncoding.EncodeToString([]byte(text))),
			admin.Get(t, "/audit-events?cursor="+escaped),
			admin.Get(t, "/visits?date="+escaped),
			admin.Get(t, "/records?month="+escaped),
			admin.Post(t, "/visits", visit),
			admin.Post(t, "/records", []byte(text)),
			admin.Post(t, "/patients", apitest.NewPatientInput(func(input *contract.PatientInput) { input.Name, input.PatientNo = text, &text })),
			admin.Post(t, "/patients", apitest.NewPatientInput(func(input *contract.PatientInput) { input.Kana, input.Phone = text, &text })),
			admin.Post(t, "/templates", contract.TemplateInput{Name: text, Items: []contract.TemplateItem{{Label: text, Text: text}}}),
			admin.Post(t, "/auth/sign-in", contract.SignInInput{Email: text, Password: text}),
		} {
			require.Less(t, response.StatusCode, http.StatusInternalServerError, "body: %s", response.Body)
		}
	})
}
