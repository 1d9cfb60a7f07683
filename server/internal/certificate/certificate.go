// Package certificate issues, lists and revokes level certificates.
package certificate

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/clock"
	"gangway/internal/realtime"
)

var (
	errExamNotPassed = apperror.New(apperror.KindForbidden, "exam_not_passed", "the learner has not passed the exam of this studyLang and level")
	errNameRequired  = apperror.New(apperror.KindConflict, "certificate_name_required", "certificateName must be set before a certificate is issued")
)

// Service implements the certificate operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Hub   *realtime.Hub
	// PublicURL is the base of verification links.
	PublicURL string
}

type certificateRow struct {
	ID                string
	Code              string
	UserID            *string
	NameOnCertificate string
	StudyLang         api.StudyLang
	Level             api.Level
	IssuedAt          time.Time
	Revoked           bool
	MailDueAt         *time.Time
}

func (certificateRow) TableName() string { return "certificates" }

// ListCertificates returns the user's certificates. It first issues any that a failure left
// unissued when the certificateName was set.
func (s *Service) ListCertificates(ctx context.Context, user *account.User) (api.CertificateList, error) {
	db := s.DB.WithContext(ctx)
	unissued, err := listUnissued(db, user.ID)
	if err != nil {
		return api.CertificateList{}, err
	}
	if len(unissued) > 0 && user.CertificateName != "" {
		if err := s.IssuePendingOfUser(ctx, user.ID); err != nil {
			return api.CertificateList{}, err
		}
		unissued = []api.LanguageLevel{}
	}
	certificates, err := s.findCertificates(db.Where("user_id = ?", user.ID))
	return api.CertificateList{Certificates: certificates, Unissued: unissued}, err
}

// FindInList returns nil if list has no certificate for exam.
func FindInList(list api.CertificateList, exam api.LanguageLevel) *api.Certificate {
	for _, certificate := range list.Certificates {
		if certificate.StudyLang == exam.StudyLang && certificate.Level == exam.Level {
			return &certificate
		}
	}
	return nil
}

// FindByCodes returns the certificates, revoked ones included, of the normalized codes that exist.
func (s *Service) FindByCodes(ctx context.Context, codes []string) ([]api.Certificate, error) {
	return s.findCertificates(s.DB.WithContext(ctx).Where("code IN ?", codes))
}

// RevokeAll revokes a user's certificates and erases the personal data on them.
func RevokeAll(tx *gorm.DB, userID string) error {
	columns := map[string]any{"revoked": true, "user_id": nil, "name_on_certificate": "", "mail_due_at": nil}
	return tx.Model(&certificateRow{}).Where("user_id = ?", userID).Updates(columns).Error
}

func (s *Service) findCertificates(query *gorm.DB) ([]api.Certificate, error) {
	var rows []certificateRow
	if err := query.Order("issued_at DESC, level DESC").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read certificates: %w", err)
	}
	certificates := make([]api.Certificate, len(rows))
	for index, row := range rows {
		certificates[index] = s.toAPI(row)
	}
	return certificates, nil
}

func (s *Service) toAPI(row certificateRow) api.Certificate {
	return api.Certificate{
		ID:                row.ID,
		Code:              row.Code,
		NameOnCertificate: row.NameOnCertificate,
		StudyLang:         row.StudyLang,
		Level:             row.Level,
		IssuedAt:          row.IssuedAt,
		Revoked:           row.Revoked,
		VerificationURL:   s.PublicURL + "/verify/" + row.Code,
	}
}
