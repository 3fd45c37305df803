package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"yubisaki/server/internal/apitest"
	"yubisaki/server/internal/mail"
)

func TestNormalizeAddressMatchesSharedCases(t *testing.T) {
	type emailCase struct {
		Input    string
		Expected *string
	}
	for _, testCase := range apitest.LoadSharedCases[emailCase](t, "email-cases.json") {
		t.Run(testCase.Input, func(t *testing.T) {
			actual, isValid := mail.NormalizeAddress(testCase.Input)

			require.Equal(t, testCase.Expected != nil, isValid)
			if isValid {
				require.Equal(t, *testCase.Expected, actual)
			}
		})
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
