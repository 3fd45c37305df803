package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func TestHealthIsOKWithPostgreSQLAndRedis(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	require.Eventually(t, func() bool {
		return apitest.Decode[contract.Health](t, client.Get(t, "/health"), http.StatusOK).Status == contract.HealthStatusOk
	}, apitest.WaitTimeout, 10*time.Millisecond)
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	server := admin.Server
	blocker := server.DB.Begin()
	require.NoError(t, blocker.Exec("LOCK TABLE templates").Error)
	result := make(chan apitest.Response, 1)
	go func() { result <- admin.Post(t, "/templates", apitest.NewTemplateInput()) }()
	require.Eventually(t, func() bool {
		var waiterCount int64
		return blocker.Table("pg_locks").Where("relation = 'templates'::regclass AND NOT granted").Count(&waiterCount).Error == nil && waiterCount > 0
	}, apitest.WaitTimeout, 10*time.Millisecond)

	go server.Stop()
	server.Log.WaitForMessage(t, "shutting down")
	require.NoError(t, blocker.Rollback().Error)

	apitest.RequireStatus(t, <-result, http.StatusCreated)
}
