// Package text cleans up text as people type or dictate it.
package text

import (
	"strings"
	"unicode"
)

// isInvisible also covers U+FFFC, which dictation leaves behind, and zero-width spaces.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || character == '\uFFFC' || character == '\u200B' || character == '\uFEFF'
}

// Trim removes invisible characters from both ends of value.
func Trim(value string) string {
	return strings.TrimFunc(value, isInvisible)
}

// IsBlank reports whether value has no visible character.
func IsBlank(value string) bool {
	return Trim(value) == ""
}
