package imaging

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"io"
)

const (
	markerPrefix           = 0xFF
	markerBaselineFrame    = 0xC0
	markerExtendedFrame    = 0xC1
	markerProgressiveFrame = 0xC2
	markerFirstRestart     = 0xD0
	markerStartOfImage     = 0xD8
	markerStartOfScan      = 0xDA
	markerApplication1     = 0xE1

	frameHeaderBytes    = 6
	frameComponentBytes = 3
	// progressiveSampleBytes adds the int32 coefficient that the decoder keeps for each sample.
	progressiveSampleBytes = 5
)

// jpegSegments holds what image/jpeg reads or skips without exposing it.
type jpegSegments struct {
	exif          []byte
	frame         []byte
	isProgressive bool
}

// readJPEGSegments reads up to the first scan, or up to the first malformed segment.
func readJPEGSegments(source io.Reader) jpegSegments {
	var segments jpegSegments
	reader := bufio.NewReader(source)
	for {
		marker, payload, err := readSegment(reader)
		if err != nil || marker == markerStartOfScan {
			return segments
		}
		switch marker {
		case markerBaselineFrame, markerExtendedFrame, markerProgressiveFrame:
			segments.frame, segments.isProgressive = payload, marker == markerProgressiveFrame
		case markerApplication1:
			if exif, isEXIF := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); isEXIF {
				segments.exif = exif
			}
		}
	}
}

// readSegment skips stray bytes, fill bytes and markers without a payload, as image/jpeg does.
func readSegment(reader *bufio.Reader) (marker byte, payload []byte, err error) {
	var previous byte
	for previous != markerPrefix || marker == 0 || marker == markerPrefix || (marker >= markerFirstRestart && marker <= markerStartOfImage) {
		previous = marker
		if marker, err = reader.ReadByte(); err != nil {
			return 0, nil, err
		}
	}
	// The length counts its own two bytes.
	var length uint16
	if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
		return 0, nil, err
	}
	payload = make([]byte, max(int(length)-2, 0))
	_, err = io.ReadFull(reader, payload)
	return marker, payload, err
}

// estimatePixelBytes returns the memory that decoding takes per pixel.
func (s jpegSegments) estimatePixelBytes() float64 {
	sampleCount, maxSampleCount := 0, 1
	for offset := frameHeaderBytes + 1; offset < len(s.frame); offset += frameComponentBytes {
		horizontal, vertical := int(s.frame[offset]>>4), int(s.frame[offset]&0x0F)
		sampleCount += horizontal * vertical
		maxSampleCount = max(maxSampleCount, horizontal*vertical)
	}
	samplesPerPixel := float64(sampleCount) / float64(maxSampleCount)
	if s.isProgressive {
		return samplesPerPixel * progressiveSampleBytes
	}
	return samplesPerPixel
}
