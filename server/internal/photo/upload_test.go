package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/contract"
)

// startRecord returns a station and its nurse's record.
func startRecord(t *testing.T, edits ...func(*contract.RecordInput)) (apitest.Station, contract.VisitRecord) {
	t.Helper()
	station := apitest.StartStation(t)
	return station, station.Nurse.SubmitRecord(t, station.Visit.ID, edits...)
}

func downloadImageSize(t *testing.T, client *apitest.Client, path string) image.Point {
	t.Helper()
	response := client.Get(t, path)
	apitest.RequireStatus(t, response, http.StatusOK)
	header, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return image.Pt(header.Width, header.Height)
}

func TestUploadShowsOnRecordWithoutChangingItsVersion(t *testing.T) {
	t.Parallel()
	station, expected := startRecord(t)
	id := uuid.New()
	fields := map[string]string{"id": id.String(), "caption": "仙骨部 Ⅱ度", "takenAt": "2027-02-10T10:15:00+09:00"}

	apitest.RequireStatus(t, station.Nurse.UploadPhoto(t, expected.ID, apitest.NewJPEG(t, 40, 20), fields), http.StatusCreated)

	expected.Photos = []contract.Photo{{
		ID:       id,
		RecordID: expected.ID,
		BlobURL:  "/photos/" + id.String(),
		Caption:  "仙骨部 Ⅱ度",
		TakenAt:  apitest.NewInstant(time.February, 10, 10, 15),
		Width:    40,
		Height:   20,
	}}
	require.Equal(t, expected, station.Admin.GetRecord(t, expected.ID))
}

func TestAnotherInstanceServesFullImageAndThumbnail(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	uploaded := apitest.Decode[contract.Photo](t, station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 800, 100), nil), http.StatusCreated)

	admin := station.Server.StartInstance(t).NewClient(station.Admin.Token)

	require.Equal(t, image.Pt(800, 100), downloadImageSize(t, admin, uploaded.BlobURL))
	require.Equal(t, image.Pt(640, 80), downloadImageSize(t, admin, uploaded.BlobURL+"?size=thumbnail"))
}

func TestUploadAcceptsTwelveMebibytesAndNoMore(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	content := make([]byte, 12<<20+1)
	copy(content, apitest.NewJPEG(t, 40, 20))

	apitest.RequireStatus(t, station.Nurse.UploadPhoto(t, record.ID, content[:12<<20], nil), http.StatusCreated)
	apitest.RequireError(t, station.Nurse.UploadPhoto(t, record.ID, content, nil), http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge)
}

func TestUploadRefusesHEICNamedAsJPEG(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)

	response := station.Nurse.UploadPhoto(t, record.ID, []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), nil)

	apitest.RequireError(t, response, http.StatusUnsupportedMediaType, contract.ErrorCodeUnsupportedMediaType)
}

func TestUploadRequiresImagePart(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)

	response := station.Nurse.UploadPhoto(t, record.ID, nil, map[string]string{"caption": "仙骨部"})

	apitest.RequireFieldError(t, response, "image", contract.FieldErrorCodeRequired)
}

func TestUploadChecksTextParts(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)

	response := station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), map[string]string{"caption": strings.Repeat("あ", 201)})

	apitest.RequireFieldError(t, response, "caption", contract.FieldErrorCodeTooLong)
}

func TestReplayWithAnotherBoundaryStoresOnePhoto(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)

	responses := apitest.SendConcurrently(3, func(int) apitest.Response {
		return station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil, apitest.WithIdempotencyKey("photo-1"))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 3}, apitest.CountStatuses(responses))
	require.Len(t, station.Nurse.GetRecord(t, record.ID).Photos, 1)
	require.Len(t, listStoredFiles(t, station.Server), 2)
}

func TestKeyWithAnotherImageIsRefused(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil, apitest.WithIdempotencyKey("photo-1"))

	response := station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 20, 40), nil, apitest.WithIdempotencyKey("photo-1"))

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, contract.ErrorCodeIdempotencyKeyReused)
}

func TestUploadThatCannotBeStoredLeavesNoPhoto(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	agencyDirectory := filepath.Join(station.Server.Settings.PhotoDirectory, station.Admin.Profile.AgencyID.String())
	require.NoError(t, os.WriteFile(agencyDirectory, nil, 0o600))

	response := station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil)

	apitest.RequireStatus(t, response, http.StatusInternalServerError)
	require.Empty(t, station.Nurse.GetRecord(t, record.ID).Photos)
}

func TestRecordHoldsAtMostOneHundredPhotos(t *testing.T) {
	t.Parallel()
	station, record := startRecord(t)
	for range 100 {
		station.Nurse.AttachPhoto(t, record.ID)
	}

	response := station.Nurse.UploadPhoto(t, record.ID, apitest.NewJPEG(t, 40, 20), nil)

	apitest.RequireFieldError(t, response, "image", contract.FieldErrorCodeTooMany)
}

func listStoredFiles(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	names, err := filepath.Glob(filepath.Join(server.Settings.PhotoDirectory, "*", "*", "*"))
	require.NoError(t, err)
	return names
}
