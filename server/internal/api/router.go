// Package api serves openapi.yaml with Fiber. A handler decodes its input, calls one feature
// function and responds; rules and queries belong to the features.
package api

import (
	"log/slog"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/goccy/go-json"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/redis/go-redis/v9"
	"github.com/valyala/fasthttp"

	"yubisaki/server/internal/auth"
	"yubisaki/server/internal/events"
	"yubisaki/server/internal/imaging"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/staff"
	"yubisaki/server/internal/storage"
)

const (
	maxJSONBodyBytes = 2 << 20
	// maxUploadBodyBytes leaves room for the form around the largest photo.
	maxUploadBodyBytes = 13 << 20
	// maxHeaderBytes holds the longest query, percent-encoded, beside a token and a proxy's headers.
	maxHeaderBytes  = 8 << 10
	transferTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
)

// Dependencies is what the handlers call.
type Dependencies struct {
	Runner      *operation.Runner
	Auth        *auth.Service
	Invitations *staff.Invitations
	Files       *storage.Directory
	Images      *imaging.Converter
	Hub         *events.Hub
	Redis       *redis.Client
	Logger      *slog.Logger
	// Stopping closes when the server shuts down, which ends the event streams.
	Stopping <-chan struct{}
}

// handler implements the generated ServerInterface, in one file per resource.
type handler struct {
	Dependencies
}

// NewRouter returns the application that serves document.
func NewRouter(document *openapi3.T, dependencies Dependencies) *fiber.App {
	h := &handler{Dependencies: dependencies}
	router := fiber.New(fiber.Config{
		Immutable:               true,
		CaseSensitive:           true,
		StrictRouting:           true,
		DisableHeadAutoRegister: true,
		BodyLimit:               maxJSONBodyBytes,
		ReadBufferSize:          maxHeaderBytes,
		ReadTimeout:             transferTimeout,
		WriteTimeout:            transferTimeout,
		IdleTimeout:             idleTimeout,
		JSONEncoder:             json.Marshal,
		ErrorHandler:            h.respondWithError,
	})
	router.Server().HeaderReceived = getRequestLimits

	router.Use(h.logRequest, recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: h.logPanic}), setResponseHeaders)
	h.registerGuards(router, document)
	RegisterHandlers(router, h)
	return router
}

// getRequestLimits raises the body limit for photo uploads only.
func getRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if header.IsPost() && strings.HasSuffix(string(header.RequestURI()), "/photos") {
		return fasthttp.RequestConfig{MaxRequestBodySize: maxUploadBodyBytes}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: maxJSONBodyBytes}
}
