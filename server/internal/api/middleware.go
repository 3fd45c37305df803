package api

import (
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
)

// logRequest logs the route's pattern and never the URL, whose query can hold a patient's name.
func (h *handler) logRequest(c fiber.Ctx) error {
	startedAt := time.Now() //nolint:forbidigo // A duration needs the monotonic clock.
	err := c.Next()
	if err != nil {
		err = h.respondWithError(c, err)
	}
	attributes := []slog.Attr{
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", c.Response().StatusCode()),
		slog.Int64("duration_us", time.Since(startedAt).Microseconds()),
	}
	if caller := getCaller(c); caller.IsStaff() {
		attributes = append(attributes, slog.String("staff_id", caller.StaffID.String()))
	}
	h.Logger.LogAttrs(c.Context(), slog.LevelInfo, "request", attributes...)
	return err
}

func (h *handler) logPanic(c fiber.Ctx, _ any) {
	h.Logger.Error("handler panicked", "route", c.Route().Path, "stack", string(debug.Stack()))
}

// setResponseHeaders keeps responses out of the disk cache of a phone's HTTP stack.
func setResponseHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}
