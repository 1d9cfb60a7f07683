package certificate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/bank"
	"gangway/internal/realtime"
)

var (
	errExamNotPassed = apperror.New(apperror.KindForbidden, "exam_not_passed", "the learner has not passed this exam")
	errRevoked       = apperror.New(apperror.KindConflict, "certificate_revoked", "the operator revoked this certificate")
	errNameRequired  = apperror.New(apperror.KindConflict, "certificate_name_required", "certificateName must be set before a certificate is issued")
)

// RequestCertificate returns the certificate of an exam that the user has passed, with the request's
// certificateName if it has to be issued. The user's own certificateName is the default.
func (s *Service) RequestCertificate(ctx context.Context, userID string, request api.CertificateRequest) (certificate api.Certificate, err error) {
	bankID, err := bank.NewExamID(api.ExamSubject{StudyLang: request.StudyLang, Level: request.Level, Position: request.Position})
	if err != nil {
		return api.Certificate{}, err
	}
	err = account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, user *account.User) error {
		passedBankIDs, err := ListPassedBanks(tx, userID)
		if err != nil {
			return err
		}
		if !slices.Contains(passedBankIDs, bankID) {
			return errExamNotPassed
		}
		name := user.CertificateName
		if request.CertificateName != nil {
			if name, err = account.NormalizeCertificateName(*request.CertificateName); err != nil {
				return err
			}
		}
		certificate, err = s.Issue(tx, userID, bankID, name, request.UtcOffsetMinutes)
		if certificate.Revoked {
			return errRevoked
		}
		return err
	})
	if err != nil {
		return api.Certificate{}, fmt.Errorf("request certificate of %s: %w", bankID, err)
	}
	s.Hub.Publish(userID, realtime.TopicCertificates)
	return certificate, nil
}

// Issue is the only creator of certificates. It returns the user's existing certificate of bankID
// unchanged. tx must hold the user's lock, and the user must have passed the exam.
func (s *Service) Issue(tx *gorm.DB, userID string, bankID bank.ID, name string, utcOffsetMinutes int) (api.Certificate, error) {
	var row certificateRow
	if result := tx.Find(&row, "user_id = ? AND bank_id = ?", userID, bankID); result.Error != nil || result.RowsAffected > 0 {
		return s.toAPI(row), result.Error
	}
	if !account.IsValidCertificateName(name) {
		return api.Certificate{}, errNameRequired
	}
	now := s.Clock.Now()
	row = certificateRow{
		ID:                uuid.NewString(),
		Code:              generateCode(),
		UserID:            &userID,
		NameOnCertificate: name,
		BankID:            bankID,
		IssuedAt:          now,
		IssueDate:         civil.DateOf(now.In(time.FixedZone("", 60*utcOffsetMinutes))),
		MailDueAt:         &now,
	}
	return s.toAPI(row), tx.Create(&row).Error
}
