package api_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

func TestEveryProtectedOperationRefusesMissingToken(t *testing.T) {
	t.Parallel()
	anonymous := apitest.StartServer(t).NewClient("")

	for _, operation := range listProtectedOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			apitest.RequireError(t, operation.sendWithoutInput(t, anonymous), http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
		})
	}
}

func TestEveryAgencyOperationRefusesUnknownAccountAndDeactivatedStaff(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)
	unknown := station.Server.CreateAccount(t, apitest.NewEmail())
	station.Admin.SetActive(t, station.Nurse, false)

	for _, operation := range listAgencyOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			apitest.RequireError(t, operation.sendWithoutInput(t, unknown), http.StatusForbidden, contract.ErrorCodeUnknownAccount)
			apitest.RequireError(t, operation.sendWithoutInput(t, station.Nurse), http.StatusUnauthorized, contract.ErrorCodeDeactivated)
		})
	}
}

func TestEveryAdminOperationRefusesNurse(t *testing.T) {
	t.Parallel()
	station := apitest.StartStation(t)

	for _, operation := range listAgencyOperations(t) {
		if strings.HasSuffix(operation.Summary, "(admin)") {
			t.Run(operation.OperationID, func(t *testing.T) {
				response := operation.sendSample(t, station.Nurse, newFixtures(t, station.Admin).resolvePlaceholder)

				apitest.RequireError(t, response, http.StatusForbidden, contract.ErrorCodeForbidden)
			})
		}
	}
}

func TestEveryOperationHasValidSampleThatCoversItsIDs(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	for _, operation := range listAgencyOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			response := operation.sendSample(t, admin, newFixtures(t, admin).resolvePlaceholder)

			require.Less(t, response.StatusCode, http.StatusMultipleChoices, "body: %s", response.Body)
			require.Len(t, placeholderPattern.FindAllString(operation.getSampleText(), -1), operation.countIDInputs())
		})
	}
}

func TestAnotherAgencyIDActsLikeUnusedIDAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin, other := server.RegisterAgency(t), createPopulatedAgency(t, server)
	expectedRows := dumpAgencyRows(t, other.admin)

	for _, operation := range listAgencyOperations(t) {
		for index, placeholder := range placeholderPattern.FindAllString(operation.getSampleText(), -1) {
			t.Run(fmt.Sprintf("%s %d %s", operation.OperationID, index, placeholder), func(t *testing.T) {
				expected := sendWithReplacedID(t, operation, admin, index, uuid.New())

				actual := sendWithReplacedID(t, operation, admin, index, other.getID(strings.TrimLeft(placeholder, "$+")))

				require.Equal(t, maskGeneratedValues(expected), maskGeneratedValues(actual))
				require.Equal(t, expectedRows, dumpAgencyRows(t, other.admin))
				// A creation takes the id over, and would hide the other agency's resource from later cases.
				if strings.HasPrefix(placeholder, "$+") {
					admin = server.RegisterAgency(t)
				}
			})
		}
	}
}

func TestListsHoldNothingOfAnotherAgency(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin := server.RegisterAgency(t)
	readLists := func() map[string]string {
		bodies := map[string]string{}
		for _, operation := range listAgencyOperations(t) {
			// The audit log grows with each of these reads.
			if operation.method == http.MethodGet && !strings.Contains(operation.path, "{id}") && operation.OperationID != "listAuditEvents" {
				bodies[operation.OperationID] = maskGeneratedValues(admin.Get(t, operation.path+"?month=2027-02&from=2027-02-01&to=2027-02-28"))
			}
		}
		return bodies
	}
	expected := readLists()

	other := createPopulatedAgency(t, server)

	require.Equal(t, expected, readLists())
	require.NotContains(t, string(admin.Get(t, "/audit-events").Body), other.admin.Profile.ID.String())
}

func listAgencyOperations(t *testing.T) []protectedOperation {
	t.Helper()
	return slices.DeleteFunc(listProtectedOperations(t), func(operation protectedOperation) bool { return !operation.needsAgency() })
}

func createPopulatedAgency(t *testing.T, server *apitest.Server) fixtures {
	t.Helper()
	populated := newFixtures(t, server.RegisterAgency(t))
	for _, resourceType := range []string{"staff", "session", "series", "photo", "template"} {
		populated.getID(resourceType)
	}
	return populated
}

func sendWithReplacedID(t *testing.T, operation protectedOperation, admin *apitest.Client, replacedIndex int, id uuid.UUID) apitest.Response {
	t.Helper()
	own := newFixtures(t, admin)
	return operation.sendSample(t, admin, func(index int, placeholder string) uuid.UUID {
		if index == replacedIndex {
			return id
		}
		return own.resolvePlaceholder(index, placeholder)
	})
}

var generatedValuePattern = regexp.MustCompile(`[0-9a-f]{8}-[0-9a-f-]{27}|\d{4}-\d\d-\d\dT[\d:.]+Z|"patientNo":"\d+"`)

// maskGeneratedValues returns the status and body without the values that differ on every request.
func maskGeneratedValues(response apitest.Response) string {
	return fmt.Sprint(response.StatusCode, " ", generatedValuePattern.ReplaceAllString(string(response.Body), "_"))
}

// dumpAgencyRows returns, as text by table, the rows that belong to member's agency or account.
func dumpAgencyRows(t *testing.T, member *apitest.Client) map[string][]string {
	t.Helper()
	var tables []string
	// The mail worker updates invitations at its own pace, so its column is left out.
	const selectRows = `SELECT (to_jsonb(entry) - 'mailed')::text FROM ? AS entry
		WHERE ARRAY[?, ?] && ARRAY[to_jsonb(entry) ->> 'agency_id', to_jsonb(entry) ->> 'account_id', to_jsonb(entry) ->> 'id'] ORDER BY 1`
	require.NoError(t, member.Server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)

	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		err := member.Server.DB.Raw(selectRows, clause.Table{Name: table}, member.Profile.AgencyID.String(), *member.Profile.AuthSubject).Scan(&rows).Error
		require.NoError(t, err)
		rowsByTable[table] = rows
	}
	require.NotEmpty(t, rowsByTable["records"])
	return rowsByTable
}
