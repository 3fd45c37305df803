package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/mail"
)

func TestNormalizeAddressAcceptsWhatPeopleType(t *testing.T) {
	for input, expected := range map[string]string{
		" Sato@Example.jp ": "sato@example.jp",
		"　ｓａｔｏ＠ｅｘａｍｐｌｅ．ｊｐ":       "sato@example.jp",
		"satoーm+1@example。co。jp": "sato-m+1@example.co.jp",
	} {
		actual, isValid := mail.NormalizeAddress(input)

		require.True(t, isValid, input)
		require.Equal(t, expected, actual)
	}
}

func TestNormalizeAddressRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{"", "sato", "sato@example", "さとう@example.jp", "Sato <sato@example.jp>", "a@example.jp,b@example.jp", "a@example.jp\r\nBcc: b@example.jp"} {
		_, isValid := mail.NormalizeAddress(input)

		require.False(t, isValid, input)
	}
}

func FuzzNormalizeAddressIsIdempotent(f *testing.F) {
	f.Add(" Ｓato＠Example。jp ")

	f.Fuzz(func(t *testing.T, input string) {
		if expected, isValid := mail.NormalizeAddress(input); isValid {
			actual, _ := mail.NormalizeAddress(expected)
			require.Equal(t, expected, actual)
		}
	})
}

func TestNewSenderKeepsPasswordOutOfItsError(t *testing.T) {
	_, err := mail.NewSender("smtp://user:hunter2@127.0.0.1:port", "yubisaki@example.jp")

	require.ErrorContains(t, err, "SMTP_URL")
	require.NotContains(t, err.Error(), "hunter2")
}
