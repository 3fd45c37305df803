package apitest

import (
	"io"
	"mime/quotedprintable"
	"net/mail"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds every wait for an asynchronous result; only a failing test reaches it.
const WaitTimeout = 30 * time.Second

const maxUnreadMailCount = 100

var codePattern = regexp.MustCompile(`(?m)^(\d{6}|[A-Z0-9]{10})\r?$`)

// Mailbox is an SMTP server that keeps the text of each mail.
type Mailbox struct {
	url string

	mutex   sync.Mutex
	inboxes map[string]chan string
}

func startMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener := ListenOnLoopback(t)
	mailbox := &Mailbox{url: "smtp://" + listener.Addr().String(), inboxes: map[string]chan string{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	// Serve returns an error when the listener closes.
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return mailbox
}

// ReadMail waits for the oldest unread mail to address and returns its text.
func (m *Mailbox) ReadMail(t testing.TB, address string) string {
	t.Helper()
	select {
	case body := <-m.getInbox(address):
		return body
	case <-time.After(WaitTimeout):
		require.FailNow(t, "no mail arrived", "address=%s timeout=%s", address, WaitTimeout)
		return ""
	}
}

// ReadCode waits for the oldest unread mail to address and returns its code, or "" if it has none.
func (m *Mailbox) ReadCode(t testing.TB, address string) string {
	t.Helper()
	if match := codePattern.FindStringSubmatch(m.ReadMail(t, address)); match != nil {
		return match[1]
	}
	return ""
}

// CountUnreadMail returns the number of unread mails to address.
func (m *Mailbox) CountUnreadMail(address string) int {
	return len(m.getInbox(address))
}

func (m *Mailbox) getInbox(address string) chan string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.inboxes[address] == nil {
		m.inboxes[address] = make(chan string, maxUnreadMailCount)
	}
	return m.inboxes[address]
}

type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mailbox.getInbox(s.recipient) <- string(body)
	return nil
}
