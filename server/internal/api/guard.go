package api

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/identity"
	"yubisaki/server/internal/validation"
)

const (
	// requestTimeout ends a request before the app's own timeout of 15 s does.
	requestTimeout     = 12 * time.Second
	fileRequestTimeout = 2 * time.Minute
)

var (
	// accountOperationIDs need a session, but no membership of an agency.
	accountOperationIDs = []string{"signOut", "acceptInvitation"}
	fileOperationIDs    = []string{"uploadPhoto", "exportBilling", "exportRecords"}
)

type localKey int

const (
	callerKey localKey = iota
	operationKey
)

// registerGuards puts a guard in front of every operation of document, so that a new operation is
// authenticated and validated without further code.
func (h *handler) registerGuards(router fiber.Router, document *openapi3.T) {
	toFiberPattern := strings.NewReplacer("{", ":", "}", "")
	for _, path := range document.Paths.InMatchingOrder() {
		for method, definition := range document.Paths.Value(path).Operations() {
			router.Add([]string{method}, toFiberPattern.Replace(path), h.newGuard(definition))
		}
	}
}

func (h *handler) newGuard(definition *openapi3.Operation) fiber.Handler {
	isPublic := definition.Security != nil && len(*definition.Security) == 0
	needsAgency := !slices.Contains(accountOperationIDs, definition.OperationID)
	timeout := requestTimeout
	if slices.Contains(fileOperationIDs, definition.OperationID) {
		timeout = fileRequestTimeout
	}

	return func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.Context(), timeout)
		defer cancel()
		c.SetContext(ctx)
		c.Locals(operationKey, definition)

		if !isPublic {
			if err := h.authenticateRequest(c, needsAgency); err != nil {
				return err
			}
		}
		// Fiber would inflate a compressed body beyond the limit on its size.
		if c.Get(fiber.HeaderContentEncoding) != "" {
			return apperror.New(contract.ErrorCodeUnsupportedMediaType, "Content-Encoding is not supported")
		}
		err := validation.CheckParameters(definition.Parameters, func(parameter *openapi3.Parameter) (string, bool) {
			return getParameter(c, parameter)
		})
		if err != nil {
			return err
		}
		return c.Next()
	}
}

func (h *handler) authenticateRequest(c fiber.Ctx, needsAgency bool) error {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	caller, err := h.Auth.Authenticate(c.Context(), token)
	if err != nil {
		return err
	}
	c.Locals(callerKey, caller)
	if needsAgency {
		return caller.RequireActiveStaff()
	}
	return nil
}

func getParameter(c fiber.Ctx, parameter *openapi3.Parameter) (value string, isPresent bool) {
	switch parameter.In {
	case openapi3.ParameterInPath:
		return c.Params(parameter.Name), true
	case openapi3.ParameterInHeader:
		return c.Get(parameter.Name), len(c.Request().Header.PeekAll(parameter.Name)) > 0
	default:
		return c.Query(parameter.Name), c.Request().URI().QueryArgs().Has(parameter.Name)
	}
}

// getCaller returns the identity that the guard established.
func getCaller(c fiber.Ctx) identity.Caller {
	return fiber.Locals[identity.Caller](c, callerKey)
}

func getBodySchema(c fiber.Ctx, mediaType string) *openapi3.Schema {
	return fiber.Locals[*openapi3.Operation](c, operationKey).RequestBody.Value.Content[mediaType].Schema.Value
}
