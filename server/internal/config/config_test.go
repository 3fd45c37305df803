package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/config"
)

var requiredSettings = []string{
	"DATABASE_URL=postgres://127.0.0.1/yubisaki",
	"REDIS_URL=redis://127.0.0.1",
	"JWT_SECRET=" + strings.Repeat("x", 32),
	"SMTP_URL=smtp://127.0.0.1",
	"MAIL_FROM=yubisaki@example.jp",
	"PHOTO_DIRECTORY=photos",
}

func TestDefaultsListenOnLoopbackAndAdmitNoAgency(t *testing.T) {
	actual, err := config.Parse(requiredSettings)

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	require.Empty(t, actual.AgencyAdminEmails)
}

func TestParseNamesMissingSetting(t *testing.T) {
	for index, setting := range requiredSettings {
		name, _, _ := strings.Cut(setting, "=")

		_, err := config.Parse(slices.Delete(slices.Clone(requiredSettings), index, index+1))

		require.ErrorContains(t, err, name)
	}
}

func TestParseNamesUnsafeSetting(t *testing.T) {
	for name, value := range map[string]string{"JWT_SECRET": strings.Repeat("x", 31), "BCRYPT_COST": "9", "DATABASE_POOL_SIZE": "0"} {
		_, err := config.Parse(append(slices.Clone(requiredSettings), name+"="+value))

		require.ErrorContains(t, err, name)
	}
}
