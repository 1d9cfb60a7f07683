package catalog

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/seed"
)

// BankQuestion is a question with its key. Only Question may reach a learner during a test.
type BankQuestion struct {
	ID string `json:"id"`
	// Group is the seed.Quota group that the question counts towards.
	Group              string       `json:"group"`
	Question           api.Question `json:"question"`
	CorrectOptionIndex int          `json:"correctOptionIndex"`
	AudioText          *string      `json:"audioText,omitempty"`
	ExplanationTr      string       `json:"explanationTr"`
	ExplanationEn      string       `json:"explanationEn"`
}

// ComputeBankHash returns the hash that the server reports once it has imported bank.
func ComputeBankHash(bank *seed.Bank, names MediaNames) string {
	return convertBank(bank, names).SourceHash
}

// ImportBank replaces the published bank. Its media must be in the store.
func (s *Service) ImportBank(ctx context.Context, bank *seed.Bank, names MediaNames) error {
	if err := s.checkMedia(bank.ListAssets(), names); err != nil {
		return err
	}
	return s.changeContent(ctx, func(tx *gorm.DB, _ int64) error {
		return upsertRows(tx, []bankRow{convertBank(bank, names)})
	})
}

// DeleteBank makes a test unavailable. Attempts that have started are not affected.
func (s *Service) DeleteBank(ctx context.Context, bankID string) error {
	return s.changeContent(ctx, func(tx *gorm.DB, _ int64) error {
		return requireAffectedRow(tx.Delete(&bankRow{}, "id = ?", bankID))
	})
}

// ListBankQuestions returns no questions for a bank that is not published.
func ListBankQuestions(tx *gorm.DB, key seed.BankKey) ([]BankQuestion, error) {
	var row bankRow
	if err := tx.Find(&row, "id = ?", key.ID()).Error; err != nil {
		return nil, fmt.Errorf("read bank %s: %w", key.ID(), err)
	}
	return row.Questions, nil
}

func convertBank(bank *seed.Bank, names MediaNames) bankRow {
	questions := make([]BankQuestion, len(bank.Questions))
	for index, source := range bank.Questions {
		questions[index] = BankQuestion{
			ID:    source.ID,
			Group: bank.GetGroup(source),
			Question: api.Question{
				Skill:       api.Skill(source.Skill),
				Prompt:      source.Prompt,
				Instruction: convertExplanation(source.Instruction),
				Passage:     toOptional(source.Passage),
				AudioURL:    names.getURL(source.Clip.Path()),
				Options:     append([]string{source.Answer}, source.Distractors...),
			},
			CorrectOptionIndex: 0,
			AudioText:          toOptional(source.AudioText),
			ExplanationTr:      source.Tr,
			ExplanationEn:      source.En,
		}
	}
	return bankRow{ID: bank.ID(), Questions: questions, SourceHash: computeShortHash(encodeJSON(questions))}
}
