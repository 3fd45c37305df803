package apitest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/contract"
)

// Station is an agency with an admin, a nurse, a patient and the nurse's planned visit at StartTime.
type Station struct {
	Server  *Server
	Admin   *Client
	Nurse   *Client
	Patient contract.Patient
	Visit   contract.Visit
}

// StartStation starts a server that holds one station.
func StartStation(t testing.TB) Station {
	t.Helper()
	server := StartServer(t)
	admin := server.RegisterAgency(t)
	nurse := admin.AddStaff(t, contract.RoleNurse)
	patient := admin.CreatePatient(t)
	return Station{Server: server, Admin: admin, Nurse: nurse, Patient: patient, Visit: nurse.CreateVisit(t, patient.ID)}
}

// LoadSharedCases reads a file of the cases that the app's tests also run. The calling test's
// package must be directly under internal/.
func LoadSharedCases[Case any](t testing.TB, fileName string) []Case {
	t.Helper()
	file, err := os.OpenInRoot("../../../testdata", fileName)
	require.NoError(t, err)
	defer func() { require.NoError(t, file.Close()) }()
	var cases []Case
	require.NoError(t, json.NewDecoder(file).Decode(&cases))
	require.NotEmpty(t, cases)
	return cases
}
