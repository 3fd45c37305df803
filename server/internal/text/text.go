// Package text cleans up text as people type or dictate it.
package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// invisibleCharacters holds U+FFFC, which dictation leaves behind, and the zero-width spaces and
// directional marks of pasted text. The zero-width joiner is excluded, because emoji need it.
const invisibleCharacters = "\u200B\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2060\u2066\u2067\u2068\u2069\uFEFF\uFFFC"

func isInvisible(character rune) bool {
	return strings.ContainsRune(invisibleCharacters, character)
}

// Trim removes whitespace and invisible characters from both ends of value.
func Trim(value string) string {
	return strings.TrimFunc(value, func(character rune) bool {
		return unicode.IsSpace(character) || isInvisible(character)
	})
}

// Clean trims value and also removes the invisible characters inside it.
func Clean(value string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) {
			return -1
		}
		return character
	}, Trim(value))
}

// Normalize cleans value and converts it to NFKC, which unifies character widths.
func Normalize(value string) string {
	return norm.NFKC.String(Clean(value))
}

// IsBlank reports whether value has no visible character.
func IsBlank(value string) bool {
	return Trim(value) == ""
}
