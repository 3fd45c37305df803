package patient

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func FuzzFormatPhoneIsIdempotent(f *testing.F) {
	for _, seed := range []string{"03-1234-5678", "+81 90 1234 5678", "０９０ー１２３４−５６７８", "0120123456", "+", "0\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, isValid := formatPhone(input)
		actual, isStillValid := formatPhone(expected)

		require.Equal(t, isValid, isStillValid)
		require.Equal(t, expected, actual)
	})
}

func FuzzSearchTextHoldsNoFieldSeparator(f *testing.F) {
	for _, seed := range []string{"ヤマダ　タロウ", "ﾔﾏﾀﾞ", "゛", "辻\U000E0100", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		actual := normalizeSearchText(input)

		require.True(t, utf8.ValidString(actual))
		require.NotContains(t, actual, " ")
	})
}
