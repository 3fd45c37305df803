// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minSecretBytes = 32

// Config holds every setting. docs/operations.md describes each one.
type Config struct {
	DatabaseURL       string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize  int        `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL          string     `env:"REDIS_URL,notEmpty"`
	JWTSecret         string     `env:"JWT_SECRET,notEmpty"`
	BcryptCost        int        `env:"BCRYPT_COST" envDefault:"10"`
	SMTPURL           string     `env:"SMTP_URL,notEmpty"`
	MailFrom          string     `env:"MAIL_FROM,notEmpty"`
	PhotoDirectory    string     `env:"PHOTO_DIRECTORY,notEmpty"`
	ListenAddress     string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AgencyAdminEmails []string   `env:"AGENCY_ADMIN_EMAILS"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse reads and checks the settings in environment, which has the form of os.Environ.
func Parse(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	switch {
	case err != nil:
		return Config{}, fmt.Errorf("read settings: %w", err)
	case len(settings.JWTSecret) < minSecretBytes:
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes; expected at least %d", len(settings.JWTSecret), minSecretBytes)
	case settings.BcryptCost < bcrypt.DefaultCost || settings.BcryptCost > bcrypt.MaxCost:
		return Config{}, fmt.Errorf("BCRYPT_COST is %d; expected %d to %d", settings.BcryptCost, bcrypt.DefaultCost, bcrypt.MaxCost)
	case settings.DatabasePoolSize < 1:
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE is %d; expected at least 1", settings.DatabasePoolSize)
	default:
		return settings, nil
	}
}
