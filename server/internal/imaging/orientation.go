package imaging

import (
	"bytes"
	"encoding/binary"
	"image"

	"golang.org/x/image/math/f64"
)

const (
	tiffHeaderBytes    = 8
	tiffEntryBytes     = 12
	exifOrientationTag = 0x0112
)

// orientation is the value of the EXIF tag, 1 to 8.
type orientation uint16

const orientationUpright orientation = 1

// unitTransforms map a point of the stored image to the upright one, both scaled to a unit square.
var unitTransforms = map[orientation]f64.Aff3{
	1: {1, 0, 0, 0, 1, 0},
	2: {-1, 0, 1, 0, 1, 0},
	3: {-1, 0, 1, 0, -1, 1},
	4: {1, 0, 0, 0, -1, 1},
	5: {0, 1, 0, 1, 0, 0},
	6: {0, -1, 1, 1, 0, 0},
	7: {0, -1, 1, -1, 0, 1},
	8: {0, 1, 0, -1, 0, 1},
}

func (o orientation) getUprightSize(storedSize image.Point) image.Point {
	if swapsAxes := unitTransforms[o][0] == 0; swapsAxes {
		return image.Pt(storedSize.Y, storedSize.X)
	}
	return storedSize
}

func (o orientation) getTransform(sourceSize, targetSize image.Point) f64.Aff3 {
	unit := unitTransforms[o]
	sourceWidth, sourceHeight := float64(sourceSize.X), float64(sourceSize.Y)
	width, height := float64(targetSize.X), float64(targetSize.Y)
	return f64.Aff3{
		unit[0] * width / sourceWidth, unit[1] * width / sourceHeight, unit[2] * width,
		unit[3] * height / sourceWidth, unit[4] * height / sourceHeight, unit[5] * height,
	}
}

// parseOrientation reads the first directory of EXIF's TIFF structure. A missing or malformed tag
// counts as upright, since the pixels are still usable.
func parseOrientation(tiff []byte) orientation {
	if len(tiff) < tiffHeaderBytes {
		return orientationUpright
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return orientationUpright
	}

	entryCount, entries := order.Uint16(tiff[directoryOffset:]), tiff[directoryOffset+2:]
	for ; entryCount > 0 && len(entries) >= tiffEntryBytes; entryCount, entries = entryCount-1, entries[tiffEntryBytes:] {
		value := orientation(order.Uint16(entries[8:]))
		if _, isDefined := unitTransforms[value]; isDefined && order.Uint16(entries) == exifOrientationTag {
			return value
		}
	}
	return orientationUpright
}
