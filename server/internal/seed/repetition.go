package seed

import (
	"fmt"
	"slices"
	"strings"
)

const (
	// A sentence of at least minRepeatedSentenceWords words may appear in maxLessonsPerSentence lessons.
	minRepeatedSentenceWords = 5
	maxLessonsPerSentence    = 2
	maxListedOccurrences     = 3
)

type occurrence struct {
	file string
	line int
}

type languageText struct{ language, text string }

// occurrenceIndex lists where each normalized text appears.
type occurrenceIndex map[languageText][]occurrence

func (index occurrenceIndex) add(text languageText, location Location, key string) {
	index[text] = append(index[text], occurrence{file: location.File, line: location.findLine(key)})
}

// reportRepetitions reports every occurrence of a text that appears more than limit times, so that
// the error shows whichever of the files is validated.
func (c *editorialChecker) reportRepetitions(index occurrenceIndex, limit int, rule string) {
	for key, occurrences := range index {
		if len(occurrences) <= limit {
			continue
		}
		for _, current := range occurrences {
			var others []string
			for _, other := range occurrences {
				if other != current && len(others) < maxListedOccurrences {
					others = append(others, fmt.Sprintf("%s:%d", other.file, other.line))
				}
			}
			c.errs.addf(Location{File: current.file, Line: current.line}, "", "%s: %q is also at %s", rule, key.text, strings.Join(others, ", "))
		}
	}
}

func (c *editorialChecker) checkRepeatedWords(course *Course) {
	index := occurrenceIndex{}
	for _, lesson := range course.Lessons {
		for _, word := range lesson.Words {
			text := strings.Join(splitWords(word.Text), " ")
			// Case distinguishes German words, such as "sie" and "Sie".
			if course.Language != German {
				text = strings.ToLower(text)
			}
			index.add(languageText{course.Language, text}, word.Location, "text")
		}
	}
	c.reportRepetitions(index, 1, "a word must be new to its course")
}

func (c *editorialChecker) checkRepeatedSentences(courses []*Course) {
	index := occurrenceIndex{}
	for _, course := range courses {
		for _, lesson := range course.Lessons {
			for _, sentence := range lesson.Sentences {
				index.addSentences(course.Language, sentence.Location, "text", sentence.Text)
			}
			for _, example := range lesson.Grammar.Examples {
				index.addSentences(course.Language, example.Location, "text", example.Text)
			}
			for _, exercise := range lesson.Exercises {
				index.addSentences(course.Language, exercise.Location, "audioText", exercise.AudioText)
				index.addSentences(course.Language, exercise.Location, "prompt", strings.Replace(exercise.Prompt, gapMarker, exercise.Answer, 1))
				index.addSentences(course.Language, exercise.Location, "answer", exercise.Answer)
			}
		}
	}
	rule := fmt.Sprintf("a sentence of %d or more words may appear in at most %d lessons", minRepeatedSentenceWords, maxLessonsPerSentence)
	c.reportRepetitions(index, maxLessonsPerSentence, rule)
}

// addSentences adds each long sentence of text, at most once for a file. A cue in brackets is not a sentence.
func (index occurrenceIndex) addSentences(language string, location Location, key, text string) {
	for sentence := range strings.FieldsFuncSeq(text, func(r rune) bool { return r == '.' || r == '?' || r == '!' }) {
		words := splitWords(strings.ToLower(sentence))
		if len(words) < minRepeatedSentenceWords || strings.HasPrefix(sentence, " (") {
			continue
		}
		normalized := languageText{language, strings.Join(words, " ")}
		if !slices.ContainsFunc(index[normalized], func(other occurrence) bool { return other.file == location.File }) {
			index.add(normalized, location, key)
		}
	}
}

func (c *editorialChecker) checkRepeatedQuestions(content *Content) {
	index := occurrenceIndex{}
	for _, bank := range content.Banks {
		// A draft replaces its published bank, so the two may share questions.
		isReplaced := !bank.IsDraft && slices.ContainsFunc(content.Banks, func(other *Bank) bool { return other.IsDraft && other.BankKey == bank.BankKey })
		if isReplaced {
			continue
		}
		for _, question := range bank.Questions {
			text := normalizeText(question.Passage, question.AudioText, question.Prompt, question.Answer)
			index.add(languageText{bank.Language, text}, question.Location, "prompt")
		}
	}
	for _, course := range content.Courses {
		for _, lesson := range course.Lessons {
			for _, exercise := range lesson.Exercises {
				text := languageText{course.Language, normalizeText(exercise.AudioText, exercise.Prompt, exercise.Answer)}
				if _, isInBank := index[text]; isInBank {
					index.add(text, exercise.Location, "prompt")
				}
			}
		}
	}
	c.reportRepetitions(index, 1, "a bank question must repeat no other question or exercise")
}

// splitWords keeps contractions and hyphenated words whole.
func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ReplaceAll(text, "’", "'"), func(r rune) bool { return r != '\'' && r != '-' && isWordSeparator(r) })
}

// normalizeText joins parts and drops their case and punctuation.
func normalizeText(parts ...string) string {
	return strings.Join(splitWords(strings.ToLower(strings.Join(parts, " "))), " ")
}
