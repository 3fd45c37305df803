package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

// sample is a valid request. $patient stands for the id of an existing patient, and $+patient for
// an id that the request gives to a new one; the other resource types work alike.
type sample struct {
	query string
	body  string
}

const (
	visitFields    = `"patientId": "$patient", "staffId": "$staff", "start": "2027-02-11T10:00:00+09:00", "durationMin": 30, "visitType": "regular"`
	patientFields  = `"name": "田中 一", "kana": "たなか はじめ", "birthDate": "1940-01-01", "insuranceType": "medical", "assignedStaffIds": ["$staff"]`
	recordFields   = `"visitId": "$visit", "status": "submitted", "body": "著変なし", "templateIds": ["$template"], "billingEntries": [{"code": "` + apitest.BasicFeeCode + `", "quantity": 1}]`
	templateFields = `"name": "服薬", "items": [{"label": "内服", "text": "内服を確認した。"}]`
)

// samplesByOperationID omits the operations that take nothing but the id in their path.
var samplesByOperationID = map[string]sample{
	"updateAgency":      {body: `{"name": "ひまわり", "billingFlags": []}`},
	"inviteStaff":       {body: `{"id": "$+staff", "email": "{unique}@example.jp", "displayName": "伊藤 葵", "role": "nurse"}`},
	"updateStaff":       {body: `{"displayName": "伊藤 葵", "role": "nurse", "profession": "nurse", "active": false}`},
	"createPatient":     {body: `{"id": "$+patient", ` + patientFields + `}`},
	"updatePatient":     {body: `{"id": "$patient", "version": 1, ` + patientFields + `}`},
	"getBillingHistory": {query: "month=2027-02"},
	"listVisits":        {query: "from=2027-02-01&to=2027-02-28&staff=$staff&patient=$patient&series=$series"},
	"createVisits":      {body: `{"id": "$+visit", ` + visitFields + `}`},
	"updateVisit":       {body: `{"version": 1, ` + visitFields + `}`},
	"updateVisits":      {body: `{"items": [{"id": "$visit", "version": 1, ` + visitFields + `}]}`},
	"createTemplate":    {body: `{"id": "$+template", ` + templateFields + `}`},
	"updateTemplate":    {body: `{"id": "$template", "version": 1, ` + templateFields + `}`},
	"listMonthRecords":  {query: "month=2027-02"},
	"createRecord":      {body: `{"id": "$+record", ` + recordFields + `}`},
	"updateRecord":      {body: `{"id": "$record", "version": 1, ` + recordFields + `}`},
	"voidRecord":        {body: `{"reason": "誤入力"}`},
	"uploadPhoto":       {body: `{"id": "$+photo"}`},
	"updatePhoto":       {body: `{"caption": "右踵"}`},
	"confirmBilling":    {body: `{"records": [{"id": "$record", "version": 1}]}`},
	"exportBilling":     {query: "month=2027-02"},
	"exportRecords":     {query: "patient=$patient&from=2027-02-01&to=2027-02-28"},
	"listAuditEvents":   {query: "patient=$patient&staff=$staff"},
}

var placeholderPattern = regexp.MustCompile(`\$\+?[a-z]+`)

// getSampleText returns the operation's sample as its URL and its body, on two lines.
func (o protectedOperation) getSampleText() string {
	resourceType := strings.TrimSuffix(strings.Split(o.path, "/")[1], "s")
	request := samplesByOperationID[o.OperationID]
	return strings.ReplaceAll(o.path, "{id}", "$"+resourceType) + "?" + request.query + "\n" + request.body
}

// sendSample sends the operation's sample, with the id that getID returns for each placeholder.
func (o protectedOperation) sendSample(t *testing.T, client *apitest.Client, getID func(index int, placeholder string) uuid.UUID) apitest.Response {
	t.Helper()
	var ids []uuid.UUID
	text := placeholderPattern.ReplaceAllStringFunc(o.getSampleText(), func(placeholder string) string {
		ids = append(ids, getID(len(ids), placeholder))
		return ids[len(ids)-1].String()
	})
	if o.OperationID == "uploadPhoto" {
		return client.UploadPhoto(t, ids[0], apitest.NewJPEG(t, 8, 8), map[string]string{"id": ids[1].String()})
	}
	target, body, _ := strings.Cut(strings.ReplaceAll(text, "{unique}", uuid.NewString()), "\n")
	return client.Send(t, o.method, target, []byte(body))
}

// fixtures creates at most one resource of each type in admin's agency, on demand.
type fixtures struct {
	t     *testing.T
	admin *apitest.Client
	ids   map[string]uuid.UUID
}

func newFixtures(t *testing.T, admin *apitest.Client) fixtures {
	t.Helper()
	return fixtures{t: t, admin: admin, ids: map[string]uuid.UUID{}}
}

func (f fixtures) resolvePlaceholder(_ int, placeholder string) uuid.UUID {
	if strings.HasPrefix(placeholder, "$+") {
		return uuid.New()
	}
	return f.getID(placeholder[1:])
}

func (f fixtures) getID(resourceType string) uuid.UUID {
	if _, exists := f.ids[resourceType]; !exists {
		f.ids[resourceType] = f.createResource(resourceType)
	}
	return f.ids[resourceType]
}

func (f fixtures) createResource(resourceType string) uuid.UUID {
	t, admin := f.t, f.admin
	switch resourceType {
	case "staff":
		input := contract.StaffInvitationInput{Email: apitest.NewEmail(), DisplayName: "鈴木 花子", Role: contract.RoleNurse}
		return apitest.Decode[contract.Staff](t, admin.Post(t, "/staff", input), http.StatusCreated).ID
	case "session":
		sessions := apitest.Decode[contract.SessionList](t, admin.Server.SignIn(t, admin.Profile.Email).Get(t, "/sessions"), http.StatusOK)
		return sessions.Items[0].ID
	case "patient":
		return admin.CreatePatient(t).ID
	case "visit":
		return admin.CreateVisit(t, f.getID("patient")).ID
	case "series":
		return *admin.CreateVisit(t, f.getID("patient"), func(input *contract.VisitInput) { input.RepeatWeeks = new(2) }).SeriesID
	case "record":
		return admin.SubmitRecord(t, f.getID("visit")).ID
	case "photo":
		return admin.AttachPhoto(t, f.getID("record")).ID
	default:
		require.Equal(t, "template", resourceType)
		return admin.CreateTemplate(t).ID
	}
}
