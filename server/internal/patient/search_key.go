package patient

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

//go:embed name_variants.json
var nameVariantsJSON []byte

// nameVariants maps a variant kanji to its common form.
var nameVariants = mustParseNameVariants(nameVariantsJSON)

func mustParseNameVariants(data []byte) map[rune]rune {
	var pairs map[string]string
	if err := json.Unmarshal(data, &pairs); err != nil {
		panic(fmt.Errorf("parse name_variants.json: %w", err))
	}
	variants := make(map[rune]rune, len(pairs))
	for variant, common := range pairs {
		variants[[]rune(variant)[0]] = []rune(common)[0]
	}
	return variants
}

// normalizeSearchText removes the differences that a search ignores: width, case, kana script,
// kanji variants, variation selectors and whitespace.
func normalizeSearchText(text string) string {
	return strings.Map(foldSearchRune, strings.ToLower(norm.NFKC.String(text)))
}

func foldSearchRune(character rune) rune {
	if unicode.IsSpace(character) || unicode.Is(unicode.Variation_Selector, character) {
		return -1
	}
	if character >= 'ァ' && character <= 'ヶ' {
		return character - 'ァ' + 'ぁ'
	}
	if common, ok := nameVariants[character]; ok {
		return common
	}
	return character
}

// buildSearchKey separates the fields with a space. A normalized query holds none, so it cannot
// match across two fields.
func buildSearchKey(name, kana, patientNo string) string {
	return normalizeSearchText(name) + " " + normalizeSearchText(kana) + " " + normalizeSearchText(patientNo)
}
