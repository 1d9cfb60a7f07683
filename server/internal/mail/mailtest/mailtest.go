// Package mailtest runs an SMTP server on loopback that records the messages it receives.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"gangway/internal/config"
	"gangway/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Server is an SMTP peer.
type Server struct {
	// Config makes an SMTPSender deliver to this server.
	Config config.SMTP
	// IsRejecting makes the server refuse every message while it is true.
	IsRejecting atomic.Bool

	smtpServer        *smtp.Server
	mutex             sync.Mutex
	messages          map[string][]mail.Message
	confirmationDelay time.Duration
}

// NewServer returns a running server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	server, err := StartServer()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

// StartServer returns a running server that the caller closes.
func StartServer() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{
		Config:   config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Gangway <hello@example.com>"},
		messages: map[string][]mail.Message{},
	}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = server.smtpServer.Serve(listener) }()
	return server, nil
}

// Close stops the server.
func (s *Server) Close() {
	_ = s.smtpServer.Close()
}

// SetConfirmationDelay sets how long the server waits between recording a message and confirming it.
func (s *Server) SetConfirmationDelay(delay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.confirmationDelay = delay
}

func (s *Server) recordMessage(message mail.Message) (confirmationDelay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages[message.To] = append(s.messages[message.To], message)
	return s.confirmationDelay
}

// GetMessages returns the decoded messages that recipient has received, oldest first.
func (s *Server) GetMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages[recipient])
}

// GetSignInCode returns the newest sign-in code that recipient has received, or "".
func (s *Server) GetSignInCode(recipient string) string {
	for _, message := range slices.Backward(s.GetMessages(recipient)) {
		if code := FindSignInCode(message); code != "" {
			return code
		}
	}
	return ""
}

// FindSignInCode returns the sign-in code in message, or "".
func FindSignInCode(message mail.Message) string {
	return codePattern.FindString(message.Subject)
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.IsRejecting.Load() {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure"}
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	time.Sleep(s.server.recordMessage(mail.Message{To: s.recipient, Subject: subject, Body: string(body)}))
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }
