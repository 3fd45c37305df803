package api

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/database"
)

const (
	postgresPingTimeout = 3 * time.Second
	redisPingTimeout    = 250 * time.Millisecond
)

func (h *handler) GetHealth(c fiber.Ctx) error {
	postgresCtx, cancelPostgres := context.WithTimeout(c.Context(), postgresPingTimeout)
	defer cancelPostgres()
	if err := database.Ping(h.Runner.DB.WithContext(postgresCtx)); err != nil {
		return errors.Join(apperror.New(contract.ErrorCodeUnavailable, "PostgreSQL is unreachable"), err)
	}

	redisCtx, cancelRedis := context.WithTimeout(c.Context(), redisPingTimeout)
	defer cancelRedis()
	health := contract.Health{Status: contract.HealthStatusOk}
	if h.Redis.Ping(redisCtx).Err() != nil {
		health.Status = contract.HealthStatusDegraded
	}
	return c.JSON(health)
}
