package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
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

func TestSubmitExam_IssuesACertificateFor23Correct(t *testing.T) {
	t.Parallel()

	actual := newExamCandidate(t, "Çağrı İşıköz").takeExam(23).Certificate

	assert.Regexp(t, `^[A-Z2-9]{10}$`, actual.Code)
	assert.Equal(t, "Çağrı İşıköz", actual.NameOnCertificate)
	assert.Equal(t, apptest.PublicURL+"/verify/"+actual.Code, actual.VerificationURL)
}

func TestIssueCertificate_RequiresAPassedExam(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.takeExam(20)

	candidate.Post("/certificates", a1ExamBody).RequireError(http.StatusForbidden, "exam_not_passed")
}

func TestIssueCertificate_WaitsForTheCertificateName(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	require.Nil(t, candidate.takeExam(23).Certificate)
	assert.Equal(t, []api.LanguageLevel{{StudyLang: api.StudyLangEn, Level: api.LevelA1}}, candidate.listCertificates().Unissued)
	candidate.Post("/certificates", a1ExamBody).RequireError(http.StatusConflict, "certificate_name_required")

	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"})
	statuses := apptest.CountParallelStatuses(10, func() *apptest.Response { return candidate.Post("/certificates", a1ExamBody) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	assert.Len(t, candidate.listCertificates().Certificates, 1)
}

func TestUpdateMe_IssuesTheWaitingCertificateWithTheFirstName(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	candidate.takeExam(23)

	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Kaya"})
	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Yılmaz"})

	assert.Equal(t, "Deniz Kaya", candidate.listCertificates().Certificates[0].NameOnCertificate)
}

func TestSync_IssuesTheWaitingCertificateWithTheFirstName(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	candidate.takeExam(23)
	fields := apptest.JSON{"settings": apptest.JSON{"certificateName": "Deniz Kaya"}}

	candidate.server.Sync(candidate.Client, apptest.NewEvent("settings_changed", candidate.server.Clock.Now(), fields))
	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Yılmaz"})

	assert.Equal(t, "Deniz Kaya", candidate.listCertificates().Certificates[0].NameOnCertificate)
}

func TestIssueCertificate_KeepsTheFirstCertificateAfterARenameAndASecondPass(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.server.GrantPlan(candidate.Client, api.PaidTierPremium, 1)
	expected := candidate.takeExam(23).Certificate

	candidate.Patch("/me", apptest.JSON{"certificateName": "Deniz Yılmaz"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, candidate.takeExam(30).Certificate)
}

func TestListCertificates_IncludesAnAbandonedPassWithoutTheBackgroundJob(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.startExamWithAnswers(21)

	candidate.server.Clock.Advance(examDuration)

	assert.Len(t, candidate.listCertificates().Certificates, 1)
}

func TestListCertificates_OmitsAnotherLearnersCertificates(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.takeExam(23)

	response := candidate.server.SignIn("other@example.com").Get("/certificates")

	assert.JSONEq(t, `{"certificates": [], "unissued": []}`, string(response.Body))
}

func TestSendPendingMail_SendsTheLinkOnce(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	certificate := candidate.takeExam(23).Certificate
	mailer := &fakeCertificateMailer{}

	for range 2 {
		require.NoError(t, candidate.server.App.Certificates.SendPendingMail(t.Context(), mailer))
		candidate.server.Clock.Advance(time.Hour)
	}

	require.Len(t, mailer.messages, 1)
	assert.Equal(t, signInEmail, mailer.messages[0].To)
	assert.Contains(t, mailer.messages[0].Body, certificate.VerificationURL)
}

func TestSendPendingMail_RetriesARefusedAddressWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	first := newExamCandidate(t, "Deniz Kaya")
	server := first.server
	second := addExamCandidate(server, "other@example.com", "Ece Demir")
	first.takeExam(23)
	second.takeExam(23)
	mailer := &fakeCertificateMailer{refusedAddress: signInEmail}

	require.ErrorContains(t, server.App.Certificates.SendPendingMail(t.Context(), mailer), "mailbox unavailable")
	assert.Len(t, mailer.messages, 1)

	mailer.refusedAddress = ""
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.App.Certificates.SendPendingMail(t.Context(), mailer))
	assert.Len(t, mailer.messages, 2)
}
