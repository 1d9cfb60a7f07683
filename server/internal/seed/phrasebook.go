package seed

import (
	"path"
	"slices"
	"strings"
)

const (
	phrasebookDirectory = "phrasebook"
	commonPhrasebook    = "common"
	minPhraseCount      = 60
)

// phrasebookNames starts with the common phrasebook, which is the free lesson of the collection.
var phrasebookNames = slices.Concat([]string{commonPhrasebook}, Positions)

// Situation is a group of shift phrases.
type Situation struct {
	Location
	Title   TranslatedText `yaml:"title"`
	Image   Image          `yaml:"image"`
	Phrases []Phrase       `yaml:"phrases"`
}

// Phrase is something that the learner says on shift.
type Phrase struct {
	Location
	ID         string       `yaml:"id"`
	Text       string       `yaml:"text"`
	SpokenText string       `yaml:"spokenText"`
	Tr         string       `yaml:"tr"`
	En         string       `yaml:"en"`
	Note       *Explanation `yaml:"note"`

	Clip Clip
}

func getPhrasebookPath(language, name, extension string) string {
	return path.Join(language, phrasebookDirectory, name+extension)
}

// loadPhrasebooks returns one lesson for each phrasebook file.
func (l *loader) loadPhrasebooks(course *Course, extension string) []*Lesson {
	return loadInParallel(phrasebookNames, func(name string) *Lesson {
		var file struct {
			Location
			Situations []Situation `yaml:"situations"`
		}
		if !l.decodeOptionalFile(getPhrasebookPath(l.language, name, extension), &file) {
			return nil
		}
		lesson := &Lesson{Location: file.Location, ID: course.ID() + "-" + name, Title: course.Title, Situations: file.Situations}
		if name != commonPhrasebook {
			lesson.Position = name
		}
		l.report(checkPhrasebookStructure(l.language, lesson))
		lesson.assignClips(l.clips)
		return lesson
	})
}

func (lesson *Lesson) listPhrases() []Phrase {
	var phrases []Phrase
	for _, situation := range lesson.Situations {
		phrases = append(phrases, situation.Phrases...)
	}
	return phrases
}

func checkPhrasebookStructure(language string, lesson *Lesson) ErrorList {
	c := newStructureChecker(language)
	c.requireItems(lesson.Location, "situations", len(lesson.Situations))
	for _, situation := range lesson.Situations {
		c.checkTranslatedText(situation.Location, "title", situation.Title)
		c.requireText(situation.Location, "image", string(situation.Image))
		c.checkImage(situation.Location, situation.Image)
		c.requireItems(situation.Location, "phrases", len(situation.Phrases))
	}
	for _, phrase := range lesson.listPhrases() {
		c.checkItem(phrase.Location, phrase.ID, phrase.Tr, phrase.En)
		c.requireText(phrase.Location, "text", phrase.Text)
		c.checkExplanation(phrase.Location, "note", phrase.Note)
	}
	return c.errs
}

func (c *editorialChecker) checkPhrasebook(language string, lesson *Lesson) {
	phrases := lesson.listPhrases()
	if len(phrases) < minPhraseCount {
		c.errs.addf(lesson.Location, "situations", "the file has %d phrases; expected at least %d", len(phrases), minPhraseCount)
	}
	index := occurrenceIndex{}
	for _, phrase := range phrases {
		c.checkParaphrase(language, phrase.Location, phrase.Text, phrase.En)
		index.add(languageText{language, strings.ToLower(phrase.Text)}, phrase.Location, "text")
	}
	c.reportRepetitions(index, 1, "a phrase must appear once in its file")
}
