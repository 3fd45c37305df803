package apitest

import (
	"net/http"
	"testing"

	"yubisaki/server/internal/contract"
)

// NewTemplateInput returns a valid input with one item, after edits.
func NewTemplateInput(edits ...func(*contract.TemplateInput)) contract.TemplateInput {
	return applyEdits(contract.TemplateInput{
		Name:  "基本観察",
		Items: []contract.TemplateItem{{Label: "皮膚", Text: "皮膚の状態", Choices: &[]string{"異常なし", "発赤"}}},
	}, edits)
}

// CreateTemplate has this admin create a template.
func (c *Client) CreateTemplate(t testing.TB, edits ...func(*contract.TemplateInput)) contract.Template {
	t.Helper()
	return Decode[contract.Template](t, c.Post(t, "/templates", NewTemplateInput(edits...)), http.StatusCreated)
}

// ListTemplates returns the agency's templates.
func (c *Client) ListTemplates(t testing.TB) []contract.Template {
	t.Helper()
	return Decode[contract.TemplateList](t, c.Get(t, "/templates"), http.StatusOK).Items
}
