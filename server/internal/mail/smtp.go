package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"net/textproto"
)

const implicitTLSPort = 465

var errTLSRequired = errors.New("SMTP_HOST offers no STARTTLS, which is required unless it is a loopback address")

// deliver runs one SMTP session. The end of ctx closes its connection.
func (s *SMTPSender) deliver(ctx context.Context, from, to string, content io.WriterTo) error {
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", s.address)
	if err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = conn.Close() })

	client, err := s.startSession(conn)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", err)
	}
	if isOffered, mechanisms := client.Extension("AUTH"); isOffered && s.config.Username != "" {
		if err := client.Auth(selectAuth(mechanisms, s.config)); err != nil {
			return fmt.Errorf("authenticate as SMTP_USERNAME: %w", err)
		}
	}
	if err := transferMessage(client, from, to, content); err != nil {
		return fmt.Errorf("transfer message: %w", err)
	}
	// The message is accepted, so the reply to QUIT is not worth waiting for.
	_, _ = client.Text.Cmd("QUIT")
	return nil
}

// startSession greets the server and returns a client whose connection is encrypted or on loopback.
func (s *SMTPSender) startSession(conn net.Conn) (*smtp.Client, error) {
	hasImplicitTLS := s.config.Port == implicitTLSPort
	if hasImplicitTLS {
		conn = tls.Client(conn, s.tlsConfig)
	}
	client, err := smtp.NewClient(conn, s.config.Host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(s.domain); err != nil || hasImplicitTLS {
		return client, err
	}
	if isOffered, _ := client.Extension("STARTTLS"); isOffered {
		return client, client.StartTLS(s.tlsConfig)
	}
	if s.config.Host != "localhost" && !net.ParseIP(s.config.Host).IsLoopback() {
		return nil, errTLSRequired
	}
	return client, nil
}

func transferMessage(client *smtp.Client, from, to string, content io.WriterTo) error {
	if err := client.Mail(from); err != nil {
		return err
	}
	if err := client.Rcpt(to); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	err = writer.Close()
	if _, isRejected := errors.AsType[*textproto.Error](err); err == nil || isRejected {
		return err
	}
	return fmt.Errorf("%w: %w", ErrUnconfirmed, err)
}
