package export

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/rivo/uniseg"
	"golang.org/x/text/unicode/norm"
)

// replaceMissingGlyphs returns text in characters for which hasGlyph is true, losing none silently.
func replaceMissingGlyphs(text string, hasGlyph func(rune) bool) string {
	isMissing := func(character rune) bool { return character != '\n' && !hasGlyph(character) }
	var result strings.Builder
	for clusters := uniseg.NewGraphemes(strings.Map(mapInvisibleRune, text)); clusters.Next(); {
		cluster := clusters.Str()
		// gopdf does not position combining marks. A lone rune stays, since NFC alters some kanji.
		if len(clusters.Runes()) > 1 {
			cluster = norm.NFC.String(cluster)
		}
		for _, character := range cluster {
			if isMissing(character) {
				result.WriteString(describeRune(character, isMissing))
			} else {
				result.WriteRune(character)
			}
		}
	}
	return result.String()
}

// describeRune returns the compatibility form of character, or else its code point. Brackets keep
// 10⁴ from reading as 104; only a subscript digit, as in O₂, is safe without them.
func describeRune(character rune, isMissing func(rune) bool) string {
	compatible := norm.NFKC.String(string(character))
	switch {
	case strings.ContainsFunc(compatible, isMissing):
		return fmt.Sprintf("[%U]", character)
	case character >= '₀' && character <= '₉':
		return compatible
	default:
		return "[" + compatible + "]"
	}
}

// mapInvisibleRune turns a tab into a space and drops the runes that have no shape of their own.
func mapInvisibleRune(character rune) rune {
	switch {
	case character == '\t':
		return ' '
	case character == '\r', character == '\uFFFC', unicode.In(character, unicode.Cf, unicode.Variation_Selector):
		return -1
	default:
		return character
	}
}

// wrapText splits text into lines of at most maxWidth. It breaks where Unicode's line breaking
// algorithm allows, which keeps 。 and 、 off the start of a line, and inside a word only when the
// word is wider than a line.
func wrapText(text string, maxWidth float64, measureWidth func(string) float64) []string {
	var lines []string
	for paragraph := range strings.SplitSeq(text, "\n") {
		line, lineWidth := "", 0.0
		for _, segment := range splitSegments(paragraph, maxWidth, measureWidth) {
			segmentWidth := measureWidth(segment)
			if line != "" && lineWidth+segmentWidth > maxWidth {
				lines = append(lines, line)
				line, lineWidth = "", 0
			}
			line += segment
			lineWidth += segmentWidth
		}
		lines = append(lines, line)
	}
	return lines
}

// splitSegments returns the runs of paragraph that must stay on one line.
func splitSegments(paragraph string, maxWidth float64, measureWidth func(string) float64) []string {
	var segments []string
	for state := -1; paragraph != ""; {
		var segment string
		segment, paragraph, _, state = uniseg.FirstLineSegmentInString(paragraph, state)
		if measureWidth(segment) > maxWidth {
			segments = append(segments, strings.Split(segment, "")...)
		} else {
			segments = append(segments, segment)
		}
	}
	return segments
}
