package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func signIn(t *testing.T, server *apitest.Server, email, password string) apitest.Response {
	t.Helper()
	return server.NewClient("").Post(t, "/auth/sign-in", contract.SignInInput{Email: email, Password: password})
}

func startSignIn(t *testing.T, member *apitest.Client) contract.VerifyInput {
	t.Helper()
	email := member.Profile.Email
	return requestCode(t, member.Server, "/auth/sign-in", email, contract.SignInInput{Email: email, Password: apitest.Password})
}

func guessPassword(t *testing.T, server *apitest.Server, email string, guessCount int) map[int]int {
	t.Helper()
	return apitest.CountStatuses(apitest.SendConcurrently(guessCount, func(int) apitest.Response {
		return signIn(t, server, email, "wrong-password")
	}))
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateAccount(t, "sato@example.jp")

	apitest.RequireStatus(t, signIn(t, server, " Sato@Example.jp ", apitest.Password), http.StatusOK)
}

func TestWrongPasswordAndUnknownAddressGetSameAnswer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := signIn(t, server, server.RegisterAgency(t).Profile.Email, "wrong-password")

	actual := signIn(t, server, apitest.NewEmail(), "wrong-password")

	apitest.RequireError(t, actual, http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials)
	require.Equal(t, expected.Body, actual.Body)
}

func TestSignInRefusesBytesBeyondBcryptLimit(t *testing.T) {
	t.Parallel()

	response := signIn(t, apitest.StartServer(t), apitest.NewEmail(), strings.Repeat("あ", 24)+"x")

	apitest.RequireFieldError(t, response, "password", contract.FieldErrorCodeTooLong)
}

func TestTenPasswordGuessesAreAllowedWhetherOrNotAddressIsRegistered(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expected := map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 3}

	require.Equal(t, expected, guessPassword(t, server, server.RegisterAgency(t).Profile.Email, 13))
	require.Equal(t, expected, guessPassword(t, server, apitest.NewEmail(), 13))
}

func TestThrottleRefusesCorrectPasswordForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.RegisterAgency(t).Profile.Email
	guessPassword(t, server, email, 10)

	apitest.RequireError(t, signIn(t, server, email, apitest.Password), http.StatusTooManyRequests, contract.ErrorCodeRateLimited)
	server.Clock.Advance(15 * time.Minute)
	apitest.RequireStatus(t, signIn(t, server, email, apitest.Password), http.StatusOK)
}

func TestThrottleDoesNotAffectOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.RegisterAgency(t).Profile.Email

	guessPassword(t, server, apitest.NewEmail(), 11)

	apitest.RequireStatus(t, signIn(t, server, email, apitest.Password), http.StatusOK)
}

func TestCompletedSignInsAreNeverThrottled(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	for range 11 {
		apitest.RequireStatus(t, verifyCode(t, admin.Server, startSignIn(t, admin)), http.StatusOK)
	}
}
