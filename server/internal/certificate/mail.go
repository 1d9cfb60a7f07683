package certificate

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/mail"
)

const (
	mailRetryInterval = 30 * time.Minute
	// maxMailAge ends the retries for an address that the mail server keeps refusing.
	maxMailAge = 7 * 24 * time.Hour
)

var messageFormats = map[api.ExplainLang]struct{ subject, body string }{
	api.ExplainLangEn: {
		subject: "Your Gangway certificate: %s",
		body: "Congratulations, %s!\n\n" +
			"You passed the %s exam. Your certificate code is %s.\n\n" +
			"Add this link to your CV or send it to an agency. Anyone can use it to check your certificate:\n%s\n\n" +
			"The exam was taken online without supervision. It tests neither speaking nor writing, and is not an official CEFR exam.\n",
	},
	api.ExplainLangTr: {
		subject: "Gangway sertifikanız: %s",
		body: "Tebrikler, %s!\n\n" +
			"%s sınavını geçtiniz. Sertifika kodunuz: %s\n\n" +
			"Bu bağlantıyı özgeçmişinize ekleyebilir ya da acenteye gönderebilirsiniz. Bağlantıyı açan herkes sertifikanızı doğrulayabilir:\n%s\n\n" +
			"Sınav çevrim içi ve gözetimsiz yapılmıştır. Konuşma ve yazmayı ölçmez; resmî bir CEFR sınavı değildir.\n",
	},
}

// SendPendingMail e-mails each new certificate to its holder. A message that fails blocks no other
// and is due again after mailRetryInterval. Several instances may run this at once.
func (s *Service) SendPendingMail(ctx context.Context, sender mail.Sender) error {
	var errs []error
	for {
		row, err := s.claimPendingMail(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errors.Join(errs...)
		}
		if err != nil {
			return errors.Join(append(errs, err)...)
		}
		if err := s.sendMail(ctx, sender, row); err != nil {
			errs = append(errs, fmt.Errorf("mail certificate %s: %w", row.ID, err))
		}
	}
}

// claimPendingMail postpones one due message, so that no other instance sends it. It returns
// gorm.ErrRecordNotFound if none is due.
func (s *Service) claimPendingMail(ctx context.Context) (row certificateRow, err error) {
	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
		if err := tx.Clauses(lock).Take(&row, "mail_due_at <= ?", now).Error; err != nil {
			return err
		}
		var nextDueAt *time.Time
		if now.Sub(row.IssuedAt) < maxMailAge {
			nextDueAt = new(now.Add(mailRetryInterval))
		}
		return tx.Model(&row).Update("mail_due_at", nextDueAt).Error
	})
	return row, err
}

func (s *Service) sendMail(ctx context.Context, sender mail.Sender, row certificateRow) error {
	db := s.DB.WithContext(ctx)
	var holder account.User
	if err := db.Select("email", "explain_lang").Take(&holder, "id = ?", row.UserID).Error; err != nil {
		return fmt.Errorf("read holder: %w", err)
	}
	certificate, formats := s.toAPI(row), messageFormats[holder.ExplainLang]
	subject := FormatSubject(certificate, holder.ExplainLang)
	err := sender.Send(ctx, mail.Message{
		To:      holder.Email,
		Subject: fmt.Sprintf(formats.subject, subject),
		Body:    fmt.Sprintf(formats.body, certificate.NameOnCertificate, subject, certificate.Code, certificate.VerificationURL),
	})
	if err != nil {
		return err
	}
	return db.Model(&row).Update("mail_due_at", nil).Error
}
