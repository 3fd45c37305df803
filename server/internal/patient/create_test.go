package patient_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/collection"
	"yubisaki/server/internal/contract"
)

func getPatient(t *testing.T, client *apitest.Client, id uuid.UUID) contract.Patient {
	t.Helper()
	return apitest.Decode[contract.Patient](t, client.Get(t, "/patients/"+id.String()), http.StatusOK)
}

func assignTo(member *apitest.Client) func(*contract.PatientInput) {
	return func(input *contract.PatientInput) { input.AssignedStaffIds = &[]uuid.UUID{member.Profile.ID} }
}

func withNumber(patientNo string) func(*contract.PatientInput) {
	return func(input *contract.PatientInput) { input.PatientNo = &patientNo }
}

func TestCreatePatientStoresWhatItReturns(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := station.Admin.CreatePatient(t, assignTo(station.Nurse), withInstruction(newPeriod(t, "2027-01-01", "2027-06-30")), func(input *contract.PatientInput) {
		input.Sex, input.CareLevel, input.Allergies = new(contract.SexFemale), new(contract.CareLevelCare3), new("ペニシリン")
		input.BillingFlags = &[]contract.PatientFlag{contract.PatientFlagAppendix7}
		input.SpecialInstructions = &[]contract.DatePeriod{newPeriod(t, "2027-02-01", "2027-02-14")}
	})

	require.Equal(t, expected, getPatient(t, station.Nurse, expected.ID))
}

func TestCreatePatientKeepsNameVariant(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	created := admin.CreatePatient(t, func(input *contract.PatientInput) { input.Name = " 髙橋　𠮷男　" })

	require.Equal(t, "髙橋　𠮷男", getPatient(t, admin, created.ID).Name)
}

func TestCreatePatientKeepsBirthDateInDaylightSavingTime(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	created := admin.CreatePatient(t, func(input *contract.PatientInput) { input.BirthDate = apitest.NewDate(1949, time.July, 15) })

	require.Equal(t, "1949-07-15", getPatient(t, admin, created.ID).BirthDate.String())
}

func TestCreatePatientMatchesSharedPhoneCases(t *testing.T) {
	t.Parallel()
	type phoneCase struct {
		Input    string
		Expected *string
	}
	admin := apitest.StartServer(t).RegisterAgency(t)
	for _, testCase := range apitest.LoadSharedCases[phoneCase](t, "phone-cases.json") {
		t.Run(testCase.Input, func(t *testing.T) {
			response := admin.Post(t, "/patients", apitest.NewPatientInput(func(input *contract.PatientInput) { input.Phone = &testCase.Input }))

			if testCase.Expected == nil {
				apitest.RequireFieldError(t, response, "phone", contract.FieldErrorCodeInvalidPhone)
			} else {
				require.Equal(t, *testCase.Expected, apitest.Decode[contract.Patient](t, response, http.StatusCreated).Phone)
			}
		})
	}
}

func TestCreatePatientMatchesSharedKanaCases(t *testing.T) {
	t.Parallel()
	type kanaCase struct {
		Input    string
		Expected bool
	}
	admin := apitest.StartServer(t).RegisterAgency(t)
	for _, testCase := range apitest.LoadSharedCases[kanaCase](t, "kana-cases.json") {
		t.Run(testCase.Input, func(t *testing.T) {
			response := admin.Post(t, "/patients", apitest.NewPatientInput(func(input *contract.PatientInput) { input.Kana = testCase.Input }))

			if testCase.Expected {
				apitest.RequireStatus(t, response, http.StatusCreated)
			} else {
				apitest.RequireFieldError(t, response, "kana", contract.FieldErrorCodeInvalidKana)
			}
		})
	}
}

func TestCreatePatientRemovesInvisibleCharactersFromIdentity(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	actual := admin.CreatePatient(t, withNumber("A\u200B-1"), func(input *contract.PatientInput) {
		input.Name, input.Kana = "山田\uFFFC 花子", "やまだ\u202C はなこ"
	})

	require.Equal(t, []string{"山田 花子", "やまだ はなこ", "A-1"}, []string{actual.Name, actual.Kana, actual.PatientNo})
}

