package certificate

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/realtime"
)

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

// IssuePendingOfUser runs IssuePending in its own transaction and notifies the user's devices.
func (s *Service) IssuePendingOfUser(ctx context.Context, userID string) error {
	if err := account.RunWithUserLock(s.DB.WithContext(ctx), userID, s.IssuePending); err != nil {
		return err
	}
	s.Hub.Publish(userID, realtime.TopicCertificates)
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
