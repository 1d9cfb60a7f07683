package catalog

import (
	"fmt"

	"gangway/api"
	"gangway/internal/seed"
)

// convertSituations returns each situation as a heading item that its phrases follow.
func convertSituations(situations []seed.Situation, names MediaNames) []api.Item {
	var items []api.Item
	for index, situation := range situations {
		items = append(items, api.Item{
			// No seed id has an underscore.
			ID:            fmt.Sprintf("situation_%d", index+1),
			Type:          api.ItemTypeSituation,
			TextTarget:    situation.Title.Text,
			ExplanationTr: situation.Title.Tr,
			ExplanationEn: getEnglishText(situation.Title),
			ImageURL:      names.getURL(situation.Image.Path()),
		})
		for _, phrase := range situation.Phrases {
			items = append(items, names.addAudio(phrase.Clip, api.Item{
				ID:            phrase.ID,
				Type:          api.ItemTypeSentence,
				TextTarget:    phrase.Text,
				ExplanationTr: phrase.Tr,
				ExplanationEn: phrase.En,
				Speaker:       new(api.ItemSpeakerLearner),
				Note:          convertExplanation(phrase.Note),
			}))
		}
	}
	return items
}

func convertInterviewQuestion(question *seed.InterviewQuestion, names MediaNames) []api.Item {
	return []api.Item{
		names.addAudio(question.Clip, api.Item{
			ID:            "question",
			Type:          api.ItemTypeInterviewQuestion,
			TextTarget:    question.Text,
			ExplanationTr: question.Tr,
			ExplanationEn: question.En,
			Note:          convertExplanation(&question.Note),
			AnswerFrame:   convertAnswerFrame(question),
		}),
		convertSpokenLine("model-answer", api.ItemTypeModelAnswer, question.ModelAnswer, names),
		convertSpokenLine("follow-up", api.ItemTypeFollowUp, question.FollowUp, names),
	}
}

func convertSpokenLine(id string, itemType api.ItemType, line seed.SpokenLine, names MediaNames) api.Item {
	return names.addAudio(line.Clip, api.Item{
		ID:            id,
		Type:          itemType,
		TextTarget:    line.Text,
		ExplanationTr: line.Tr,
		ExplanationEn: line.En,
	})
}

func convertAnswerFrame(question *seed.InterviewQuestion) *api.AnswerFrame {
	frame := &api.AnswerFrame{Template: convertTranslatedText(question.Frame)}
	for _, blank := range question.Blanks {
		frame.Blanks = append(frame.Blanks, api.AnswerBlank{
			ID:      blank.ID,
			Label:   *convertExplanation(&blank.Label),
			Choices: convertTranslatedTexts(blank.Choices),
		})
	}
	return frame
}
