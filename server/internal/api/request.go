package api

import (
	"crypto/sha256"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/validation"
)

// decodeBody returns the JSON body, checked against the operation's schema.
func decodeBody[Input any](c fiber.Ctx) (Input, error) {
	var input Input
	if !c.Is("json") {
		return input, apperror.New(contract.ErrorCodeUnsupportedMediaType, "Content-Type must be %s", fiber.MIMEApplicationJSON)
	}
	err := validation.DecodeJSON(getBodySchema(c, fiber.MIMEApplicationJSON), c.Request().Body(), &input)
	return input, err
}

// getIdempotencyKey binds the request's key, if any, to its method, its path and content.
func getIdempotencyKey(c fiber.Ctx, content []byte) operation.IdempotencyKey {
	hash := sha256.New()
	hash.Write([]byte(c.Method() + " " + c.Path() + "\n"))
	hash.Write(content)
	return operation.IdempotencyKey{Value: c.Get("Idempotency-Key"), RequestHash: hash.Sum(nil)}
}

// respondToRead runs read for the caller and sends its result as JSON.
func (h *handler) respondToRead(c fiber.Ctx, read operation.ReadFunc[any]) error {
	result, err := operation.Read(c.Context(), h.Runner, getCaller(c), read)
	if err != nil {
		return err
	}
	return c.JSON(result)
}

// respondToWrite runs write for the caller and sends its response, or the original one to a replay.
func (h *handler) respondToWrite(c fiber.Ctx, status int, write operation.WriteFunc) error {
	body, err := operation.Write(c.Context(), h.Runner, getCaller(c), getIdempotencyKey(c, c.Request().Body()), write)
	if err != nil {
		return err
	}
	return sendEncodedJSON(c, status, body)
}

func sendEncodedJSON(c fiber.Ctx, status int, body []byte) error {
	c.Status(status)
	if status == fiber.StatusNoContent {
		return nil
	}
	return c.Type("json").Send(body)
}
