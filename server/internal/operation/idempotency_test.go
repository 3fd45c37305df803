package operation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

var withKey = apitest.WithIdempotencyKey("outbox-item-1")

func TestConcurrentReplaysCreateOneResourceAndGetOneResponse(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)

	responses := apitest.SendConcurrently(8, func(int) apitest.Response { return admin.Post(t, "/templates", apitest.NewTemplateInput(), withKey) })

	stored := admin.ListTemplates(t)
	require.Len(t, stored, 1)
	for _, response := range responses {
		require.Equal(t, stored[0], apitest.Decode[contract.Template](t, response, http.StatusCreated))
	}
}

func TestReplayWeeksLaterReturnsOriginalResponseAndChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	path := "/templates/" + admin.CreateTemplate(t).ID.String()
	input := apitest.NewTemplateInput(func(input *contract.TemplateInput) { input.Version = new(1) })
	expected := admin.Put(t, path, input, withKey)
	admin.Delete(t, path)
	admin.Server.Clock.Advance(21 * 24 * time.Hour)

	actual := admin.Put(t, path, input, withKey)

	apitest.RequireStatus(t, actual, http.StatusOK)
	require.Equal(t, expected.Body, actual.Body)
	require.Empty(t, admin.ListTemplates(t))
}

func TestReplayedDeleteSucceeds(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	path := "/templates/" + admin.CreateTemplate(t).ID.String()
	admin.Delete(t, path, withKey)

	apitest.RequireStatus(t, admin.Delete(t, path, withKey), http.StatusNoContent)
}

func TestKeyWithOtherContentIsRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.Post(t, "/templates", apitest.NewTemplateInput(), withKey)

	response := admin.Post(t, "/templates", apitest.NewTemplateInput(func(input *contract.TemplateInput) { input.Name = "服薬" }), withKey)

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, contract.ErrorCodeIdempotencyKeyReused)
	require.Len(t, admin.ListTemplates(t), 1)
}

func TestKeyOnOtherPathIsRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.Delete(t, "/templates/"+admin.CreateTemplate(t).ID.String(), withKey)

	response := admin.Delete(t, "/templates/"+admin.CreateTemplate(t).ID.String(), withKey)

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, contract.ErrorCodeIdempotencyKeyReused)
}

func TestRefusedWriteDoesNotUseUpKey(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	apitest.RequireStatus(t, admin.Delete(t, "/templates/"+uuid.NewString(), withKey), http.StatusNotFound)

	apitest.RequireStatus(t, admin.Post(t, "/templates", apitest.NewTemplateInput(), withKey), http.StatusCreated)
}

func TestKeyBelongsToOneStaffMember(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).RegisterAgency(t)
	admin.Post(t, "/templates", apitest.NewTemplateInput(), withKey)

	admin.AddStaff(t, contract.RoleAdmin).Post(t, "/templates", apitest.NewTemplateInput(), withKey)

	require.Len(t, admin.ListTemplates(t), 2)
}
