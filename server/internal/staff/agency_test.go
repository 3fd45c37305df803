package staff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func TestUpdateAgencyShowsInProfile(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	flags := []contract.AgencyFlag{contract.AgencyFlagTerminalCare}

	apitest.RequireStatus(t, admin.Put(t, "/agency", contract.AgencyInput{Name: new(" ひまわり　"), BillingFlags: &flags}), http.StatusOK)

	expected := contract.Agency{ID: admin.Profile.AgencyID, Name: "ひまわり", FeeRevision: "2022", BillingFlags: flags}
	require.Equal(t, expected, apitest.Decode[contract.Profile](t, admin.Get(t, "/me"), http.StatusOK).Agency)
}

func TestRenamingAgencyKeepsBillingFlags(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	expected := []contract.AgencyFlag{contract.AgencyFlagTerminalCare}
	apitest.RequireStatus(t, admin.Put(t, "/agency", contract.AgencyInput{BillingFlags: &expected}), http.StatusOK)

	response := admin.Put(t, "/agency", contract.AgencyInput{Name: new("ひまわり")})

	require.Equal(t, expected, apitest.Decode[contract.Agency](t, response, http.StatusOK).BillingFlags)
}

func TestUpdateAgencyRejectsBlankName(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Put(t, "/agency", contract.AgencyInput{Name: new("　")})

	apitest.RequireFieldError(t, response, "name", contract.FieldErrorCodeRequired)
}
