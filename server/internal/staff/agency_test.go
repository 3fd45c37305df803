package staff_test

import (
	"testing"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func TestAddStaff(t *testing.T) {
	admin := apitest.StartServer(t).RegisterAgency(t)
	nurse := admin.AddStaff(t, contract.RoleNurse)
	admin.Server.SignIn(t, nurse.Profile.Email)
	apitest.RequireStatus(t, admin.SetActive(t, nurse, false), 200)
}
