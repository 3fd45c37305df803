package mail

import (
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestTLSIsMandatoryUnlessHostIsLoopback(t *testing.T) {
	for smtpURL, expected := range map[string]gomail.TLSPolicy{
		"smtp://mail.example.jp":           gomail.TLSMandatory,
		"smtp://localhost.example.jp:2525": gomail.TLSMandatory,
		"smtp://localhost:2525":            gomail.NoTLS,
		"smtp://[::1]:2525":                gomail.NoTLS,
	} {
		sender, err := NewSender(smtpURL, "yubisaki@example.jp")

		require.NoError(t, err)
		require.Equal(t, expected.String(), sender.client.TLSPolicy(), smtpURL)
	}
}
