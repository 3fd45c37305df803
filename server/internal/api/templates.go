package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/template"
)

func (h *handler) ListTemplates(c fiber.Ctx) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return template.List(scope)
	})
}

func (h *handler) CreateTemplate(c fiber.Ctx, _ contract.CreateTemplateParams) error {
	input, err := decodeBody[contract.TemplateInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusCreated, func(tx *operation.Transaction) (any, error) {
		return template.Create(tx, input)
	})
}

func (h *handler) UpdateTemplate(c fiber.Ctx, id contract.ID, _ contract.UpdateTemplateParams) error {
	input, err := decodeBody[contract.TemplateInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return template.Update(tx, id, input)
	})
}

func (h *handler) DeleteTemplate(c fiber.Ctx, id contract.ID, _ contract.DeleteTemplateParams) error {
	return h.respondToWrite(c, fiber.StatusNoContent, func(tx *operation.Transaction) (any, error) {
		return nil, template.Delete(tx, id)
	})
}
