package api

import (
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
)

func (h *handler) ListAuditEvents(c fiber.Ctx, params contract.ListAuditEventsParams) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return audit.List(scope.DB, scope.Caller, params)
	})
}
