// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"

	"gangway/internal/config"
)

// The app waits 25 seconds for the response to a sign-in request.
const sendTimeout = 20 * time.Second

// ErrUnconfirmed means that the server received the message and did not answer, so it may arrive.
var ErrUnconfirmed = errors.New("the SMTP server did not confirm the message")

// Message is one plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages. After any error but ErrUnconfirmed, the message does not arrive.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	config    config.SMTP
	address   string
	tlsConfig *tls.Config
	from      *netmail.Address
	// domain is that of from. It names this client in EHLO and in message ids.
	domain string
}

// NewSMTPSender returns a sender for the configured server. It does not connect.
func NewSMTPSender(config config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	_, domain, _ := strings.Cut(from.Address, "@")
	return &SMTPSender{
		config:    config,
		address:   net.JoinHostPort(config.Host, strconv.Itoa(config.Port)),
		tlsConfig: &tls.Config{ServerName: config.Host},
		from:      from,
		domain:    domain,
	}, nil
}

// Send makes one attempt. It returns when the server has accepted the message, or after sendTimeout.
//
// It does not use gomail's dialer, which has no deadline, redials without limit and authenticates
// without TLS.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	var deliveryErr error // gomail.Send keeps only the text of this error.
	err := gomail.Send(gomail.SendFunc(func(from string, to []string, content io.WriterTo) error {
		deliveryErr = s.deliver(ctx, from, to[0], content)
		return deliveryErr
	}), s.buildMIMEMessage(message))
	if deliveryErr != nil {
		return errors.Join(deliveryErr, ctx.Err())
	}
	return err
}

func (s *SMTPSender) buildMIMEMessage(message Message) *gomail.Message {
	mimeMessage := gomail.NewMessage()
	mimeMessage.SetAddressHeader("From", s.from.Address, s.from.Name)
	mimeMessage.SetAddressHeader("To", message.To, "")
	mimeMessage.SetHeader("Subject", message.Subject)
	mimeMessage.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.NewString(), s.domain))
	mimeMessage.SetBody("text/plain", message.Body)
	return mimeMessage
}
