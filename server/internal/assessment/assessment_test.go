package assessment

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/bank"
	"gangway/internal/catalog"
	"gangway/internal/seed"
)

func newBankQuestion(id string) catalog.BankQuestion {
	return catalog.BankQuestion{ID: id, Group: seed.SkillGrammar, Question: api.Question{Options: []string{"answer", "b", "c", "d"}}}
}

func drawOneQuestion(bank questionList, seenIDs ...string) catalog.BankQuestion {
	return drawQuestions(bank, []seed.Quota{{Group: seed.SkillGrammar, Count: 1}}, seenIDs)[0]
}

func TestGetPlacementLevel_MapsEveryScore(t *testing.T) {
	for correctCount, expected := range strings.Fields("A1 A1 A1 A1 A1 A2 A2 A2 A2 B1 B1 B1 B2 B2 B2 C1 C1 C1 C2 C2 C2") {
		assert.Equal(t, api.Level(expected), getPlacementLevel(correctCount), "correctCount %d", correctCount)
	}
}

func TestDrawQuestions_PrefersTheLeastSeenQuestion(t *testing.T) {
	bank := questionList{newBankQuestion("q1"), newBankQuestion("q2"), newBankQuestion("q3")}

	assert.Equal(t, "q2", drawOneQuestion(bank, "q1", "q1", "q2", "q3", "q3").ID)
}

func TestDrawQuestions_MovesTheAnswerToEveryIndexWithItsKey(t *testing.T) {
	bank := questionList{newBankQuestion("q1")}

	answerIndexes := map[int]bool{}
	for range 200 {
		drawn := drawOneQuestion(bank)
		assert.Equal(t, "answer", drawn.Question.Options[drawn.CorrectOptionIndex])
		answerIndexes[drawn.CorrectOptionIndex] = true
	}

	assert.Len(t, answerIndexes, 4)
}

func TestGetMinimumLevel(t *testing.T) {
	for name, test := range map[string]struct {
		currentLevel  api.Level
		passedBankIDs []bank.ID
		expected      api.Level
	}{
		"is above the highest passed level": {"C1", []bank.ID{"en-b1-exam", "en-a1-exam"}, "B2"},
		"stays at C2 after its exam":        {"C2", []bank.ID{"en-c2-exam"}, "C2"},
		"never raises the current level":    {"A2", []bank.ID{"en-c1-exam"}, "A2"},
		"ignores the other language":        {"B1", []bank.ID{"de-a2-exam"}, "A1"},
		"ignores a position exam":           {"B1", []bank.ID{"en-bar-exam"}, "A1"},
	} {
		assert.Equal(t, test.expected, getMinimumLevel(api.StudyLangEn, test.currentLevel, test.passedBankIDs), name)
	}
}
