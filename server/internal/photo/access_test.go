package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

var emptyCaption = contract.PhotoUpdate{Caption: ""}

func TestCaptionCanBeCleared(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	expected := station.Nurse.AttachPhoto(t, record.ID)
	captioned := apitest.Decode[contract.Photo](t, station.Nurse.Put(t, expected.BlobURL, contract.PhotoUpdate{Caption: "仙骨部"}), http.StatusOK)
	require.Equal(t, []contract.Photo{captioned}, station.Nurse.GetRecord(t, record.ID).Photos)

	apitest.RequireStatus(t, station.Nurse.Put(t, expected.BlobURL, emptyCaption), http.StatusOK)

	require.Equal(t, []contract.Photo{expected}, station.Nurse.GetRecord(t, record.ID).Photos)
}

func TestRemovedPhotoIsHiddenAndItsFilesAreKept(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	removed := station.Nurse.AttachPhoto(t, record.ID)

	apitest.RequireStatus(t, station.Nurse.Delete(t, removed.BlobURL), http.StatusNoContent)

	require.Empty(t, station.Nurse.GetRecord(t, record.ID).Photos)
	apitest.RequireStatus(t, station.Nurse.Get(t, removed.BlobURL), http.StatusNotFound)
	require.Len(t, listStoredFiles(t, station.Server), 2)
}

func TestColleagueSeesButCannotChangePhotos(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	path := station.Nurse.AttachPhoto(t, record.ID).BlobURL
	colleague := station.Admin.AddStaff(t, contract.RoleNurse)

	apitest.RequireStatus(t, colleague.Get(t, path), http.StatusOK)
	apitest.RequireStatus(t, colleague.Put(t, path, emptyCaption), http.StatusForbidden)
	apitest.RequireStatus(t, colleague.Delete(t, path), http.StatusForbidden)
	apitest.RequireStatus(t, colleague.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil), http.StatusForbidden)
}

func TestPhotoOfDraftIsHiddenFromColleagueButNotAdmin(t *testing.T) {
	t.Parallel()
	station, draft := startRecord(t, apitest.AsDraft)
	path := station.Nurse.AttachPhoto(t, draft.ID).BlobURL

	apitest.RequireStatus(t, station.Admin.AddStaff(t, contract.RoleNurse).Get(t, path), http.StatusNotFound)
	apitest.RequireStatus(t, station.Admin.Get(t, path), http.StatusOK)
}

func TestAuthorAttachesQueuedPhotoAfterLocking(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	station.Admin.ConfirmRecord(t, record)

	station.Nurse.AttachPhoto(t, record.ID)

	actual := station.Nurse.GetRecord(t, record.ID)
	require.Equal(t, contract.RecordStatusLocked, actual.Status)
	require.Len(t, actual.Photos, 1)
}

func TestOnlyAdminChangesPhotoOfLockedRecord(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	path := station.Nurse.AttachPhoto(t, record.ID).BlobURL

	station.Admin.ConfirmRecord(t, record)

	apitest.RequireStatus(t, station.Nurse.Put(t, path, emptyCaption), http.StatusForbidden)
	apitest.RequireStatus(t, station.Nurse.Delete(t, path), http.StatusForbidden)
	apitest.RequireStatus(t, station.Admin.Delete(t, path), http.StatusNoContent)
}

func TestVoidedRecordTakesNoPhoto(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	station.Admin.VoidRecord(t, record.ID)

	response := station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil)

	apitest.RequireFieldError(t, response, "recordId", contract.FieldErrorCodeRecordVoided)
}

func TestDownloadIsAudited(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	downloaded := station.Nurse.AttachPhoto(t, record.ID)

	station.Admin.Get(t, downloaded.BlobURL)

	response := station.Admin.Get(t, "/audit-events?patient="+station.Patient.ID.String())
	actual := apitest.Decode[contract.AuditEventList](t, response, http.StatusOK).Items[0]
	require.Equal(t, contract.AuditActionRead, actual.Action)
	require.Equal(t, &downloaded.ID, actual.ResourceID)
}
