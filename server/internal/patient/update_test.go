package patient_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func sendUpdate(t *testing.T, client *apitest.Client, patient contract.Patient, edits ...func(*contract.PatientInput)) apitest.Response {
	t.Helper()
	input := apitest.NewPatientInput(edits...)
	input.Version = &patient.Version
	return client.Put(t, "/patients/"+patient.ID.String(), input)
}

// updatePatient returns the patient as a later request reads it.
func updatePatient(t *testing.T, client *apitest.Client, patient contract.Patient, edits ...func(*contract.PatientInput)) contract.Patient {
	t.Helper()
	apitest.RequireStatus(t, sendUpdate(t, client, patient, edits...), http.StatusOK)
	return getPatient(t, client, patient.ID)
}

func newPeriod(t *testing.T, start, end string) contract.DatePeriod {
	t.Helper()
	var period contract.DatePeriod
	require.NoError(t, period.Start.UnmarshalText([]byte(start)))
	require.NoError(t, period.End.UnmarshalText([]byte(end)))
	return period
}

func withInstruction(period contract.DatePeriod) func(*contract.PatientInput) {
	return func(input *contract.PatientInput) {
		input.InstructionStart, input.InstructionEnd = &period.Start, &period.End
	}
}

func TestUpdatePatientClearsOmittedNotes(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	original := station.Admin.CreatePatient(t, func(input *contract.PatientInput) { input.Notes = new("犬がいる") })

	require.Empty(t, updatePatient(t, station.Nurse, original).Notes)
}

func TestUpdatePatientKeepsOmittedOfficeFields(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Admin.CreatePatient(t, assignTo(station.Nurse), func(input *contract.PatientInput) {
		input.Status = new(contract.PatientStatusHospitalized)
		input.BillingFlags = &[]contract.PatientFlag{contract.PatientFlagAppendix8}
		input.SpecialInstructions = &[]contract.DatePeriod{newPeriod(t, "2027-02-01", "2027-02-14")}
	})

	actual := updatePatient(t, station.Nurse, expected)

	expected.Version, expected.UpdatedAt = 2, actual.UpdatedAt
	require.Equal(t, expected, actual)
}

func TestNurseCannotChangeAdminFields(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	for name, edit := range map[string]func(*contract.PatientInput){
		"patientNo":        withNumber("0099"),
		"assignedStaffIds": assignTo(station.Nurse),
		"billingFlags": func(input *contract.PatientInput) {
			input.BillingFlags = &[]contract.PatientFlag{contract.PatientFlagAppendix7}
		},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, sendUpdate(t, station.Nurse, station.Patient, edit), http.StatusForbidden, contract.ErrorCodeForbidden)
		})
	}
}

func TestNurseMayRestateAdminFields(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	original := station.Admin.CreatePatient(t, withNumber("7"), assignTo(station.Nurse))

	apitest.RequireStatus(t, sendUpdate(t, station.Nurse, original, withNumber("7"), assignTo(station.Nurse)), http.StatusOK)
}

func TestDeactivatedAssigneeDoesNotBlockPatientUpdate(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	original := station.Admin.CreatePatient(t, assignTo(station.Nurse))
	station.Admin.SetActive(t, station.Nurse, false)

	apitest.RequireStatus(t, sendUpdate(t, station.Admin, original, assignTo(station.Nurse)), http.StatusOK)
}

func TestUpdatePatientRequiresVersion(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := station.Nurse.Put(t, "/patients/"+station.Patient.ID.String(), apitest.NewPatientInput())

	apitest.RequireFieldError(t, response, "version", contract.FieldErrorCodeRequired)
}

func TestStalePatientUpdateReturnsCurrentPatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := updatePatient(t, station.Admin, station.Patient)

	require.Equal(t, expected, apitest.DecodeCurrentResource[contract.Patient](t, sendUpdate(t, station.Nurse, station.Patient)))
}

func TestConcurrentPatientUpdatesConflict(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	responses := apitest.SendConcurrently(2, func(int) apitest.Response { return sendUpdate(t, station.Nurse, station.Patient) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apitest.CountStatuses(responses))
}

func TestInstructionHistory(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	original, renewal := newPeriod(t, "2026-09-01", "2027-02-28"), newPeriod(t, "2027-03-01", "2027-08-31")
	type periods = []contract.DatePeriod
	testCases := map[string]struct{ updates, expected periods }{
		"keeps a renewed period":                   {periods{renewal}, periods{original}},
		"keeps a period that its renewal overlaps": {periods{newPeriod(t, "2027-02-15", "2027-08-14")}, periods{original}},
		"keeps each renewed period":                {periods{renewal, newPeriod(t, "2027-09-01", "2027-09-30")}, periods{original, renewal}},
		"survives a corrected renewal":             {periods{renewal, newPeriod(t, "2027-03-01", "2027-05-31")}, periods{original}},
		"ignores an unchanged period":              {periods{original}, periods{}},
		"ignores a corrected start":                {periods{newPeriod(t, "2026-09-11", "2027-02-28")}, periods{}},
		"ignores a corrected end":                  {periods{newPeriod(t, "2026-09-01", "2027-01-31")}, periods{}},
		"ignores a correction to earlier dates":    {periods{newPeriod(t, "2026-08-01", "2027-01-31")}, periods{}},
		"ignores a corrected year":                 {periods{newPeriod(t, "2027-09-01", "2028-02-28")}, periods{}},
		"keeps a period before a gap":              {periods{newPeriod(t, "2027-09-01", "2027-11-30")}, periods{original}},
		"keeps a renewed one-year period":          {periods{newPeriod(t, "2026-09-01", "2027-08-31"), newPeriod(t, "2027-09-01", "2028-08-31")}, periods{newPeriod(t, "2026-09-01", "2027-08-31")}},
		"forgets an undone renewal":                {periods{renewal, original}, periods{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := admin.CreatePatient(t, withInstruction(original))
			for _, period := range testCase.updates {
				actual = updatePatient(t, admin, actual, withInstruction(period))
			}

			require.Equal(t, testCase.expected, actual.InstructionHistory)
		})
	}
}

func TestClearedInstructionIsKept(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	expected := newPeriod(t, "2026-09-01", "2027-02-28")
	original := admin.CreatePatient(t, withInstruction(expected))

	actual := updatePatient(t, admin, original)

	require.Equal(t, []contract.DatePeriod{expected}, actual.InstructionHistory)
}

func TestReenteringClearedInstructionStartRemovesItFromHistory(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	period := newPeriod(t, "2026-09-01", "2027-02-28")
	cleared := updatePatient(t, admin, admin.CreatePatient(t, withInstruction(period)))

	actual := updatePatient(t, admin, cleared, func(input *contract.PatientInput) { input.InstructionStart = &period.Start })

	require.Empty(t, actual.InstructionHistory)
}

func TestAnotherAgencyCannotUpdatePatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	response := sendUpdate(t, station.Server.RegisterAgency(t), station.Patient)

	apitest.RequireError(t, response, http.StatusNotFound, contract.ErrorCodeNotFound)
}
