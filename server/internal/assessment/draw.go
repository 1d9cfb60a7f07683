package assessment

import (
	"fmt"
	"math/rand/v2"
	"slices"

	"gorm.io/gorm"

	"gangway/internal/catalog"
	"gangway/internal/seed"
)

// drawTest draws from a published bank. previousAttempts selects the learner's attempts on that bank.
func drawTest(tx *gorm.DB, key seed.BankKey, previousAttempts *gorm.DB) (questionList, error) {
	bank, err := catalog.ListBankQuestions(tx, key)
	if err != nil {
		return nil, err
	}
	if len(bank) == 0 {
		return nil, errTestUnavailable
	}
	var seenIDs []string
	if err := previousAttempts.Select("jsonb_array_elements(questions) ->> 'id'").Scan(&seenIDs).Error; err != nil {
		return nil, fmt.Errorf("read previously drawn questions: %w", err)
	}
	return drawQuestions(bank, key.Quotas(), seenIDs), nil
}

// drawQuestions fills each quota at random, from the questions that seenIDs lists least often. The
// import guarantees that bank has enough of each group.
func drawQuestions(bank questionList, quotas []seed.Quota, seenIDs []string) questionList {
	seenCounts := map[string]int{}
	for _, id := range seenIDs {
		seenCounts[id]++
	}
	candidates := shuffleCopy(bank)
	slices.SortStableFunc(candidates, func(a, b catalog.BankQuestion) int { return seenCounts[a.ID] - seenCounts[b.ID] })

	var drawn questionList
	for _, quota := range quotas {
		group := slices.DeleteFunc(slices.Clone(candidates), func(question catalog.BankQuestion) bool { return question.Group != quota.Group })
		for _, question := range group[:quota.Count] {
			drawn = append(drawn, shuffleOptions(question))
		}
	}
	return drawn
}

func shuffleOptions(question catalog.BankQuestion) catalog.BankQuestion {
	answer := question.Question.Options[question.CorrectOptionIndex]
	question.Question.Options = shuffleCopy(question.Question.Options)
	question.CorrectOptionIndex = slices.Index(question.Question.Options, answer)
	return question
}

func shuffleCopy[T any](values []T) []T {
	shuffled := slices.Clone(values)
	rand.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	return shuffled
}
