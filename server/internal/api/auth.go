package api

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/auth"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
)

func (h *handler) SignUp(c fiber.Ctx) error {
	return respondToAnonymous(c, h.Auth.SignUp)
}

func (h *handler) SignIn(c fiber.Ctx) error {
	return respondToAnonymous(c, h.Auth.SignIn)
}

func (h *handler) VerifyCode(c fiber.Ctx) error {
	return respondToAnonymous(c, h.Auth.Verify)
}

func (h *handler) RequestPasswordReset(c fiber.Ctx) error {
	return respondToAnonymous(c, h.Auth.RequestPasswordReset)
}

func (h *handler) ConfirmPasswordReset(c fiber.Ctx) error {
	input, err := decodeBody[contract.PasswordResetConfirmation](c)
	if err != nil {
		return err
	}
	if err := h.Auth.ConfirmPasswordReset(c.Context(), input); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handler) SignOut(c fiber.Ctx) error {
	if err := h.Auth.SignOut(c.Context(), getCaller(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h *handler) ListSessions(c fiber.Ctx) error {
	return h.respondToRead(c, func(scope *operation.Scope) (any, error) {
		return auth.ListSessions(scope)
	})
}

func (h *handler) RevokeSession(c fiber.Ctx, id contract.ID, _ contract.RevokeSessionParams) error {
	return h.respondToWrite(c, fiber.StatusNoContent, func(tx *operation.Transaction) (any, error) {
		return nil, auth.RevokeSession(tx, id)
	})
}

// respondToAnonymous passes the decoded body to serve and sends its result as JSON.
func respondToAnonymous[Input, Result any](c fiber.Ctx, serve func(context.Context, Input) (Result, error)) error {
	input, err := decodeBody[Input](c)
	if err != nil {
		return err
	}
	result, err := serve(c.Context(), input)
	if err != nil {
		return err
	}
	return c.JSON(result)
}
