package mail_test

import (
	"context"
	"encoding/base64"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/mail"
)

const expectedGreeting = "EHLO gangway.example.com"

var message = mail.Message{To: "deniz@example.com", Subject: "123456"}

func encodeBase64(text string) string {
	return base64.StdEncoding.EncodeToString([]byte(text))
}

func TestSend_MakesOneAttemptWithSendersDomainWhenRelayClosesAfterEHLO(t *testing.T) {
	relay := newFakeRelay()
	relay.replies["EHLO"] = closeConnection

	require.Error(t, relay.start(t).Send(t.Context(), message))

	assert.Equal(t, []string{expectedGreeting}, relay.waitForTranscript())
}

func TestSend_SendsNeitherPasswordNorMessageToRemoteRelayWithoutTLS(t *testing.T) {
	relay := newFakeRelay("AUTH LOGIN")

	require.ErrorContains(t, relay.start(t).Send(t.Context(), message), "SMTP_HOST offers no STARTTLS")

	assert.Equal(t, []string{expectedGreeting}, relay.waitForTranscript())
}

func TestSend_RefusesCertificateOfAnotherHost(t *testing.T) {
	relay := newFakeRelay("STARTTLS", "AUTH PLAIN")
	relay.config.Host = "smtp.invalid"

	require.ErrorContains(t, relay.start(t).Send(t.Context(), message), "certificate")

	assert.Equal(t, []string{expectedGreeting, "STARTTLS"}, relay.waitForTranscript())
}

func TestSend_AuthenticatesAfterSTARTTLS(t *testing.T) {
	relay := newFakeRelay("STARTTLS", "AUTH LOGIN PLAIN")

	require.NoError(t, relay.start(t).Send(t.Context(), message))

	expected := []string{expectedGreeting, "STARTTLS", expectedGreeting, "AUTH PLAIN " + encodeBase64("\x00user\x00secret")}
	assert.Equal(t, expected, relay.waitForTranscript()[:4])
}

func TestSend_UsesLOGINOverImplicitTLS(t *testing.T) {
	relay := newFakeRelay("AUTH LOGIN")
	relay.config.Port = 465
	relay.replies["AUTH"] = "334 " + encodeBase64("Username:")
	relay.replies[encodeBase64("user")] = "334 " + encodeBase64("Password:")
	relay.replies[encodeBase64("secret")] = "235 ok"

	require.NoError(t, relay.start(t).Send(t.Context(), message))

	assert.Subset(t, relay.waitForTranscript(), []string{"AUTH LOGIN", "Subject: 123456"})
}

func TestSend_ClosesConnectionAtTimeoutAndReportsWhetherMessageMayArrive(t *testing.T) {
	for stalledCommand, isUnconfirmedExpected := range map[string]bool{"MAIL": false, ".": true} {
		t.Run(stalledCommand, func(t *testing.T) {
			t.Parallel()
			relay := newFakeRelay()
			relay.config.Host, relay.replies[stalledCommand] = "localhost", noReply
			sender := relay.start(t)
			ctx, cancel := context.WithTimeout(t.Context(), 2*time.Second)
			defer cancel()

			err := sender.Send(ctx, message)

			require.ErrorIs(t, err, context.DeadlineExceeded)
			assert.Equal(t, isUnconfirmedExpected, errors.Is(err, mail.ErrUnconfirmed))
			assert.NotContains(t, relay.waitForTranscript(), "QUIT")
		})
	}
}

func TestSend_DoesNotReportRejectedMessageAsUnconfirmed(t *testing.T) {
	relay := newFakeRelay("STARTTLS")
	relay.replies["."] = "554 rejected"

	err := relay.start(t).Send(t.Context(), message)

	require.ErrorContains(t, err, "554")
	assert.NotErrorIs(t, err, mail.ErrUnconfirmed)
}
