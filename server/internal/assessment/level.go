package assessment

import (
	"slices"

	"gangway/api"
	"gangway/internal/bank"
	"gangway/internal/seed"
)

// getNextLevel returns the highest level unchanged.
func getNextLevel(level api.Level) api.Level {
	nextIndex := slices.Index(seed.Levels, string(level)) + 1
	return api.Level(seed.Levels[min(nextIndex, len(seed.Levels)-1)])
}

func getPlacementLevel(correctCount int) api.Level {
	switch {
	case correctCount <= 4:
		return api.LevelA1
	case correctCount <= 8:
		return api.LevelA2
	case correctCount <= 11:
		return api.LevelB1
	case correctCount <= 14:
		return api.LevelB2
	case correctCount <= 17:
		return api.LevelC1
	default:
		return api.LevelC2
	}
}

// getMinimumLevel returns the lowest level that a placement test may set: it never moves currentLevel
// back to a level passed by exam. The names of the levels sort in CEFR order.
func getMinimumLevel(studyLang api.StudyLang, currentLevel api.Level, passedBankIDs []bank.ID) api.Level {
	minimum := api.LevelA1
	for _, bankID := range passedBankIDs {
		if subject := bankID.Subject(); subject.StudyLang == studyLang && subject.Level != nil {
			minimum = max(minimum, getNextLevel(*subject.Level))
		}
	}
	return min(minimum, currentLevel)
}
