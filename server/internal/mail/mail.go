// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"

	"gangway/internal/config"
)

const (
	sendTimeout = 10 * time.Second
	// gomail cannot cancel an exchange, so this bounds the sockets that a stalled server can hold.
	maxConcurrentSends = 64
)

// Message is one plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	config    config.SMTP
	from      *netmail.Address
	semaphore chan struct{}
}

// NewSMTPSender returns a sender for the configured server. It does not connect.
func NewSMTPSender(config config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &SMTPSender{config: config, from: from, semaphore: make(chan struct{}, maxConcurrentSends)}, nil
}

// Send returns when the server has accepted the message, or after sendTimeout.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	select {
	case s.semaphore <- struct{}{}:
	case <-ctx.Done():
		return fmt.Errorf("wait for a free SMTP connection: %w", ctx.Err())
	}
	result := make(chan error, 1)
	go func() {
		defer func() { <-s.semaphore }()
		// A gomail.Dialer modifies itself while dialing, so it cannot be shared.
		dialer := gomail.NewDialer(s.config.Host, s.config.Port, s.config.Username, s.config.Password)
		result <- dialer.DialAndSend(s.buildMIMEMessage(message))
	}()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for the SMTP server: %w", ctx.Err())
	}
}

func (s *SMTPSender) buildMIMEMessage(message Message) *gomail.Message {
	_, domain, _ := strings.Cut(s.from.Address, "@")
	mimeMessage := gomail.NewMessage()
	mimeMessage.SetAddressHeader("From", s.from.Address, s.from.Name)
	mimeMessage.SetAddressHeader("To", message.To, "")
	mimeMessage.SetHeader("Subject", message.Subject)
	mimeMessage.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.NewString(), domain))
	mimeMessage.SetBody("text/plain", message.Body)
	return mimeMessage
}
