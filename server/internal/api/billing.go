package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/billing"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
)

func (h *handler) ListBillingCodes(c fiber.Ctx, params contract.ListBillingCodesParams) error {
	return c.JSON(billing.ListCodes(getCaller(c), params.Revision))
}

func (h *handler) GetBillingHistory(c fiber.Ctx, id contract.ID, params contract.GetBillingHistoryParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return billing.GetHistory(scope, id, params.Month)
	})
}

func (h *handler) ListMonthRecords(c fiber.Ctx, params contract.ListMonthRecordsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return billing.ListMonth(scope, params)
	})
}

func (h *handler) ConfirmBilling(c fiber.Ctx, _ contract.ConfirmBillingParams) error {
	input, err := decodeBody[contract.ConfirmationInput](c)
	if err != nil {
		return err
	}
	return h.respondToWrite(c, fiber.StatusOK, func(tx *operation.Transaction) (any, error) {
		return billing.Confirm(tx, input)
	})
}

func (h *handler) ListUnconfirmedCounts(c fiber.Ctx) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return billing.CountUnconfirmed(scope)
	})
}
