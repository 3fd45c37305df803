package staff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func demoteToNurse(t *testing.T, admin, member *apitest.Client) apitest.Response {
	t.Helper()
	input := contract.StaffUpdate{Role: new(contract.RoleNurse)}
	return admin.Put(t, "/staff/"+member.Profile.ID.String(), input)
}

func TestUpdateStaffReturnsAndStoresEveryField(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := contract.StaffUpdate{DisplayName: new("髙橋 健"), Role: new(contract.RoleAdmin), Profession: new(contract.ProfessionTherapist), Active: new(false)}

	actual := apitest.Decode[contract.Staff](t, station.Admin.Put(t, "/staff/"+station.Nurse.Profile.ID.String(), expected), http.StatusOK)

	require.Equal(t, expected, contract.StaffUpdate{DisplayName: &actual.DisplayName, Role: &actual.Role, Profession: &actual.Profession, Active: &actual.Active})
	require.Equal(t, actual, apitest.Decode[contract.StaffList](t, station.Admin.Get(t, "/staff"), http.StatusOK).Items[1])
}

func TestRenamingKeepsDeactivation(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.SetActive(t, station.Nurse, false)

	response := station.Admin.Put(t, "/staff/"+station.Nurse.Profile.ID.String(), contract.StaffUpdate{DisplayName: new("髙橋 健")})

	require.False(t, apitest.Decode[contract.Staff](t, response, http.StatusOK).Active)
}

func TestEmailOfJoinedMemberCannotChange(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := station.Admin.Put(t, "/staff/"+station.Nurse.Profile.ID.String(), contract.StaffUpdate{Email: new(apitest.NewEmail())})

	apitest.RequireFieldError(t, response, "email", contract.FieldErrorCodeNotAllowed)
}

func TestDeactivationTakesEffectOnNextRequest(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	apitest.RequireStatus(t, station.Admin.SetActive(t, station.Nurse, false), http.StatusOK)

	apitest.RequireError(t, station.Nurse.Get(t, "/patients"), http.StatusUnauthorized, contract.ErrorCodeDeactivated)
}

func TestReactivationRequiresNewSignIn(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	station.Admin.SetActive(t, station.Nurse, false)

	apitest.RequireStatus(t, station.Admin.SetActive(t, station.Nurse, true), http.StatusOK)

	apitest.RequireError(t, station.Nurse.Get(t, "/me"), http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
	require.True(t, station.Server.SignIn(t, station.Nurse.Profile.Email).Profile.Active)
}

func TestLastAdminCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	apitest.RequireFieldError(t, admin.SetActive(t, admin, false), "active", contract.FieldErrorCodeLastAdmin)
}

func TestLastAdminCannotBeDemotedWhileAnotherIsOnlyInvited(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	input := contract.StaffInvitationInput{Email: apitest.NewEmail(), DisplayName: "鈴木 花子", Role: contract.RoleAdmin}
	apitest.RequireStatus(t, admin.Post(t, "/staff", input), http.StatusCreated)

	apitest.RequireFieldError(t, demoteToNurse(t, admin, admin), "role", contract.FieldErrorCodeLastAdmin)
}

func TestConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	first := apitest.StartServer(t).RegisterAgency(t)
	admins := []*apitest.Client{first, first.AddStaff(t, contract.RoleAdmin)}

	responses := apitest.SendConcurrently(2, func(index int) apitest.Response { return demoteToNurse(t, admins[index], admins[index]) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, apitest.CountStatuses(responses))
}
