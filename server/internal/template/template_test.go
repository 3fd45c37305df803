package template_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func renameTemplate(t *testing.T, admin *apitest.Client, original contract.Template, name string) apitest.Response {
	t.Helper()
	return admin.Put(t, "/templates/"+original.ID.String(), contract.TemplateInput{Version: &original.Version, Name: name, Items: original.Items})
}

func TestNurseListsTemplatesInOrderOfCreation(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	expected := []contract.Template{station.Admin.CreateTemplate(t), station.Admin.CreateTemplate(t), station.Admin.CreateTemplate(t)}

	require.Equal(t, expected, station.Nurse.ListTemplates(t))
}

func TestUpdateTemplateClearsOmittedCategory(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	original := admin.CreateTemplate(t, func(input *contract.TemplateInput) { input.Category = new("観察") })

	updated := apitest.Decode[contract.Template](t, renameTemplate(t, admin, original, "創傷ケア"), http.StatusOK)

	require.Empty(t, updated.Category)
	require.Equal(t, []contract.Template{updated}, admin.ListTemplates(t))
}

func TestStaleTemplateUpdateReturnsCurrentTemplate(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	original := admin.CreateTemplate(t)
	expected := apitest.Decode[contract.Template](t, renameTemplate(t, admin, original, "創傷ケア"), http.StatusOK)

	response := renameTemplate(t, admin, original, "服薬")

	require.Equal(t, expected, apitest.Decode[struct{ CurrentResource contract.Template }](t, response, http.StatusConflict).CurrentResource)
}

func TestOneOfTwoConcurrentTemplateUpdatesSucceeds(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	original := admin.CreateTemplate(t)

	responses := apitest.SendConcurrently(2, func(int) apitest.Response { return renameTemplate(t, admin, original, "服薬") })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestUpdateTemplateRequiresVersion(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Put(t, "/templates/"+admin.CreateTemplate(t).ID.String(), apitest.NewTemplateInput())

	apitest.RequireFieldError(t, response, "version", contract.FieldErrorCodeRequired)
}

func TestCreateTemplateNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	input := contract.TemplateInput{Name: "　", Items: []contract.TemplateItem{{Label: " ", Choices: &[]string{"あり", "　", "あり"}}}}

	actual := apitest.Decode[contract.ErrorBody](t, admin.Post(t, "/templates", input), http.StatusUnprocessableEntity)

	expected := map[string]contract.FieldErrorCode{"name": "required", "items.0.label": "required", "items.0.choices.1": "required", "items.0.choices.2": "duplicate"}
	require.Equal(t, &expected, actual.FieldErrors)
}

func TestDeleteTemplateChangesNoRecord(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	templateID := station.Admin.CreateTemplate(t).ID
	expected := station.Nurse.SubmitRecord(t, station.Visit.ID, func(input *contract.RecordInput) { input.TemplateIds = &[]uuid.UUID{templateID} })

	apitest.RequireStatus(t, station.Admin.Delete(t, "/templates/"+templateID.String()), http.StatusNoContent)

	require.Empty(t, station.Admin.ListTemplates(t))
	require.Equal(t, expected, station.Nurse.GetRecord(t, expected.ID))
}
