package template

import (
	"fmt"
	"slices"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/optional"
	"yubisaki/server/internal/text"
)

// applyInput copies the editable fields from input and reports the invalid ones.
func (t *template) applyInput(input contract.TemplateInput) error {
	fieldErrors := apperror.FieldErrors{}
	t.Name = text.Trim(input.Name)
	if t.Name == "" {
		fieldErrors.Add("name", contract.FieldErrorCodeRequired)
	}
	t.Category = text.Trim(optional.GetOr(input.Category, ""))

	for index, item := range input.Items {
		checkItem(fieldErrors, fmt.Sprintf("items.%d", index), item)
	}
	t.Items = database.NewJSON(input.Items)
	return fieldErrors.AsError()
}

func checkItem(fieldErrors apperror.FieldErrors, path string, item contract.TemplateItem) {
	if text.IsBlank(item.Label) {
		fieldErrors.Add(path+".label", contract.FieldErrorCodeRequired)
	}
	choices := optional.GetOr(item.Choices, nil)
	for index, choice := range choices {
		choicePath := fmt.Sprintf("%s.choices.%d", path, index)
		if text.IsBlank(choice) {
			fieldErrors.Add(choicePath, contract.FieldErrorCodeRequired)
		}
		if slices.Index(choices, choice) < index {
			fieldErrors.Add(choicePath, contract.FieldErrorCodeDuplicate)
		}
	}
}
