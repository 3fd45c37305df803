package api

import (
	"errors"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
)

var statusesByCode = map[contract.ErrorCode]int{
	contract.ErrorCodeBadRequest:           fiber.StatusBadRequest,
	contract.ErrorCodeUnauthenticated:      fiber.StatusUnauthorized,
	contract.ErrorCodeInvalidCredentials:   fiber.StatusUnauthorized,
	contract.ErrorCodeDeactivated:          fiber.StatusUnauthorized,
	contract.ErrorCodeUnknownAccount:       fiber.StatusForbidden,
	contract.ErrorCodeForbidden:            fiber.StatusForbidden,
	contract.ErrorCodeNotFound:             fiber.StatusNotFound,
	contract.ErrorCodeStaleVersion:         fiber.StatusConflict,
	contract.ErrorCodePayloadTooLarge:      fiber.StatusRequestEntityTooLarge,
	contract.ErrorCodeUnsupportedMediaType: fiber.StatusUnsupportedMediaType,
	contract.ErrorCodeValidationFailed:     fiber.StatusUnprocessableEntity,
	contract.ErrorCodeIdempotencyKeyReused: fiber.StatusUnprocessableEntity,
	contract.ErrorCodeRateLimited:          fiber.StatusTooManyRequests,
	contract.ErrorCodeInternalError:        fiber.StatusInternalServerError,
	contract.ErrorCodeUnavailable:          fiber.StatusServiceUnavailable,
}

// codesByFiberStatus translates the refusals of Fiber itself; any other one is a bad request.
var codesByFiberStatus = map[int]contract.ErrorCode{
	fiber.StatusNotFound:              contract.ErrorCodeNotFound,
	fiber.StatusMethodNotAllowed:      contract.ErrorCodeNotFound,
	fiber.StatusRequestEntityTooLarge: contract.ErrorCodePayloadTooLarge,
	// The app retries a 503, and a body that stalled on a weak signal deserves a retry.
	fiber.StatusRequestTimeout: contract.ErrorCodeUnavailable,
	fiber.StatusBadGateway:     contract.ErrorCodeUnavailable,
}

// respondWithError is the only place where an error becomes an HTTP response.
func (h *handler) respondWithError(c fiber.Ctx, err error) error {
	refusal := classifyError(err)
	status := statusesByCode[refusal.Code]
	if status >= fiber.StatusInternalServerError {
		h.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
	}
	body := contract.ErrorBody{Code: refusal.Code, Message: refusal.Message, CurrentResource: refusal.CurrentResource}
	if len(refusal.FieldErrors) > 0 {
		body.FieldErrors = new(map[string]contract.FieldErrorCode(refusal.FieldErrors))
	}
	return c.Status(status).JSON(body)
}

func classifyError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		code, isMapped := codesByFiberStatus[fiberError.Code]
		if !isMapped {
			code = contract.ErrorCodeBadRequest
		}
		return &apperror.Error{Code: code, Message: http.StatusText(fiberError.Code)}
	}
	if database.IsTransient(err) {
		return &apperror.Error{Code: contract.ErrorCodeUnavailable, Message: "database is unavailable; retry the request"}
	}
	return &apperror.Error{Code: contract.ErrorCodeInternalError, Message: "internal error"}
}
