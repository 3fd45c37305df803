package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func guessCode(t *testing.T, server *apitest.Server, input contract.VerifyInput, guessCount int) {
	t.Helper()
	input.Code = "wrong"
	for _, response := range apitest.SendConcurrently(guessCount, func(int) apitest.Response { return verifyCode(t, server, input) }) {
		requireInvalidCode(t, response)
	}
}

func TestCodeWorksOnFifthTry(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	input := startSignUp(t, server)

	guessCode(t, server, input, 4)

	apitest.RequireStatus(t, verifyCode(t, server, input), http.StatusOK)
}

func TestCodeIsRefusedAfterFiveConcurrentGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	input := startSignUp(t, server)

	guessCode(t, server, input, 5)

	requireInvalidCode(t, verifyCode(t, server, input))
}

func TestCodeWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	input := startSignIn(t, server.RegisterAgency(t))

	responses := apitest.SendConcurrently(5, func(int) apitest.Response { return verifyCode(t, server, input) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 4}, apitest.CountStatuses(responses))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	input := startSignUp(t, server)

	server.Clock.Advance(10 * time.Minute)

	requireInvalidCode(t, verifyCode(t, server, input))
}

func TestUnknownChallengeLooksLikeWrongCode(t *testing.T) {
	t.Parallel()

	requireInvalidCode(t, verifyCode(t, apitest.StartServer(t), contract.VerifyInput{ChallengeID: uuid.New(), Code: "123456"}))
}

func TestResetCodeDoesNotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	input := startPasswordReset(t, server.RegisterAgency(t))

	requireInvalidCode(t, verifyCode(t, server, contract.VerifyInput{ChallengeID: input.ChallengeID, Code: input.Code}))
}
