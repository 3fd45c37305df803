package app

import (
	"context"
	"errors"
	"io"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"yubisaki/server/internal/config"
	"yubisaki/server/internal/database"
	"yubisaki/server/internal/mail"
	"yubisaki/server/internal/storage"
)

// resources holds the server's connections to the outside.
type resources struct {
	db     *gorm.DB
	redis  *redis.Client
	sender *mail.Sender
	files  *storage.Directory
	// namespace is the database's name. It separates the deployments that share one Redis.
	namespace string

	closers []io.Closer
}

// open needs PostgreSQL to answer, but not Redis or the SMTP server.
func (r *resources) open(ctx context.Context, settings config.Config) (err error) {
	if r.sender, err = mail.NewSender(settings.SMTPURL, settings.MailFrom); err != nil {
		return err
	}
	if r.files, err = storage.Open(settings.PhotoDirectory); err != nil {
		return err
	}
	r.closers = append(r.closers, r.files)

	// The parser's error quotes the URL, password included.
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return errors.New("parse REDIS_URL: expected redis://host:port or rediss://host:port")
	}
	redisOptions.ContextTimeoutEnabled = true
	r.redis = redis.NewClient(redisOptions)
	r.closers = append(r.closers, r.redis)

	return r.openDatabase(ctx, settings)
}

func (r *resources) openDatabase(ctx context.Context, settings config.Config) error {
	pool, err := database.NewPool(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	r.closers = append(r.closers, pool)
	if r.db, err = database.Open(pool); err != nil {
		return err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	r.namespace, err = database.GetName(r.db.WithContext(ctx))
	return err
}

func (r *resources) close() error {
	var errs []error
	for _, closer := range r.closers {
		errs = append(errs, closer.Close())
	}
	return errors.Join(errs...)
}
