// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

var defaultPorts = map[string]int{"smtp": 587, "smtps": 465}

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers each message on a connection of its own.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender parses smtpURL: smtp://user:password@host:port for STARTTLS, or smtps:// for implicit
// TLS. Only a loopback host is reached without TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM=%q: %w", from, err)
	}
	// The parser's error quotes the URL, password included.
	parsed, err := url.Parse(smtpURL)
	if err != nil || defaultPorts[parsed.Scheme] == 0 {
		return nil, errors.New("parse SMTP_URL: expected smtp://host:port or smtps://host:port")
	}
	client, err := gomail.NewClient(parsed.Hostname(), buildClientOptions(parsed)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client host=%s: %w", parsed.Host, err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(smtpURL *url.URL) []gomail.Option {
	port, err := strconv.Atoi(smtpURL.Port())
	if err != nil {
		port = defaultPorts[smtpURL.Scheme]
	}
	options := []gomail.Option{gomail.WithPort(port)}
	switch {
	case smtpURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case smtpURL.Hostname() == "localhost" || net.ParseIP(smtpURL.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password))
	}
	return options
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	mail := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(mail.From(s.from), mail.To(message.To)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	mail.Subject("【ゆびさき】" + message.Subject)
	mail.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, mail); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
