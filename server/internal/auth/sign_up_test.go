package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/config"
	"yubisaki/server/internal/contract"
)

func newSignUpInput(email string) contract.SignUpInput {
	return contract.SignUpInput{Email: email, Password: apitest.Password, DisplayName: "佐藤 恵"}
}

// requestCode posts body to an endpoint that mails a code, and returns the input that verifies it.
func requestCode(t *testing.T, server *apitest.Server, path, email string, body any) contract.VerifyInput {
	t.Helper()
	challenge := apitest.Decode[contract.Challenge](t, server.NewClient("").Post(t, path, body), http.StatusOK)
	return contract.VerifyInput{ChallengeID: challenge.ChallengeID, Code: server.Mailbox.ReadCode(t, email)}
}

func startSignUp(t *testing.T, server *apitest.Server) contract.VerifyInput {
	t.Helper()
	email := apitest.NewEmail()
	return requestCode(t, server, "/auth/sign-up", email, newSignUpInput(email))
}

func verifyCode(t *testing.T, server *apitest.Server, input contract.VerifyInput) apitest.Response {
	t.Helper()
	return server.NewClient("").Post(t, "/auth/verify", input)
}

func requireInvalidCode(t *testing.T, response apitest.Response) {
	t.Helper()
	apitest.RequireFieldError(t, response, "code", contract.FieldErrorCodeInvalidCode)
}

func TestSignUpWithAgencyNameCreatesAgencyAndAdmin(t *testing.T) {
	t.Parallel()

	actual := apitest.StartServer(t).RegisterAgency(t).Profile

	require.Equal(t, contract.RoleAdmin, actual.Role)
	expected := contract.Agency{ID: actual.AgencyID, Name: "さくら訪問看護ステーション", FeeRevision: "2022", BillingFlags: []contract.AgencyFlag{}}
	require.Equal(t, expected, actual.Agency)
}

func TestAccountWithoutAgencyIsUnknown(t *testing.T) {
	t.Parallel()
	account := apitest.StartServer(t).CreateAccount(t, apitest.NewEmail())

	apitest.RequireError(t, account.Get(t, "/me"), http.StatusForbidden, contract.ErrorCodeUnknownAccount)
}

func TestSignUpCreatesNoAccountBeforeVerification(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()

	requestCode(t, server, "/auth/sign-up", email, newSignUpInput(email))

	apitest.RequireStatus(t, signIn(t, server, email, apitest.Password), http.StatusUnauthorized)
}

func TestSignUpAtRegisteredAddressMailsNoticeWithoutCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.RegisterAgency(t).Profile.Email

	actual := requestCode(t, server, "/auth/sign-up", email, newSignUpInput(email))

	require.Empty(t, actual.Code)
}

func TestSecondPendingSignUpDoesNotOverwriteAccount(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	input := newSignUpInput(email)
	input.Password = "another-password"
	pending := requestCode(t, server, "/auth/sign-up", email, input)
	server.CreateAccount(t, email)

	requireInvalidCode(t, verifyCode(t, server, pending))

	apitest.RequireStatus(t, signIn(t, server, email, apitest.Password), http.StatusOK)
}

func newAgencySignUpInput(email string) contract.SignUpInput {
	input := newSignUpInput(email)
	input.AgencyName = new("あおば訪問看護")
	return input
}

func TestAccountWithoutAgencyRegistersOneWithItsPassword(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	account := server.CreateAccount(t, email)

	pending := requestCode(t, server, "/auth/sign-up", email, newAgencySignUpInput(email))
	apitest.RequireStatus(t, verifyCode(t, server, pending), http.StatusOK)

	require.Equal(t, "あおば訪問看護", apitest.Decode[contract.Profile](t, account.Get(t, "/me"), http.StatusOK).Agency.Name)
}

func TestAgencySignUpWithAnotherPasswordMailsNoticeWithoutCode(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	server.CreateAccount(t, email)
	input := newAgencySignUpInput(email)
	input.Password = "another-password"

	actual := requestCode(t, server, "/auth/sign-up", email, input)

	require.Empty(t, actual.Code)
}

func TestAgencySignUpByMemberMailsNoticeWithoutCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.RegisterAgency(t).Profile.Email

	actual := requestCode(t, server, "/auth/sign-up", email, newAgencySignUpInput(email))

	require.Empty(t, actual.Code)
}

func TestSecondPendingAgencySignUpIsRefused(t *testing.T) {
	t.Parallel()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	server.CreateAccount(t, email)
	first := requestCode(t, server, "/auth/sign-up", email, newAgencySignUpInput(email))
	second := requestCode(t, server, "/auth/sign-up", email, newAgencySignUpInput(email))
	apitest.RequireStatus(t, verifyCode(t, server, first), http.StatusOK)

	requireInvalidCode(t, verifyCode(t, server, second))
}

func TestOnlyListedAddressesRegisterAgency(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(settings *config.Config) { settings.AgencyAdminEmails = []string{" Owner@Example.jp"} })
	listed, unlisted := newSignUpInput("owner@example.jp"), newSignUpInput("other@example.jp")
	listed.AgencyName, unlisted.AgencyName = new("さくら"), new("さくら")

	apitest.RequireStatus(t, server.NewClient("").Post(t, "/auth/sign-up", listed), http.StatusOK)
	apitest.RequireFieldError(t, server.NewClient("").Post(t, "/auth/sign-up", unlisted), "agencyName", contract.FieldErrorCodeNotAllowed)
}

func TestSignUpNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	input := contract.SignUpInput{Email: "sato", Password: strings.Repeat("あ", 25), DisplayName: "　", AgencyName: new(" ")}

	response := apitest.StartServer(t).NewClient("").Post(t, "/auth/sign-up", input)

	expected := map[string]contract.FieldErrorCode{"email": "invalid_format", "password": "too_long", "displayName": "required", "agencyName": "required"}
	require.Equal(t, &expected, apitest.Decode[contract.ErrorBody](t, response, http.StatusUnprocessableEntity).FieldErrors)
}
