package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func requireUnauthenticated(t *testing.T, client *apitest.Client) {
	t.Helper()
	apitest.RequireError(t, client.Get(t, "/me"), http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
}

func listSessions(t *testing.T, client *apitest.Client) []contract.Session {
	t.Helper()
	return apitest.Decode[contract.SessionList](t, client.Get(t, "/sessions"), http.StatusOK).Items
}

func TestSignOutRevokesOnlyCurrentSession(t *testing.T) {
	t.Parallel()
	phone := apitest.StartServer(t).RegisterAgency(t)
	tablet := phone.Server.SignIn(t, phone.Profile.Email)

	apitest.RequireStatus(t, phone.Post(t, "/auth/sign-out", nil), http.StatusNoContent)

	requireUnauthenticated(t, phone)
	apitest.RequireStatus(t, tablet.Get(t, "/me"), http.StatusOK)
}

func TestAccountWithoutAgencySignsOut(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).CreateAccount(t, apitest.NewEmail())

	apitest.RequireStatus(t, account.Post(t, "/auth/sign-out", nil), http.StatusNoContent)

	requireUnauthenticated(t, account)
}

func TestSessionExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	admin.Server.Clock.Advance(30 * 24 * time.Hour)

	requireUnauthenticated(t, admin)
}

func TestStartDeletesExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.RegisterAgency(t)
	server.Clock.Advance(31 * 24 * time.Hour)

	server.StartInstance(t)

	require.Eventually(t, func() bool {
		var sessionCount int64
		return server.DB.Table("sessions").Count(&sessionCount).Error == nil && sessionCount == 0
	}, apitest.WaitTimeout, 10*time.Millisecond)
}

func TestTokenMustBeSignedWithSecretAndExpire(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	sessionID := listSessions(t, server.RegisterAgency(t))[0].ID.String()
	claims := jwt.RegisteredClaims{ID: sessionID, ExpiresAt: jwt.NewNumericDate(apitest.StartTime.Add(time.Hour))}
	secret := []byte(server.Settings.JWTSecret)

	for name, test := range map[string]struct {
		token *jwt.Token
		key   any
	}{
		"another secret":    {jwt.NewWithClaims(jwt.SigningMethodHS256, claims), []byte("another-secret-0123456789abcdef012")},
		"another algorithm": {jwt.NewWithClaims(jwt.SigningMethodHS512, claims), secret},
		"no signature":      {jwt.NewWithClaims(jwt.SigningMethodNone, claims), jwt.UnsafeAllowNoneSignatureType},
		"no expiry":         {jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID}), secret},
	} {
		t.Run(name, func(t *testing.T) {
			token, err := test.token.SignedString(test.key)
			require.NoError(t, err)

			requireUnauthenticated(t, server.NewClient(token))
		})
	}
}

func TestSessionListPutsMostRecentlyUsedFirst(t *testing.T) {
	t.Parallel()
	phone := apitest.StartServer(t).RegisterAgency(t)
	phone.Server.SignIn(t, phone.Profile.Email)
	phone.Server.Clock.Advance(time.Hour)

	actual := listSessions(t, phone)

	require.Equal(t, []bool{true, false}, []bool{actual[0].Current, actual[1].Current})
	require.WithinDuration(t, phone.Server.Clock.Now(), actual[0].LastUsedAt, time.Second)
}

func TestSessionListCoversAgencyOnlyForAdmin(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	require.Len(t, listSessions(t, station.Nurse), 1)
	require.Len(t, listSessions(t, station.Admin), 2)
}

func TestAdminRevokesNurseSession(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := station.Admin.Delete(t, "/sessions/"+listSessions(t, station.Nurse)[0].ID.String())

	apitest.RequireStatus(t, response, http.StatusNoContent)
	requireUnauthenticated(t, station.Nurse)
}

func TestNurseCannotRevokeColleagueSession(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	adminSession := listSessions(t, admin)[0]

	response := admin.AddStaff(t, contract.RoleNurse).Delete(t, "/sessions/"+adminSession.ID.String())

	apitest.RequireStatus(t, response, http.StatusNotFound)
}
