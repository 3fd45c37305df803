package patient

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"

	"yubisaki/server/internal/text"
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

// spellingReplacer unifies spellings that a search treats as equal. Bank and insurer records write
// small kana in full size, ぢ and づ sound like じ and ず, and a Japanese keyboard types ー for a hyphen.
var spellingReplacer = strings.NewReplacer(
	"ぁ", "あ", "ぃ", "い", "ぅ", "う", "ぇ", "え", "ぉ", "お",
	"っ", "つ", "ゃ", "や", "ゅ", "ゆ", "ょ", "よ", "ゎ", "わ", "ゕ", "か", "ゖ", "け",
	"ぢ", "じ", "づ", "ず",
	"\u2010", "-", "\u2012", "-", "\u2013", "-", "\u2014", "-", "\u2015", "-", "\u2212", "-", "ー", "-",
)

// buildSortKey removes the differences that kana order ignores: width, case, kana script, kanji
// variants, variation selectors, whitespace and invisible characters.
func buildSortKey(value string) string {
	return strings.Map(foldRune, strings.ToLower(text.Normalize(value)))
}

// normalizeSearchText also unifies spellings, so its result does not sort in kana order.
func normalizeSearchText(value string) string {
	return spellingReplacer.Replace(buildSortKey(value))
}

func foldRune(character rune) rune {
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
