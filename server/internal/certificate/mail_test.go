package certificate_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/mail"
)

// fakeCertificateMailer refuses refusedAddress and keeps the other messages.
type fakeCertificateMailer struct {
	refusedAddress string
	messages       []mail.Message
}

func (m *fakeCertificateMailer) Send(_ context.Context, message mail.Message) error {
	if message.To == m.refusedAddress {
		return errors.New("mailbox unavailable")
	}
	m.messages = append(m.messages, message)
	return nil
}

func TestSendPendingMail_SendsTheVerificationURLOnce(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	certificate := candidate.TakeExam(apptest.A1Exam, 23).Certificate
	mailer := &fakeCertificateMailer{}

	for range 2 {
		require.NoError(t, candidate.Server.App.Certificates.SendPendingMail(t.Context(), mailer))
		candidate.Server.Clock.Advance(time.Hour)
	}

	require.Len(t, mailer.messages, 1)
	assert.Equal(t, apptest.CandidateEmail, mailer.messages[0].To)
	assert.Contains(t, mailer.messages[0].Body, certificate.VerificationURL)
}

func TestSendPendingMail_RetriesARefusedAddressWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	first := apptest.NewExamCandidate(t, "Deniz Kaya")
	server := first.Server
	second := server.AddExamCandidate("other@example.com", "Ece Demir")
	first.TakeExam(apptest.A1Exam, 23)
	second.TakeExam(apptest.A1Exam, 23)
	mailer := &fakeCertificateMailer{refusedAddress: apptest.CandidateEmail}

	require.ErrorContains(t, server.App.Certificates.SendPendingMail(t.Context(), mailer), "mailbox unavailable")
	assert.Len(t, mailer.messages, 1)

	mailer.refusedAddress = ""
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.App.Certificates.SendPendingMail(t.Context(), mailer))
	assert.Len(t, mailer.messages, 2)
}

func TestSendPendingMail_NamesThePositionInTheHoldersLanguage(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.Patch("/me", apptest.JSON{"explainLang": "tr"})
	candidate.TakeExam(apptest.RestaurantExam, 23)
	mailer := &fakeCertificateMailer{}

	require.NoError(t, candidate.Server.App.Certificates.SendPendingMail(t.Context(), mailer))

	assert.Equal(t, "Gangway sertifikanız: Restoran İngilizcesi", mailer.messages[0].Subject)
}
