package mail_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/config"
	"gangway/internal/mail"
	"gangway/internal/mail/mailtest"
)

func TestSend_DeliversTextUnchanged(t *testing.T) {
	server := mailtest.NewServer(t)
	sender, err := mail.NewSMTPSender(server.Config)
	require.NoError(t, err)
	expected := mail.Message{To: "deniz@example.com", Subject: "Çağrı\r\nBcc: other@example.com", Body: "İşıköz & <C>\r\n"}

	require.NoError(t, sender.Send(t.Context(), expected))

	assert.Equal(t, []mail.Message{expected}, server.GetMessages(expected.To))
}

func TestSend_TimesOutWhenServerNeverAnswers(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	sender, err := mail.NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "hello@example.com"})
	require.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, sender.Send(ctx, mail.Message{To: "deniz@example.com"}), context.DeadlineExceeded)
}
