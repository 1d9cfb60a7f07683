package catalog

import (
	"slices"
	"strings"

	"gangway/api"
	"gangway/internal/seed"
)

// convertItems returns the items with their ids as the seed file has them.
func convertItems(lesson *seed.Lesson, names MediaNames) []api.Item {
	if lesson.Situations != nil {
		return convertSituations(lesson.Situations, names)
	}
	if lesson.InterviewQuestion != nil {
		return convertInterviewQuestion(lesson.InterviewQuestion, names)
	}
	var items []api.Item
	for _, word := range lesson.Words {
		items = append(items, convertWord(word, names))
	}
	for _, sentence := range lesson.Sentences {
		items = append(items, convertSentence(sentence, names))
	}
	items = append(items, convertGrammar(lesson.Grammar))
	for _, exercise := range lesson.Exercises {
		items = append(items, convertExercise(exercise, names))
	}
	return items
}

func convertWord(word seed.Word, names MediaNames) api.Item {
	return names.addAudio(word.Clip, api.Item{
		ID:            word.ID,
		Type:          api.ItemTypeWord,
		TextTarget:    word.Text,
		ExplanationTr: word.Tr,
		ExplanationEn: word.En,
		Plural:        toOptional(word.Plural),
		Forms:         toOptional(word.Forms),
		Note:          convertExplanation(word.Note),
		ImageURL:      names.getURL(word.Image.Path()),
	})
}

func convertSentence(sentence seed.Sentence, names MediaNames) api.Item {
	return names.addAudio(sentence.Clip, api.Item{
		ID:            sentence.ID,
		Type:          api.ItemTypeSentence,
		TextTarget:    sentence.Text,
		ExplanationTr: sentence.Tr,
		ExplanationEn: sentence.En,
		Speaker:       new(api.ItemSpeaker(sentence.Speaker)),
		Note:          convertExplanation(sentence.Note),
	})
}

func convertGrammar(grammar seed.Grammar) api.Item {
	return api.Item{
		ID:            grammar.ID,
		Type:          api.ItemTypeGrammar,
		TextTarget:    grammar.Title.Text,
		ExplanationTr: grammar.Tr,
		ExplanationEn: grammar.En,
		Grammar:       &api.Grammar{Title: convertTranslatedText(grammar.Title), Examples: convertTranslatedTexts(grammar.Examples)},
	}
}

func convertExercise(source seed.Exercise, names MediaNames) api.Item {
	exercise := &api.Exercise{
		Format:      api.ExerciseFormat(source.Format),
		Answer:      source.Answer,
		Options:     []string{},
		AudioText:   toOptional(source.AudioText),
		Instruction: convertExplanation(source.Instruction),
	}
	if source.Format == seed.FormatWordOrder {
		exercise.Options = strings.Fields(source.Answer)
	} else if source.Format != seed.FormatFillIn {
		exercise.Options = append([]string{source.Answer}, source.Distractors...)
	}
	slices.Sort(exercise.Options)
	if len(source.AcceptedAnswers) > 0 {
		exercise.AcceptedAnswers = &source.AcceptedAnswers
	}
	return names.addAudio(source.Clip, api.Item{
		ID:            source.ID,
		Type:          api.ItemTypeExercise,
		TextTarget:    source.Prompt,
		ExplanationTr: source.Tr,
		ExplanationEn: source.En,
		Exercise:      exercise,
	})
}