func TestCreatePatientRejectsInvalidField(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	inactiveNurse := station.Admin.AddStaff(t, contract.RoleNurse)
	station.Admin.SetActive(t, inactiveNurse, false)
	withSpecialInstruction := func(start, end string) func(*contract.PatientInput) {
		return func(input *contract.PatientInput) {
			input.SpecialInstructions = &[]contract.DatePeriod{newPeriod(t, start, end)}
		}
	}
	testCases := map[string]struct {
		edit     func(*contract.PatientInput)
		path     string
		expected contract.FieldErrorCode
	}{
		"blank name":                   {func(input *contract.PatientInput) { input.Name = "　" }, "name", contract.FieldErrorCodeRequired},
		"blank kana":                   {func(input *contract.PatientInput) { input.Kana = "　" }, "kana", contract.FieldErrorCodeRequired},
		"kanji in kana":                {func(input *contract.PatientInput) { input.Kana = "山田" }, "kana", contract.FieldErrorCodeInvalidKana},
		"overlong search key":          {func(input *contract.PatientInput) { input.Name = strings.Repeat("ﷺ", 100) }, "name", contract.FieldErrorCodeTooLong},
		"birth tomorrow":               {func(input *contract.PatientInput) { input.BirthDate = apitest.NewDate(2027, time.February, 11) }, "birthDate", contract.FieldErrorCodeFutureDate},
		"short doctor's phone":         {func(input *contract.PatientInput) { input.DoctorPhone = new("03-123") }, "doctorPhone", contract.FieldErrorCodeInvalidPhone},
		"reversed instruction":         {withInstruction(newPeriod(t, "2027-02-02", "2027-02-01")), "instructionEnd", contract.FieldErrorCodeEndBeforeStart},
		"reversed special instruction": {withSpecialInstruction("2027-02-02", "2027-02-01"), "specialInstructions.0.end", contract.FieldErrorCodeEndBeforeStart},
		"15-day special instruction":   {withSpecialInstruction("2027-02-01", "2027-02-15"), "specialInstructions.0.end", contract.FieldErrorCodePeriodTooLong},
		"used number in full width":    {withNumber("０００１"), "patientNo", contract.FieldErrorCodeDuplicate},
		"used id":                      {func(input *contract.PatientInput) { input.ID = &station.Patient.ID }, "id", contract.FieldErrorCodeDuplicate},
		"inactive staff":               {assignTo(inactiveNurse), "assignedStaffIds", contract.FieldErrorCodeInactiveStaff},
		"another agency's staff":       {assignTo(station.Server.RegisterAgency(t)), "assignedStaffIds", contract.FieldErrorCodeNotFound},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			response := station.Admin.Post(t, "/patients", apitest.NewPatientInput(testCase.edit))

			apitest.RequireFieldError(t, response, testCase.path, testCase.expected)
			require.Len(t, listPatients(t, station.Admin, "").Items, 1)
		})
	}
}

func TestCreatePatientRequiresBirthDate(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	response := admin.Post(t, "/patients", map[string]string{"name": "山田", "kana": "やまだ", "insuranceType": "medical"})

	apitest.RequireFieldError(t, response, "birthDate", contract.FieldErrorCodeRequired)
}

func TestNurseCannotCreatePatient(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	apitest.RequireError(t, station.Nurse.Post(t, "/patients", apitest.NewPatientInput()), http.StatusForbidden, contract.ErrorCodeForbidden)
}

func TestPatientNumberFollowsHighestNumericOne(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	for _, patientNo := range []string{"41", "A-900", "99999999999999999999"} {
		admin.CreatePatient(t, withNumber(patientNo))
	}

	require.Equal(t, "0042", admin.CreatePatient(t).PatientNo)
}

func TestConcurrentPatientsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	responses := apitest.SendConcurrently(5, func(int) apitest.Response { return admin.Post(t, "/patients", apitest.NewPatientInput()) })

	actual := collection.Map(responses, func(response apitest.Response) string {
		return apitest.Decode[contract.Patient](t, response, http.StatusCreated).PatientNo
	})
	require.ElementsMatch(t, []string{"0001", "0002", "0003", "0004", "0005"}, actual)
}

func TestAnotherAgencyReusingPatientIDChangesNothing(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	expected := getPatient(t, station.Admin, station.Patient.ID)

	station.Server.RegisterAgency(t).CreatePatient(t, func(input *contract.PatientInput) { input.ID, input.Name = &expected.ID, "別人" })

	require.Equal(t, expected, getPatient(t, station.Admin, expected.ID))
}
