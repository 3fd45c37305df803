package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

const newPassword = "a-new-long-password"

func startPasswordReset(t *testing.T, member *apitest.Client) contract.PasswordResetConfirmation {
	t.Helper()
	email := member.Profile.Email
	input := requestCode(t, member.Server, "/auth/password-reset", email, contract.PasswordResetInput{Email: email})
	return contract.PasswordResetConfirmation{ChallengeID: input.ChallengeID, Code: input.Code, Password: newPassword}
}

func confirmPasswordReset(t *testing.T, server *apitest.Server, input contract.PasswordResetConfirmation) apitest.Response {
	t.Helper()
	return server.NewClient("").Post(t, "/auth/password-reset/confirm", input)
}

func resetPassword(t *testing.T, member *apitest.Client) {
	t.Helper()
	apitest.RequireStatus(t, confirmPasswordReset(t, member.Server, startPasswordReset(t, member)), http.StatusNoContent)
}

func TestPasswordResetReplacesPassword(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	resetPassword(t, admin)

	apitest.RequireStatus(t, signIn(t, admin.Server, admin.Profile.Email, apitest.Password), http.StatusUnauthorized)
	apitest.RequireStatus(t, signIn(t, admin.Server, admin.Profile.Email, newPassword), http.StatusOK)
}

func TestPasswordResetRevokesSessions(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	resetPassword(t, admin)

	requireUnauthenticated(t, admin)
}

func TestPasswordResetInvalidatesPendingSignIn(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	pending := startSignIn(t, admin)

	resetPassword(t, admin)

	requireInvalidCode(t, verifyCode(t, admin.Server, pending))
}

func TestPasswordResetInvalidatesOtherResetCodes(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	pending := startPasswordReset(t, admin)

	resetPassword(t, admin)

	requireInvalidCode(t, confirmPasswordReset(t, admin.Server, pending))
}

func TestPasswordResetLiftsSignInThrottle(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	guessPassword(t, admin.Server, admin.Profile.Email, 11)

	resetPassword(t, admin)

	apitest.RequireStatus(t, signIn(t, admin.Server, admin.Profile.Email, newPassword), http.StatusOK)
}

func TestFiveResetRequestsAreAllowedWhetherOrNotAddressIsRegistered(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, email := range []string{server.RegisterAgency(t).Profile.Email, apitest.NewEmail()} {
		responses := apitest.SendConcurrently(6, func(int) apitest.Response {
			return server.NewClient("").Post(t, "/auth/password-reset", contract.PasswordResetInput{Email: email})
		})

		require.Equal(t, map[int]int{http.StatusOK: 5, http.StatusTooManyRequests: 1}, apitest.CountStatuses(responses))
	}
}

func TestResetAtUnregisteredAddressMailsNothing(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	apitest.RequireStatus(t, server.NewClient("").Post(t, "/auth/password-reset", contract.PasswordResetInput{Email: email}), http.StatusOK)

	// The queue is first in, first out, and a shutdown waits for the tasks that have started.
	startSignUp(t, server)
	server.Stop()

	require.Zero(t, server.Mailbox.CountUnreadMail(email))
}
