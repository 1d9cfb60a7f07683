// Package certificate issues, lists and revokes level certificates.
package certificate

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/clock"
	"gangway/internal/realtime"
)

var (
	errExamNotPassed = apperror.New(http.StatusForbidden, "exam_not_passed", "the learner has not passed the exam of this studyLang and level")
	errNameRequired  = apperror.New(http.StatusConflict, "certificate_name_required", "certificateName must be set before a certificate is issued")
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

// ListCertificates returns the user's certificates. It first issues those that were waiting for a
// certificateName that is now set.
func (s *Service) ListCertificates(ctx context.Context, user *account.User) (api.CertificateList, error) {
	db := s.DB.WithContext(ctx)
	unissued, err := listUnissued(db, user.ID)
	if err != nil {
		return api.CertificateList{}, err
	}
	if len(unissued) > 0 && user.CertificateName != "" {
		if err := account.RunWithUserLock(db, user.ID, s.IssuePending); err != nil {
			return api.CertificateList{}, err
		}
		s.Hub.Publish(user.ID, realtime.TopicCertificates)
		unissued = []api.LanguageLevel{}
	}
	certificates, err := s.findCertificates(db.Where("user_id = ?", user.ID))
	return api.CertificateList{Certificates: certificates, Unissued: unissued}, err
}

// IssueCertificate returns the user's one certificate for a passed exam, which it issues if necessary.
func (s *Service) IssueCertificate(ctx context.Context, user *account.User, exam api.LanguageLevel) (*api.Certificate, error) {
	list, err := s.ListCertificates(ctx, user)
	if err != nil {
		return nil, err
	}
	if certificate := FindInList(list, exam); certificate != nil {
		return certificate, nil
	}
	if slices.Contains(list.Unissued, exam) {
		return nil, errNameRequired
	}
	return nil, errExamNotPassed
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

// IssuePending issues a certificate for each passed exam that has none, provided that the user has
// a certificateName. tx must hold the user's lock.
func (s *Service) IssuePending(tx *gorm.DB, user *account.User) error {
	if user.CertificateName == "" {
		return nil
	}
	unissued, err := listUnissued(tx, user.ID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	for _, exam := range unissued {
		err := tx.Create(&certificateRow{
			ID:                uuid.NewString(),
			Code:              generateCode(),
			UserID:            &user.ID,
			NameOnCertificate: user.CertificateName,
			StudyLang:         exam.StudyLang,
			Level:             exam.Level,
			IssuedAt:          now,
			MailDueAt:         &now,
		}).Error
		if err != nil {
			return fmt.Errorf("issue certificate: %w", err)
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

func listUnissued(db *gorm.DB, userID string) ([]api.LanguageLevel, error) {
	exams := []api.LanguageLevel{}
	err := db.Raw(`
		SELECT study_lang, level FROM exam_attempts WHERE user_id = ? AND passed
		EXCEPT SELECT study_lang, level FROM certificates WHERE user_id = ?
		ORDER BY study_lang, level`, userID, userID).Scan(&exams).Error
	if err != nil {
		return nil, fmt.Errorf("list passed exams without a certificate: %w", err)
	}
	return exams, nil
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
