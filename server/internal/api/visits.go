package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/visit"
)

func (h *handler) ListVisits(c fiber.Ctx, params contract.ListVisitsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return visit.List(scope, params)
	})
}

func (h *handler) GetVisit(c fiber.Ctx, id contract.ID) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return visit.Get(scope, id)
	})
}

func (h *handler) CreateVisits(c fiber.Ctx, _ contract.CreateVisitsParams) error {
	input, err := decodeBody[contract.VisitInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusCreated, func(tx *operation.Transaction) (any, error) {
		return visit.Create(tx, input)
	})
}

func (h *handler) UpdateVisit(c fiber.Ctx, id contract.ID, _ contract.UpdateVisitParams) error {
	input, err := decodeBody[contract.VisitUpdate](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return visit.Update(tx, id, input)
	})
}

func (h *handler) UpdateVisits(c fiber.Ctx, _ contract.UpdateVisitsParams) error {
	input, err := decodeBody[contract.VisitBatchUpdate](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return visit.UpdateBatch(tx, input)
	})
}
