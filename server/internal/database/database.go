// Package database connects GORM to PostgreSQL and migrates the schema.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"yubisaki/server/migrations"
)

const maxConnectionIdleTime = 30 * time.Second

// NewPool returns a pool of at most poolSize connections. The driver prepares each distinct
// statement once per connection, so a query's text must not vary with its values.
func NewPool(databaseURL string, poolSize int) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return pool, nil
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// Open returns a GORM handle on pool. Its logger is off, because it prints bound values.
func Open(pool *sql.DB) (*gorm.DB, error) {
	db, err := gorm.Open(
		postgres.New(postgres.Config{Conn: pool}),
		&gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true},
	)
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Migrate applies the pending migrations. Instances that start together wait on an advisory lock.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// GetName returns the name of the connected database.
func GetName(db *gorm.DB) (string, error) {
	var name string
	if err := db.Raw("SELECT current_database()").Scan(&name).Error; err != nil {
		return "", fmt.Errorf("get database name: %w", err)
	}
	return name, nil
}

// Ping runs a query that reads no table.
func Ping(db *gorm.DB) error {
	return db.Exec("SELECT 1").Error
}
