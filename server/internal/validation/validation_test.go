package validation_test

import (
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"yubisaki/server"
	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/validation"
)

const (
	visitID     = `"7d9f3c1e-5b2a-4c8d-9e6f-0a1b2c3d4e5f"`
	draftFields = `"visitId": ` + visitID + `, "status": "draft"`
)

func loadSchema(t testing.TB, name string) *openapi3.Schema {
	t.Helper()
	document, err := server.LoadOpenAPI()
	require.NoError(t, err)
	return document.Components.Schemas[name].Value
}

func decodeRecord(t *testing.T, body string) (contract.RecordInput, error) {
	t.Helper()
	var input contract.RecordInput
	err := validation.DecodeJSON(loadSchema(t, "RecordInput"), []byte(body), &input)
	return input, err
}

func getRefusal(t testing.TB, err error) *apperror.Error {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	return refusal
}

func TestDecodeJSONNamesInvalidField(t *testing.T) {
	for _, test := range []struct {
		schemaName, fields, path string
		expected                 contract.FieldErrorCode
	}{
		{"RecordInput", ``, "visitId", "required"},
		{"RecordInput", `"visitId": null`, "visitId", "required"},
		{"RecordInput", `"visitId": "42"`, "visitId", "invalid_format"},
		{"RecordInput", `"id": "00000000-0000-0000-0000-000000000000"`, "id", "invalid_format"},
		{"RecordInput", `"status": "locked"`, "status", "invalid_value"},
		{"RecordInput", `"vitals": {"spo2": 120}`, "vitals.spo2", "out_of_range"},
		{"RecordInput", `"vitals": {"tempC": 33.9}`, "vitals.tempC", "out_of_range"},
		{"RecordInput", `"vitals": {"pulse": 72.5}`, "vitals.pulse", "invalid_format"},
		{"RecordInput", `"vitals": []`, "vitals", "invalid_format"},
		{"RecordInput", `"version": 2147483648`, "version", "out_of_range"},
		{"RecordInput", `"body": {}`, "body", "invalid_format"},
		{"RecordInput", `"body": "a\u0000"`, "body", "invalid_format"},
		{"RecordInput", "\"body\": \"a\xff\"", "body", "invalid_format"},
		{"RecordInput", `"handoverNote": "` + strings.Repeat("𠮷", 1001) + `"`, "handoverNote", "too_long"},
		{"RecordInput", `"startedAt": "2027-02-10T10:00:00"`, "startedAt", "invalid_format"},
		{"RecordInput", `"startedAt": "9999-12-31T23:59:59Z"`, "startedAt", "out_of_range"},
		{"RecordInput", `"templateIds": [null]`, "templateIds.0", "required"},
		{"RecordInput", `"templateIds": [` + strings.Repeat("0,", 50) + `0]`, "templateIds", "too_many"},
		{"RecordInput", `"billingEntries": [{"code": "a", "quantity": 1}, {"code": ""}]`, "billingEntries.1.code", "required"},
		{"PatientInput", `"birthDate": "2027-02-30"`, "birthDate", "invalid_format"},
		{"PatientInput", `"birthDate": "0001-01-01"`, "birthDate", "out_of_range"},
		{"PatientInput", `"sex": "unknown"`, "sex", "invalid_value"},
		{"PatientInput", `"assignedStaffIds": [` + visitID + `,` + strings.ToUpper(visitID) + `]`, "assignedStaffIds", "duplicate"},
		{"VisitBatchUpdate", `"items": []`, "items", "required"},
		{"VisitBatchUpdate", `"items": [{"durationMin": 19}]`, "items.0.durationMin", "out_of_range"},
		{"VisitBatchUpdate", `"items": [{}]`, "items.0.id", "required"},
		{"SignUpInput", `"password": "short"`, "password", "too_short"},
	} {
		t.Run(test.path+" "+string(test.expected), func(t *testing.T) {
			err := validation.DecodeJSON(loadSchema(t, test.schemaName), []byte("{"+test.fields+"}"), new(any))

			require.Equal(t, test.expected, getRefusal(t, err).FieldErrors[test.path])
		})
	}
}

func TestDecodeJSONRefusesBodyThatIsNoObject(t *testing.T) {
	for _, body := range []string{``, `null`, `[]`, `{`, `{} {}`} {
		_, err := decodeRecord(t, body)

		require.Equal(t, contract.ErrorCodeBadRequest, getRefusal(t, err).Code, body)
	}
}

func TestDecodeJSONKeepsTextUnchanged(t *testing.T) {
	const expected = " Ⅱ度 ① 37.0℃ 𠮷 <&> \uFFFD"

	actual, err := decodeRecord(t, `{`+draftFields+`, "body": "`+expected+`"}`)

	require.NoError(t, err)
	require.Equal(t, expected, *actual.Body)
}

func TestDecodeJSONCountsCodePoints(t *testing.T) {
	_, err := decodeRecord(t, `{`+draftFields+`, "handoverNote": "`+strings.Repeat("𠮷", 1000)+`"}`)

	require.NoError(t, err)
}

func TestDecodeJSONIgnoresUnknownFieldsInAnyCase(t *testing.T) {
	actual, err := decodeRecord(t, `{`+draftFields+`, "amount": 1, "VITALS": {"spo2": 120}}`)

	require.NoError(t, err)
	require.Nil(t, actual.Vitals)
}

func TestDecodeJSONDoesNotMergeDuplicateFields(t *testing.T) {
	actual, err := decodeRecord(t, `{`+draftFields+`, "vitals": {"spo2": 120}, "vitals": {}}`)

	require.NoError(t, err)
	require.Equal(t, &contract.Vitals{}, actual.Vitals)
}

func FuzzDecodeJSONAcceptsOrRefuses(f *testing.F) {
	f.Add([]byte(`{` + draftFields + `, "startedAt": "2027-02-10T10:00:00.5+09:00", "vitals": {"pulse": 72}, "templateIds": [` + visitID + `]}`))
	f.Add([]byte(`{"name": "山田", "kana": "やまだ", "birthDate": "1942-04-02", "insuranceType": "medical", "specialInstructions": [{"start": "2027-02-01", "end": "2027-02-14"}]}`))
	f.Add([]byte(`{"items": [{"id": ` + visitID + `, "version": 1, "staffId": ` + visitID + `, "start": "2027-02-10T10:00:00Z", "durationMin": 30, "visitType": "rehab"}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		for schemaName, target := range map[string]any{
			"RecordInput":      &contract.RecordInput{},
			"PatientInput":     &contract.PatientInput{},
			"VisitBatchUpdate": &contract.VisitBatchUpdate{},
		} {
			if err := validation.DecodeJSON(loadSchema(t, schemaName), body, target); err != nil {
				require.ErrorAs(t, err, new(*apperror.Error))
			}
		}
	})
}
