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

var (
	voices      = []string{VoiceMale, VoiceFemale}
	otherVoices = map[string]string{VoiceMale: VoiceFemale, VoiceFemale: VoiceMale}
)

// defaultVoices holds the clearer voice of each language, which speaks words and listening questions.
var defaultVoices = map[string]string{English: VoiceMale, German: VoiceFemale}

const clipHashBytes = 8

// Line is a text as a voice actor gets it.
type Line struct {
	Text  string
	Voice string
	// Speaker and PreviousText are set for a line of a conversation.
	Speaker      string
	PreviousText string
}

// Clip is a text spoken by a voice. The zero Clip is no audio.
type Clip struct {
	Line
	Language string
	// SpokenText has its symbols written out and its pronunciations applied. A slash occurs only as
	// the delimiter of X-SAMPA phonemes.
	SpokenText string
	// RenderedPath is the path of the synthetic clip within the content directory.
	RenderedPath string
	// RecordingPath is where a recording of Line is stored, if there is one.
	RecordingPath string
	HasRecording  bool
}

// Path returns the path of the file that learners hear, or "" for no audio.
func (clip Clip) Path() string {
	if clip.HasRecording {
		return clip.RecordingPath
	}
	return clip.RenderedPath
}

// clipFactory creates the clips of one language.
type clipFactory struct {
	lexicon *lexicon
	files   Files
}

// newClip returns the zero Clip for a line without text. An empty voice is the default one, and
// spokenText, if set, is what the speech engine says instead of the text.
func (factory clipFactory) newClip(line Line, spokenText string) Clip {
	if line.Text == "" {
		return Clip{}
	}
	language := factory.lexicon.language
	line.Voice = cmp.Or(line.Voice, defaultVoices[language])
	spokenText = factory.lexicon.applyPronunciations(expandSymbols(language, cmp.Or(spokenText, line.Text)))
	if language == English {
		// RHVoice spells out a word that has an accent. This comes last, so that "rosé" is not "rose".
		spokenText = removeDiacritics(spokenText)
	}
	recordingPath := getRecordingPath(language, line)
	return Clip{
		Line:          line,
		Language:      language,
		SpokenText:    spokenText,
		RenderedPath:  "audio/" + language + "/" + hashVoicedText(line.Voice, spokenText) + ".mp3",
		RecordingPath: recordingPath,
		HasRecording:  factory.files.HasRecording(recordingPath),
	}
}

func hashVoicedText(voice, text string) string {
	hash := sha256.Sum256([]byte(voice + "\n" + text))
	return hex.EncodeToString(hash[:clipHashBytes])
}

func (lesson *Lesson) assignClips(clips clipFactory) {
	for index, word := range lesson.Words {
		lesson.Words[index].Clip = clips.newClip(Line{Text: word.Text}, word.SpokenText)
	}
	previousText := ""
	for index, sentence := range lesson.Sentences {
		role := lesson.Roles.Partner
		if sentence.Speaker == SpeakerLearner {
			role = lesson.Roles.Learner
		}
		line := Line{Text: sentence.Text, Voice: role.Voice, Speaker: role.Text, PreviousText: previousText}
		lesson.Sentences[index].Clip = clips.newClip(line, sentence.SpokenText)
		previousText = sentence.Text
	}
	for index, exercise := range lesson.Exercises {
		lesson.Exercises[index].Clip = clips.newClip(Line{Text: exercise.AudioText, Voice: exercise.Voice}, exercise.SpokenText)
	}
	for _, situation := range lesson.Situations {
		for index, phrase := range situation.Phrases {
			situation.Phrases[index].Clip = clips.newClip(Line{Text: phrase.Text}, phrase.SpokenText)
		}
	}
	if lesson.InterviewQuestion != nil {
		lesson.InterviewQuestion.assignClips(clips)
	}
}

func (question *InterviewQuestion) assignClips(clips clipFactory) {
	const interviewer, candidate = "Interviewer", "Candidate"
	answer, followUp := &question.ModelAnswer, &question.FollowUp
	question.Clip = clips.newClip(Line{Text: question.Text, Voice: question.Voice, Speaker: interviewer}, question.SpokenText)
	answer.Clip = clips.newClip(Line{Text: answer.Text, Voice: otherVoices[question.Voice], Speaker: candidate, PreviousText: question.Text}, answer.SpokenText)
	followUp.Clip = clips.newClip(Line{Text: followUp.Text, Voice: question.Voice, Speaker: interviewer, PreviousText: answer.Text}, followUp.SpokenText)
}

func (bank *Bank) assignClips(clips clipFactory) {
	for index, question := range bank.Questions {
		bank.Questions[index].Clip = clips.newClip(Line{Text: question.AudioText, Voice: question.Voice}, question.SpokenText)
	}
}
