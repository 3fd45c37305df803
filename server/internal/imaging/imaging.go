// Package imaging turns an uploaded image into upright JPEGs that hold no metadata.
package imaging

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"

	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"

	"yubisaki/server/internal/apperror"
	"yubisaki/server/internal/contract"
)

const (
	maxFileBytes  = 12 << 20
	maxPixelCount = 50_000_000

	fullEdgePixels      = 4096
	thumbnailEdgePixels = 640
	jpegQuality         = 90

	// memoryBudgetBytes is shared by concurrent conversions. A larger one runs alone.
	memoryBudgetBytes = 128 << 20
	// maxDecodeBytes is exceeded only by a progressive or 16-bit image near the pixel limit.
	maxDecodeBytes = 320 << 20
	rgbaPixelBytes = 4
)

var errUnsupported = apperror.New(contract.ErrorCodeUnsupportedMediaType, "image is not a complete JPEG or PNG")

// Converted holds two JPEGs. Width and Height are those of Full.
type Converted struct {
	Full      []byte
	Thumbnail []byte
	Width     int
	Height    int
}

// Converter converts images within a memory budget.
type Converter struct {
	memory *semaphore.Weighted
}

// NewConverter returns a converter with the whole budget free.
func NewConverter() *Converter {
	return &Converter{memory: semaphore.NewWeighted(memoryBudgetBytes)}
}

// Convert checks the type and dimensions in the file's header, waits for memory, and then encodes
// the pixels anew, which leaves EXIF, GPS and every other tag behind.
func (c *Converter) Convert(ctx context.Context, file *io.SectionReader) (Converted, error) {
	header, err := inspectFile(file)
	if err != nil {
		return Converted{}, err
	}
	fullSize := fitWithin(header.size, fullEdgePixels)
	weight := min(header.decodeBytes+int64(fullSize.X*fullSize.Y*rgbaPixelBytes), memoryBudgetBytes)
	if err := c.memory.Acquire(ctx, weight); err != nil {
		return Converted{}, fmt.Errorf("wait for image memory bytes=%d: %w", weight, err)
	}
	defer c.memory.Release(weight)

	decoded, _, err := image.Decode(newReaderFromStart(file))
	if err != nil {
		return Converted{}, errUnsupported
	}
	full := transformImage(draw.ApproxBiLinear, decoded, fullEdgePixels, header.orientation)
	converted := Converted{Width: full.Rect.Dx(), Height: full.Rect.Dy()}
	if converted.Full, err = encodeJPEG(full); err != nil {
		return Converted{}, err
	}
	converted.Thumbnail, err = encodeJPEG(transformImage(draw.BiLinear, full, thumbnailEdgePixels, orientationUpright))
	return converted, err
}

type imageHeader struct {
	size        image.Point
	orientation orientation
	decodeBytes int64
}

func inspectFile(file *io.SectionReader) (imageHeader, error) {
	if file.Size() > maxFileBytes {
		return imageHeader{}, apperror.New(contract.ErrorCodePayloadTooLarge, "image has %d bytes; the maximum is %d", file.Size(), maxFileBytes)
	}
	config, format, err := image.DecodeConfig(newReaderFromStart(file))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return imageHeader{}, errUnsupported
	}

	header := imageHeader{size: image.Pt(config.Width, config.Height), orientation: orientationUpright}
	pixelBytes := float64(rgbaPixelBytes)
	switch {
	case format == "jpeg":
		segments := readJPEGSegments(newReaderFromStart(file))
		header.orientation, pixelBytes = parseOrientation(segments.exif), segments.estimatePixelBytes()
	case format != "png":
		return imageHeader{}, errUnsupported
	case config.ColorModel == color.RGBA64Model || config.ColorModel == color.NRGBA64Model:
		pixelBytes *= 2
	}
	pixelCount := float64(config.Width) * float64(config.Height)
	if pixelCount > maxPixelCount || pixelCount*pixelBytes > maxDecodeBytes {
		return imageHeader{}, apperror.New(contract.ErrorCodePayloadTooLarge, "image of %d×%d pixels is too large", config.Width, config.Height)
	}
	header.decodeBytes = int64(pixelCount * pixelBytes)
	return header, nil
}

// transformImage returns source upright, on white and at most edgePixels long. It uses Transform
// because Scale allocates 32 bytes for each intermediate pixel.
func transformImage(interpolator draw.Interpolator, source image.Image, edgePixels int, turn orientation) *image.RGBA {
	sourceSize := source.Bounds().Size()
	size := fitWithin(turn.getUprightSize(sourceSize), edgePixels)
	target := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(target, target.Rect, image.White, image.Point{}, draw.Src)
	interpolator.Transform(target, turn.getTransform(sourceSize, size), source, source.Bounds(), draw.Over, nil)
	return target
}

func fitWithin(size image.Point, edgePixels int) image.Point {
	longEdge := max(size.X, size.Y)
	if longEdge <= edgePixels {
		return size
	}
	return image.Pt(max(size.X*edgePixels/longEdge, 1), max(size.Y*edgePixels/longEdge, 1))
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG size=%s: %w", source.Bounds().Size(), err)
	}
	return encoded.Bytes(), nil
}

func newReaderFromStart(file *io.SectionReader) io.Reader {
	return io.NewSectionReader(file, 0, file.Size())
}
