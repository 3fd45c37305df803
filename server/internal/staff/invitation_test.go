package staff_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

// invitee is an account that has been mailed an invitation code.
type invitee struct {
	*apitest.Client
	admin *apitest.Client
	staff contract.Staff
	code  string
}

func newInvitationInput(email string) contract.StaffInvitationInput {
	return contract.StaffInvitationInput{Email: email, DisplayName: "鈴木 花子", Role: contract.RoleNurse}
}

func startInvitation(t *testing.T) invitee {
	t.Helper()
	server, email := apitest.StartServer(t), apitest.NewEmail()
	invited := invitee{Client: server.CreateAccount(t, email), admin: server.RegisterAgency(t)}
	invited.staff = apitest.Decode[contract.Staff](t, invited.admin.Post(t, "/staff", newInvitationInput(email)), http.StatusCreated)
	invited.code = server.Mailbox.ReadCode(t, email)
	return invited
}

func acceptInvitation(t *testing.T, client *apitest.Client, code string) apitest.Response {
	t.Helper()
	return client.Post(t, "/invitations/accept", contract.InvitationInput{Code: code})
}

func requireRefusedCode(t *testing.T, client *apitest.Client, code string) {
	t.Helper()
	apitest.RequireFieldError(t, acceptInvitation(t, client, code), "code", contract.FieldErrorCodeInvalidCode)
}

func TestAcceptInvitationLinksAccount(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)
	require.Nil(t, invited.staff.AuthSubject)

	actual := apitest.Decode[contract.Profile](t, acceptInvitation(t, invited.Client, invited.code), http.StatusOK)

	require.Equal(t, invited.staff.ID, actual.ID)
	require.NotNil(t, actual.AuthSubject)
	require.Equal(t, actual, apitest.Decode[contract.Profile](t, invited.Get(t, "/me"), http.StatusOK))
}

func TestInvitationWorksOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	requireRefusedCode(t, invited.Server.CreateAccount(t, apitest.NewEmail()), invited.code)
}

func TestInvitationWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	responses := apitest.SendConcurrently(4, func(int) apitest.Response { return acceptInvitation(t, invited.Client, invited.code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, apitest.CountStatuses(responses))
}

func TestInvitationIsRefusedAfterFiveConcurrentGuesses(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	apitest.SendConcurrently(5, func(int) apitest.Response { return acceptInvitation(t, invited.Client, "AAAAAAAAAA") })

	requireRefusedCode(t, invited.Client, invited.code)
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	invited.Server.Clock.Advance(7 * 24 * time.Hour)

	requireRefusedCode(t, invited.Client, invited.code)
}

func TestDeactivatedInviteeCannotJoin(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)
	input := contract.StaffUpdate{Active: new(false)}

	apitest.RequireStatus(t, invited.admin.Put(t, "/staff/"+invited.staff.ID.String(), input), http.StatusOK)

	requireRefusedCode(t, invited.Client, invited.code)
}

func TestResendReplacesCode(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	apitest.RequireStatus(t, invited.admin.Post(t, "/staff/"+invited.staff.ID.String()+"/invitation", nil), http.StatusNoContent)

	requireRefusedCode(t, invited.Client, invited.code)
	newCode := invited.Server.Mailbox.ReadCode(t, invited.staff.Email)
	apitest.RequireStatus(t, acceptInvitation(t, invited.Client, newCode), http.StatusOK)
}

func TestResendRefusesMemberWhoHasJoined(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Post(t, "/staff/"+admin.Profile.ID.String()+"/invitation", nil)

	apitest.RequireFieldError(t, response, "id", contract.FieldErrorCodeNotAllowed)
}

func TestInviteRejectsAddressAlreadyInAgency(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Post(t, "/staff", newInvitationInput(strings.ToUpper(admin.Profile.Email)))

	apitest.RequireFieldError(t, response, "email", contract.FieldErrorCodeDuplicate)
}

func TestMemberOfAnotherAgencyCanBeInvitedButCannotJoin(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	otherAgencyAdmin := server.RegisterAgency(t)
	apitest.RequireStatus(t, server.RegisterAgency(t).Post(t, "/staff", newInvitationInput(otherAgencyAdmin.Profile.Email)), http.StatusCreated)

	response := acceptInvitation(t, otherAgencyAdmin, server.Mailbox.ReadCode(t, otherAgencyAdmin.Profile.Email))

	apitest.RequireFieldError(t, response, "code", contract.FieldErrorCodeNotAllowed)
}

func TestInvitationMadeDuringRedisOutageIsMailedLater(t *testing.T) {
	t.Parallel()
	proxy := apitest.StartRedisProxy(t)
	admin, email := apitest.StartServer(t, proxy.Configure).RegisterAgency(t), apitest.NewEmail()
	proxy.SetAvailable(false)
	apitest.RequireError(t, admin.Post(t, "/staff", newInvitationInput(email)), http.StatusServiceUnavailable, contract.ErrorCodeUnavailable)

	proxy.SetAvailable(true)
	admin.Server.Clock.Advance(time.Hour)
	admin.Server.StartInstance(t)

	require.Len(t, admin.Server.Mailbox.ReadCode(t, email), 10)
}

func TestCorrectedEmailReceivesWorkingCode(t *testing.T) {
	t.Parallel()
	invited, email := startInvitation(t), apitest.NewEmail()
	server := invited.admin.Server
	account := server.CreateAccount(t, email)

	apitest.RequireStatus(t, invited.admin.Put(t, "/staff/"+invited.staff.ID.String(), contract.StaffUpdate{Email: &email}), http.StatusOK)

	apitest.RequireStatus(t, acceptInvitation(t, account, server.Mailbox.ReadCode(t, email)), http.StatusOK)
}

func TestCorrectingEmailInvalidatesEarlierCode(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	apitest.RequireStatus(t, invited.admin.Put(t, "/staff/"+invited.staff.ID.String(), contract.StaffUpdate{Email: new(apitest.NewEmail())}), http.StatusOK)

	requireRefusedCode(t, invited.Client, invited.code)
}

func TestCorrectedEmailMustBeUniqueInAgency(t *testing.T) {
	t.Parallel()
	invited := startInvitation(t)

	response := invited.admin.Put(t, "/staff/"+invited.staff.ID.String(), contract.StaffUpdate{Email: &invited.admin.Profile.Email})

	apitest.RequireFieldError(t, response, "email", contract.FieldErrorCodeDuplicate)
}
