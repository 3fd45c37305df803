// Package apitest starts the whole server for a test, on its own database, and checks every
// response against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"yubisaki/server/internal/app"
	"yubisaki/server/internal/config"
	"yubisaki/server/internal/database"
)

const poolSize = 6

// Server is a running instance.
type Server struct {
	URL      string
	Settings config.Config
	// DB is a connection of the test's own to the server's database.
	DB      *gorm.DB
	Clock   *Clock
	Mailbox *Mailbox
	Log     *Log
	// Stop shuts the instance down gracefully. The end of the test does so too.
	Stop func()

	httpClient *http.Client
}

// Option changes a setting before the server starts.
type Option func(*config.Config)

// GetRedisURL returns REDIS_URL, or the address of a local Redis.
func GetRedisURL() string {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	return "redis://127.0.0.1:6379"
}

// StartServer starts an instance with an empty database, photo directory and mailbox.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	mailbox := startMailbox(t)
	template := Server{
		Settings: config.Config{
			DatabaseURL:       createDatabase(t),
			DatabasePoolSize:  poolSize,
			RedisURL:          GetRedisURL(),
			JWTSecret:         "test-only-secret-0123456789abcdef",
			BcryptCost:        bcrypt.MinCost,
			SMTPURL:           mailbox.url,
			MailFrom:          "yubisaki@example.jp",
			PhotoDirectory:    t.TempDir(),
			AgencyAdminEmails: []string{"*"},
		},
		Clock:   newClock(),
		Mailbox: mailbox,
	}
	pool, err := database.NewPool(template.Settings.DatabaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	template.DB, err = database.Open(pool)
	require.NoError(t, err)
	t.Cleanup(func() { deleteTaskQueue(t, template.DB) })
	return template.StartInstance(t, options...)
}

// StartInstance starts another instance that shares this one's database, files, mailbox and clock.
func (s *Server) StartInstance(t testing.TB, options ...Option) *Server {
	t.Helper()
	instance := *s
	instance.Log = &Log{}
	for _, option := range options {
		option(&instance.Settings)
	}
	listener := ListenOnLoopback(t)
	instance.URL = "http://" + listener.Addr().String()
	instance.httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() {
		runResult <- app.Run(ctx, listener, instance.Settings, instance.Clock, slog.New(slog.NewJSONHandler(instance.Log, nil)))
		// A failed start leaves the listener open, and the health request below waiting.
		_ = listener.Close()
	}()
	instance.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runResult)
	})
	t.Cleanup(func() {
		instance.Stop()
		if t.Failed() {
			t.Logf("log of %s:\n%s", instance.URL, instance.Log)
		}
	})

	RequireStatus(t, instance.NewClient("").Get(t, "/health"), http.StatusOK)
	return &instance
}

// ListenOnLoopback returns a listener on an ephemeral port.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
