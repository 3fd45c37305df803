package imaging_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
	"yubisaki/server/internal/imaging"
)

const locationText = "GPSLatitude 35.6812"

func convertBytes(t testing.TB, content []byte) (imaging.Converted, error) {
	t.Helper()
	return imaging.NewConverter().Convert(t.Context(), io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
}

func convertAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	converted, err := convertBytes(t, content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(converted.Full))
	require.NoError(t, err)
	require.Equal(t, decoded.Bounds().Size(), image.Pt(converted.Width, converted.Height))
	return decoded
}

func requireRefusal(t testing.TB, err error, expectedCodes ...contract.ErrorCode) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Contains(t, expectedCodes, refusal.Code)
}

// newTaggedJPEG returns a 40×20 JPEG with an EXIF segment that holds orientation and locationText.
func newTaggedJPEG(t testing.TB, order binary.AppendByteOrder, orientation uint16) []byte {
	t.Helper()
	exif := []byte("Exif\x00\x00MM")
	if order == binary.LittleEndian {
		exif = []byte("Exif\x00\x00II")
	}
	exif = order.AppendUint32(order.AppendUint16(exif, 42), 8)
	exif = order.AppendUint16(exif, 1)
	exif = order.AppendUint32(order.AppendUint16(order.AppendUint16(exif, 0x0112), 3), 1)
	exif = append(order.AppendUint16(exif, orientation), "\x00\x00\x00\x00\x00\x00"+locationText...)

	plain := apitest.NewJPEG(t, 40, 20)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(exif)+2))
	return slices.Concat(plain[:2], segmentHeader, exif, plain[2:])
}

// newOversizedJPEG returns a color JPEG whose frame header has marker and claims the dimensions.
func newOversizedJPEG(t *testing.T, marker byte, width, height uint16) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewRGBA(image.Rect(0, 0, 8, 8)), nil))
	frame := encoded.Bytes()[bytes.Index(encoded.Bytes(), []byte{0xFF, 0xC0}):]
	frame[1] = marker
	binary.BigEndian.PutUint16(frame[5:], height)
	binary.BigEndian.PutUint16(frame[7:], width)
	return encoded.Bytes()
}

func newTransparentPNG(t testing.TB) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, 8, 8))))
	return encoded.Bytes()
}

func isWhite(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red > 0xF000
}

func TestConvertAppliesEveryOrientation(t *testing.T) {
	for orientation, expected := range map[uint16]struct{ size, whitePoint image.Point }{
		1: {image.Pt(40, 20), image.Pt(2, 2)},
		2: {image.Pt(40, 20), image.Pt(37, 2)},
		3: {image.Pt(40, 20), image.Pt(37, 17)},
		4: {image.Pt(40, 20), image.Pt(2, 17)},
		5: {image.Pt(20, 40), image.Pt(2, 2)},
		6: {image.Pt(20, 40), image.Pt(17, 2)},
		7: {image.Pt(20, 40), image.Pt(17, 37)},
		8: {image.Pt(20, 40), image.Pt(2, 37)},
		9: {image.Pt(40, 20), image.Pt(2, 2)},
	} {
		for _, order := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
			t.Run(fmt.Sprint(orientation, order), func(t *testing.T) {
				actual := convertAndDecode(t, newTaggedJPEG(t, order, orientation))

				require.Equal(t, expected.size, actual.Bounds().Size())
				require.True(t, isWhite(actual.At(expected.whitePoint.X, expected.whitePoint.Y)))
				require.False(t, isWhite(actual.At(expected.size.X-expected.whitePoint.X, expected.whitePoint.Y)))
			})
		}
	}
}

func TestConvertStripsMetadata(t *testing.T) {
	converted, err := convertBytes(t, newTaggedJPEG(t, binary.BigEndian, 6))

	require.NoError(t, err)
	require.NotRegexp(t, "Exif|"+locationText, string(converted.Full)+string(converted.Thumbnail))
}

func TestConvertPutsTransparentPNGOnWhite(t *testing.T) {
	require.True(t, isWhite(convertAndDecode(t, newTransparentPNG(t)).At(4, 4)))
}

func TestConvertLimitsLongEdge(t *testing.T) {
	require.Equal(t, image.Pt(4096, 1), convertAndDecode(t, apitest.NewJPEG(t, 9000, 2)).Bounds().Size())
}

func TestConvertRefusesMoreThanFiftyMegapixels(t *testing.T) {
	_, err := convertBytes(t, newOversizedJPEG(t, 0xC0, 10000, 5001))

	requireRefusal(t, err, contract.ErrorCodePayloadTooLarge)
}

func TestConvertRefusesProgressiveJPEGThatWouldExhaustMemory(t *testing.T) {
	_, err := convertBytes(t, newOversizedJPEG(t, 0xC2, 10000, 5000))

	requireRefusal(t, err, contract.ErrorCodePayloadTooLarge)
}

func TestConvertRefusesTruncatedJPEG(t *testing.T) {
	content := apitest.NewJPEG(t, 400, 200)

	_, err := convertBytes(t, content[:len(content)-100])

	requireRefusal(t, err, contract.ErrorCodeUnsupportedMediaType)
}

func FuzzConvertReturnsJPEGOrRefusal(f *testing.F) {
	f.Add(newTaggedJPEG(f, binary.BigEndian, 6))
	f.Add(newTaggedJPEG(f, binary.LittleEndian, 3))
	f.Add(newTransparentPNG(f))
	f.Add([]byte{})

	f.Fuzz(func(t *testing.T, content []byte) {
		converted, err := convertBytes(t, content)
		if err != nil {
			requireRefusal(t, err, contract.ErrorCodeUnsupportedMediaType, contract.ErrorCodePayloadTooLarge)
			return
		}
		_, err = jpeg.Decode(bytes.NewReader(converted.Thumbnail))
		require.NoError(t, err)
	})
}
