package assessment

import (
	"context"
	"fmt"

	"gangway/api"
	"gangway/internal/account"
)

// ListAllAttempts returns every exam and screening attempt of the user with its answers, oldest first.
func (s *Service) ListAllAttempts(ctx context.Context, user *account.User) ([]api.ExamAttempt, error) {
	var attempts []*examAttempt
	if err := s.DB.WithContext(ctx).Omit("questions").Order("sequence_number").Find(&attempts, "user_id = ?", user.ID).Error; err != nil {
		return nil, fmt.Errorf("list all attempts: %w", err)
	}
	summaries := make([]api.ExamAttempt, len(attempts))
	for index, attempt := range attempts {
		summaries[index] = attempt.toSummary(user, s.Clock.Now())
		summaries[index].Answers, summaries[index].AnswerTimesMs = &attempt.Answers, &attempt.AnswerTimesMs
	}
	return summaries, nil
}

// ListPlacements returns the user's submitted placement tests, oldest first.
func (s *Service) ListPlacements(ctx context.Context, userID string) ([]api.PlacementRecord, error) {
	var attempts []placementAttempt
	if err := s.DB.WithContext(ctx).Omit("questions").Order("taken_at").Find(&attempts, "user_id = ? AND taken_at IS NOT NULL", userID).Error; err != nil {
		return nil, fmt.Errorf("list placements: %w", err)
	}
	records := make([]api.PlacementRecord, len(attempts))
	for index, attempt := range attempts {
		records[index] = api.PlacementRecord{
			StudyLang: attempt.StudyLang, Answers: attempt.Answers, Correct: attempt.CorrectCount, Level: *attempt.Level, TakenAt: *attempt.TakenAt,
		}
	}
	return records, nil
}
