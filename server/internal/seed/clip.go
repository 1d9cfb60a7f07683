package seed

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
)

// Voices.
const (
	VoiceMale   = "male"
	VoiceFemale = "female"
)

var voices = []string{VoiceMale, VoiceFemale}

// defaultVoices holds the clearer voice of each language, which speaks words and listening questions.
var defaultVoices = map[string]string{English: VoiceMale, German: VoiceFemale}

const clipHashBytes = 8

// Clip is a text spoken by a voice. The zero Clip is no audio.
type Clip struct {
	Language string
	Voice    string
	// SpokenText has its symbols written out and its pronunciations applied. A slash occurs only as
	// the delimiter of X-SAMPA phonemes.
	SpokenText string
	// Path is the path of the rendered file within the content directory.
	Path string
}

// newClip returns the clip of text, or the zero Clip for no text. An empty voice is the default one.
func (lexicon *lexicon) newClip(voice, text string) Clip {
	if text == "" {
		return Clip{}
	}
	voice = cmp.Or(voice, defaultVoices[lexicon.language])
	spokenText := lexicon.applyPronunciations(expandSymbols(lexicon.language, text))
	if lexicon.language == English {
		// RHVoice spells out a word that has an accent. This comes last, so that "rosé" is not "rose".
		spokenText = removeDiacritics(spokenText)
	}
	hash := sha256.Sum256([]byte(voice + "\n" + spokenText))
	return Clip{
		Language:   lexicon.language,
		Voice:      voice,
		SpokenText: spokenText,
		Path:       "audio/" + lexicon.language + "/" + hex.EncodeToString(hash[:clipHashBytes]) + ".mp3",
	}
}

func (lesson *Lesson) assignClips(lexicon *lexicon) {
	for index, word := range lesson.Words {
		lesson.Words[index].Clip = lexicon.newClip("", cmp.Or(word.SpokenText, word.Text))
	}
	for index, sentence := range lesson.Sentences {
		role := lesson.Roles.Partner
		if sentence.Speaker == SpeakerLearner {
			role = lesson.Roles.Learner
		}
		lesson.Sentences[index].Clip = lexicon.newClip(role.Voice, cmp.Or(sentence.SpokenText, sentence.Text))
	}
	for index, exercise := range lesson.Exercises {
		lesson.Exercises[index].Clip = lexicon.newClip(exercise.Voice, cmp.Or(exercise.SpokenText, exercise.AudioText))
	}
}

func (bank *Bank) assignClips(lexicon *lexicon) {
	for index, question := range bank.Questions {
		bank.Questions[index].Clip = lexicon.newClip(question.Voice, cmp.Or(question.SpokenText, question.AudioText))
	}
}
