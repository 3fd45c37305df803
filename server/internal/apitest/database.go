package apitest

import (
	"context"
	"database/sql"
	"errors"
	"net/url"
	"os"
	"os/user"
	"strconv"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"yubisaki/server/internal/database"
	"yubisaki/server/migrations"
)

// migrator builds the template that pgtestdb copies for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

// createDatabase returns the URL of a migrated database on the server of DATABASE_URL, or on
// localhost as the current user.
func createDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		currentUser, err := user.Current()
		require.NoError(t, err)
		databaseURL = "postgres://" + url.User(currentUser.Username).String() + "@127.0.0.1:5432/postgres"
	}
	parsed, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      parsed.Host,
		Port:                      strconv.Itoa(int(parsed.Port)),
		User:                      url.QueryEscape(parsed.User),
		Password:                  url.QueryEscape(parsed.Password),
		Database:                  parsed.Database,
		TestRole:                  &pgtestdb.Role{Username: parsed.User, Password: url.QueryEscape(parsed.Password)},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// deleteTaskQueue removes the Redis keys of the queue that is named after db.
func deleteTaskQueue(t testing.TB, db *gorm.DB) {
	t.Helper()
	queueName, err := database.GetName(db)
	require.NoError(t, err)
	redisOptions, err := asynq.ParseRedisURI(GetRedisURL())
	require.NoError(t, err)

	inspector := asynq.NewInspector(redisOptions)
	if err := inspector.DeleteQueue(queueName, true); !errors.Is(err, asynq.ErrQueueNotFound) {
		require.NoError(t, err)
	}
	require.NoError(t, inspector.Close())
}
