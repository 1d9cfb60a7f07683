package assessment

import (
	"context"
	"fmt"
	"slices"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/bank"
	"gangway/internal/seed"
)

const listedScreeningCount = 20

// ListExams summarizes the user's current attempt of each exam and latest screening tests, newest
// first. A nil studyLang selects both languages.
func (s *Service) ListExams(ctx context.Context, user *account.User, studyLang *api.StudyLang) ([]api.ExamAttempt, error) {
	ranked := s.DB.Model(&examAttempt{}).Where("user_id = ?", user.ID).
		Select("*, row_number() OVER (PARTITION BY bank_id ORDER BY " + currentFirst + ") AS rank")
	if studyLang != nil {
		ranked = ranked.Where("bank_id LIKE ?", *studyLang+"-%")
	}
	var attempts []*examAttempt
	err := s.DB.WithContext(ctx).Table("(?) AS exam_attempts", ranked).Omit("questions").
		Where("rank = 1 OR (bank_id LIKE ? AND rank <= ?)", "%-"+seed.BankScreening, listedScreeningCount).
		Order("sequence_number DESC").Find(&attempts).Error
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
	var certificates map[bank.ID]*api.Certificate
	if slices.ContainsFunc(attempts, func(attempt *examAttempt) bool { return attempt.Passed }) {
		var err error
		if certificates, err = s.Certificates.IndexByBank(ctx, user.ID); err != nil {
			return nil, err
		}
	}
	now := s.Clock.Now()
	summaries := make([]api.ExamAttempt, len(attempts))
	for index, attempt := range attempts {
		summaries[index] = attempt.toSummary(user, now)
		if attempt.Passed {
			summaries[index].Certificate = certificates[attempt.BankID]
		}
	}
	return summaries, nil
}
