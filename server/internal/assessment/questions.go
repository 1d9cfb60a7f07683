package assessment

import (
	"fmt"
	"slices"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/catalog"
)

const noAnswer = -1

// questionList is the questions of one attempt, with their key.
type questionList []catalog.BankQuestion

// toAPI leaves out the key, the explanations and the listening transcripts.
func (questions questionList) toAPI() []api.Question {
	result := make([]api.Question, len(questions))
	for index, question := range questions {
		result[index] = question.Question
	}
	return result
}

func (questions questionList) validateAnswers(answers []int) error {
	if len(answers) != len(questions) {
		return apperror.NewInvalidField("answers", fmt.Sprintf("has %d items; expected %d", len(answers), len(questions)))
	}
	return nil
}

func (questions questionList) listMistakes(answers []int) []api.Mistake {
	mistakes := []api.Mistake{}
	for index, question := range questions {
		if answers[index] != question.CorrectOptionIndex {
			mistakes = append(mistakes, api.Mistake{
				QuestionIndex:      index,
				CorrectOptionIndex: question.CorrectOptionIndex,
				AudioText:          question.AudioText,
				ExplanationTr:      question.ExplanationTr,
				ExplanationEn:      question.ExplanationEn,
			})
		}
	}
	return mistakes
}

func (questions questionList) countCorrect(answers []int) int {
	return len(questions) - len(questions.listMistakes(answers))
}

func (questions questionList) scoreSkills(answers []int) []api.SkillScore {
	var scores []api.SkillScore
	for index, question := range questions {
		skill := question.Question.Skill
		scoreIndex := slices.IndexFunc(scores, func(score api.SkillScore) bool { return score.Skill == skill })
		if scoreIndex < 0 {
			scoreIndex = len(scores)
			scores = append(scores, api.SkillScore{Skill: skill})
		}
		scores[scoreIndex].QuestionCount++
		if answers[index] == question.CorrectOptionIndex {
			scores[scoreIndex].CorrectCount++
		}
	}
	return scores
}
