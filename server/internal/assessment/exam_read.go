package assessment

import (
	"context"
	"fmt"
	"slices"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/certificate"
)

// ListExams summarizes the user's newest attempt of the screening test and of each level.
func (s *Service) ListExams(ctx context.Context, user *account.User, studyLang api.StudyLang) ([]api.ExamAttempt, error) {
	var attempts []*examAttempt
	err := s.DB.WithContext(ctx).Select("DISTINCT ON (level) *").Order("level, sequence_number DESC").
		Find(&attempts, "user_id = ? AND study_lang = ?", user.ID, studyLang).Error
	if err != nil {
		return nil, fmt.Errorf("list attempts: %w", err)
	}
	return s.summarizeAttempts(ctx, user, attempts...)
}

// GetExam returns one of the user's attempts.
func (s *Service) GetExam(ctx context.Context, user *account.User, attemptID string) (api.ExamAttempt, error) {
	attempt, err := findAttempt[examAttempt](s.DB.WithContext(ctx), user.ID, attemptID)
	if err != nil {
		return api.ExamAttempt{}, err
	}
	summaries, err := s.summarizeAttempts(ctx, user, attempt)
	if err != nil {
		return api.ExamAttempt{}, err
	}
	return attempt.addDetails(summaries[0]), nil
}

func (s *Service) summarizeAttempts(ctx context.Context, user *account.User, attempts ...*examAttempt) ([]api.ExamAttempt, error) {
	var certificates api.CertificateList
	if slices.ContainsFunc(attempts, func(attempt *examAttempt) bool { return attempt.Passed }) {
		var err error
		if certificates, err = s.Certificates.ListCertificates(ctx, user); err != nil {
			return nil, err
		}
	}
	now := s.Clock.Now()
	summaries := make([]api.ExamAttempt, len(attempts))
	for index, attempt := range attempts {
		summaries[index] = attempt.toSummary(user.GetEntitlement(now), now)
		if attempt.Passed {
			summaries[index].Certificate = certificate.FindInList(certificates, api.LanguageLevel{StudyLang: attempt.StudyLang, Level: attempt.Level})
		}
	}
	return summaries, nil
}
