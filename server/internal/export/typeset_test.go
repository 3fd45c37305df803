package export

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func countRunes(text string) float64 {
	return float64(utf8.RuneCountInString(text))
}

func TestWrapTextKeepsPunctuationOffLineStart(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{"発赤な", "し。"}, wrapText("発赤なし。", 4, countRunes))
}

func TestWrapTextKeepsEmptyLines(t *testing.T) {
	t.Parallel()
	require.Equal(t, []string{"a", "", "b"}, wrapText("a\n\nb", 4, countRunes))
}

func TestMissingSuperscriptDoesNotChangeNumber(t *testing.T) {
	t.Parallel()
	isASCII := func(character rune) bool { return character < utf8.RuneSelf }

	require.Equal(t, "5x10[4]", replaceMissingGlyphs("5x10⁴", isASCII))
}

func FuzzWrapTextLosesNothingAndFits(f *testing.F) {
	for _, seed := range []string{"褥瘡洗浄、軟膏塗布。", "https://example.jp/long/path", "。。。。。。。。", "a  \n\n b", "𠮷👨‍👩‍👧"} {
		f.Add(seed)
	}
	const maxWidth = 5.0
	f.Fuzz(func(t *testing.T, input string) {
		text := strings.ToValidUTF8(input, "")

		lines := wrapText(text, maxWidth, countRunes)

		require.Equal(t, strings.ReplaceAll(text, "\n", ""), strings.Join(lines, ""))
		for _, line := range lines {
			require.LessOrEqual(t, countRunes(line), maxWidth)
		}
	})
}

func FuzzFormDrawsAnyText(f *testing.F) {
	for _, seed := range []string{"", "O₂ 😊", "\x01\u2028\uFFFF\U0010FFFF", "(\\)", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		surface, err := newCanvas()
		require.NoError(t, err)
		output := &form{canvas: surface, title: documentTitle}
		output.startSheet(text)
		output.addTextField("記録", text)

		_, err = output.finish()

		require.NoError(t, err)
	})
}
