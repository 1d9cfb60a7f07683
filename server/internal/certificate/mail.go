package certificate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gangway/api"
	"gangway/internal/mail"
)

const (
	mailRetryInterval = 30 * time.Minute
	// maxMailAge ends the retries for an address that the mail server keeps refusing.
	maxMailAge = 7 * 24 * time.Hour
)

// LanguageNames gives the name of each study language in each explanation language.
var LanguageNames = map[api.ExplainLang]map[api.StudyLang]string{
	api.ExplainLangEn: {api.StudyLangEn: "English", api.StudyLangDe: "German"},
	api.ExplainLangTr: {api.StudyLangEn: "İngilizce", api.StudyLangDe: "Almanca"},
}

var messageFormats = map[api.ExplainLang]struct{ subject, body string }{
	api.ExplainLangEn: {
		subject: "Your Gangway certificate: %s",
		body: "Congratulations, %s!\n\n" +
			"You passed the %s exam. Your certificate code is %s.\n\n" +
			"Add this link to your CV or send it to an agency. Anyone can use it to check your certificate:\n%s\n\n" +
			"The exam was taken online without supervision. The certificate follows CEFR levels; it is not an official CEFR certificate.\n",
	},
	api.ExplainLangTr: {
		subject: "Gangway sertifikanız: %s",
		body: "Tebrikler, %s!\n\n" +
			"%s sınavını geçtiniz. Sertifika kodunuz: %s\n\n" +
			"Bu bağlantıyı özgeçmişinize ekleyebilir ya da acenteye gönderebilirsiniz. Bağlantıyı açan herkes sertifikanızı doğrulayabilir:\n%s\n\n" +
			"Sınav çevrim içi ve gözetimsiz yapılmıştır. Sertifika CEFR seviyelerini izler; resmî bir CEFR sertifikası değildir.\n",
	},
}

type pendingMail struct {
	Certificate certificateRow `gorm:"embedded"`
	Email       string
	ExplainLang api.ExplainLang
}

// SendPendingMail e-mails each new certificate to its holder. A message that fails blocks no other
// and is due again after mailRetryInterval. Several instances may run this at once.
func (s *Service) SendPendingMail(ctx context.Context, sender mail.Sender) error {
	var errs []error
	for {
		pending, err := s.claimPendingMail(ctx)
		if pending == nil {
			return errors.Join(append(errs, err)...)
		}
		if err := s.sendMail(ctx, sender, pending); err != nil {
			errs = append(errs, fmt.Errorf("mail certificate %s: %w", pending.Certificate.ID, err))
		}
	}
}

// claimPendingMail postpones one due message, so that no other instance sends it. It returns nil if
// none is due.
func (s *Service) claimPendingMail(ctx context.Context) (*pendingMail, error) {
	now := s.Clock.Now()
	var pending pendingMail
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE certificates SET mail_due_at = CASE WHEN issued_at > ? THEN ?::timestamptz END
		FROM users
		WHERE users.id = user_id
			AND certificates.id = (SELECT id FROM certificates WHERE mail_due_at <= ? LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING certificates.*, email, explain_lang`, now.Add(-maxMailAge), now.Add(mailRetryInterval), now).Scan(&pending)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &pending, nil
}

func (s *Service) sendMail(ctx context.Context, sender mail.Sender, pending *pendingMail) error {
	certificate, formats := s.toAPI(pending.Certificate), messageFormats[pending.ExplainLang]
	examName := fmt.Sprintf("%s %s", LanguageNames[pending.ExplainLang][certificate.StudyLang], certificate.Level)
	err := sender.Send(ctx, mail.Message{
		To:      pending.Email,
		Subject: fmt.Sprintf(formats.subject, examName),
		Body:    fmt.Sprintf(formats.body, certificate.NameOnCertificate, examName, certificate.Code, certificate.VerificationURL),
	})
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&pending.Certificate).Update("mail_due_at", nil).Error
}
