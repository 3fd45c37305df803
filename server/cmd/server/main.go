// Command server migrates the database and serves the Yubisaki API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/redis/go-redis/v9"

	"yubisaki/server/internal/app"
	"yubisaki/server/internal/clock"
	"yubisaki/server/internal/config"
)

// defaultMemoryLimit makes the collector free decoded photos before the process reaches 512 MiB.
const defaultMemoryLimit = 384 << 20

func main() {
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: &logLevel}))
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	redis.SetLogger(redisLogger{logger})
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS=%s: %w", settings.ListenAddress, err)
	}
	return app.Run(ctx, listener, settings, clock.System{}, logger)
}

// redisLogger sends the Redis client's process-wide log to slog.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}
