// Package app wires the server together and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"yubisaki/server"
	"yubisaki/server/internal/api"
	"yubisaki/server/internal/audit"
	"yubisaki/server/internal/auth"
	"yubisaki/server/internal/clock"
	"yubisaki/server/internal/config"
	"yubisaki/server/internal/events"
	"yubisaki/server/internal/imaging"
	"yubisaki/server/internal/jobs"
	"yubisaki/server/internal/onetimecode"
	"yubisaki/server/internal/operation"
	"yubisaki/server/internal/staff"
)

const (
	shutdownTimeout     = 15 * time.Second
	maintenanceInterval = 5 * time.Minute
)

// Run migrates the database and serves on listener. When ctx is cancelled, it finishes the requests
// in flight, then stops the background work that they depend on, and returns.
func Run(ctx context.Context, listener net.Listener, settings config.Config, clock clock.Clock, logger *slog.Logger) (err error) {
	document, err := server.LoadOpenAPI()
	if err != nil {
		return err
	}
	resources := &resources{}
	defer func() { err = errors.Join(err, resources.close()) }()
	if err := resources.open(ctx, settings); err != nil {
		return err
	}
	dependencies, err := buildDependencies(resources, settings, clock, logger)
	if err != nil {
		return err
	}
	dependencies.Stopping = ctx.Done()
	stopBackgroundWork, err := startBackgroundWork(context.WithoutCancel(ctx), dependencies)
	if err != nil {
		return err
	}
	defer stopBackgroundWork()

	return serveUntilCancelled(ctx, api.NewRouter(document, dependencies), listener, logger)
}

func buildDependencies(resources *resources, settings config.Config, clock clock.Clock, logger *slog.Logger) (api.Dependencies, error) {
	passwords, err := auth.NewPasswordHasher(settings.BcryptCost)
	if err != nil {
		return api.Dependencies{}, err
	}
	secret := []byte(settings.JWTSecret)
	queue := jobs.NewQueue(resources.redis, resources.namespace, logger)
	publisher := events.NewPublisher(resources.redis, resources.namespace, logger)
	runner := &operation.Runner{DB: resources.db, Clock: clock, Recorder: audit.NewRecorder(resources.db), Publisher: publisher}

	return api.Dependencies{
		Runner: runner,
		Auth: &auth.Service{
			DB:                resources.db,
			Clock:             clock,
			Queue:             queue,
			Sender:            resources.sender,
			Codes:             onetimecode.NewVerificationGenerator(secret),
			Passwords:         passwords,
			Tokens:            auth.NewTokenSigner(secret, clock),
			Publisher:         publisher,
			AgencyAdminEmails: settings.AgencyAdminEmails,
		},
		Invitations: &staff.Invitations{
			Runner: runner,
			Codes:  onetimecode.NewInvitationGenerator(secret),
			Queue:  queue,
			Sender: resources.sender,
		},
		Files:  resources.files,
		Images: imaging.NewConverter(),
		Hub:    events.NewHub(resources.redis, resources.namespace, logger),
		Redis:  resources.redis,
		Logger: logger,
	}, nil
}

func startBackgroundWork(ctx context.Context, dependencies api.Dependencies) (stop func(), err error) {
	stopWorker, err := dependencies.Auth.Queue.StartWorker(map[string]jobs.Handler{
		auth.ChallengeMailTask:   dependencies.Auth.SendMail,
		staff.InvitationMailTask: dependencies.Invitations.SendMail,
	})
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(ctx)
	var group sync.WaitGroup
	group.Go(func() { dependencies.Runner.Recorder.Run(ctx) })
	group.Go(func() { dependencies.Runner.Publisher.Run(ctx) })
	group.Go(func() { dependencies.Hub.Run(ctx) })
	group.Go(func() { runMaintenance(ctx, dependencies) })
	return func() {
		cancel()
		stopWorker()
		group.Wait()
	}, nil
}

// runMaintenance repeats work that any number of instances may do at once.
func runMaintenance(ctx context.Context, dependencies api.Dependencies) {
	for ctx.Err() == nil {
		err := errors.Join(dependencies.Auth.DeleteExpiredRows(ctx), dependencies.Invitations.EnqueueUnsentMail(ctx))
		if err != nil && ctx.Err() == nil {
			dependencies.Logger.Error("maintenance failed", "error", err)
		}
		select {
		case <-time.After(maintenanceInterval):
		case <-ctx.Done():
		}
	}
}

func serveUntilCancelled(ctx context.Context, router *fiber.App, listener net.Listener, logger *slog.Logger) error {
	logger.Info("listening", "address", listener.Addr().String())
	serveResult := make(chan error, 1)
	go func() { serveResult <- router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
		logger.Info("shutting down")
		// Listener returns as soon as it stops accepting, whereas Shutdown waits for the requests.
		if err := router.ShutdownWithTimeout(shutdownTimeout); err != nil {
			return fmt.Errorf("shut down timeout=%s: %w", shutdownTimeout, err)
		}
		return nil
	}
}
