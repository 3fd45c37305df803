package apitest

import (
	"bytes"
	"image"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/contract"
)

// NewJPEG returns a JPEG whose top left quarter is white and whose remainder is black.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(pixels, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))
	return encoded.Bytes()
}

// UploadPhoto posts a multipart form with a new boundary. A nil content omits the image part.
func (c *Client) UploadPhoto(t testing.TB, recordID uuid.UUID, content []byte, fields map[string]string, options ...RequestOption) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if content != nil {
		// Phones send this unregistered type, whatever the bytes are.
		part, err := form.CreatePart(textproto.MIMEHeader{
			"Content-Disposition": {multipart.FileContentDisposition("image", "photo.jpg")},
			"Content-Type":        {"image/jpg"},
		})
		require.NoError(t, err)
		_, err = part.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return c.Post(t, "/records/"+recordID.String()+"/photos", body.Bytes(), append(options, WithHeader("Content-Type", form.FormDataContentType()))...)
}

// AttachPhoto adds a small photo to a record.
func (c *Client) AttachPhoto(t testing.TB, recordID uuid.UUID) contract.Photo {
	t.Helper()
	return Decode[contract.Photo](t, c.UploadPhoto(t, recordID, NewJPEG(t, 40, 20), nil), http.StatusCreated)
}
