package seed_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

// A change to the naming would orphan every committed clip.
func TestClip_IsNamedByAHashOfVoiceAndText(t *testing.T) {
	assert.Equal(t, "audio/en/7475d39d33284415.mp3", loadFirstLesson(t, seedtest.NewSubsetFS("en/bar")).Words[0].Clip.Path())
}

func TestClip_UsesTheVoiceOfTheSpeaker(t *testing.T) {
	sentences := loadFirstLesson(t, seedtest.NewSubsetFS("de/bar")).Sentences

	assert.Equal(t, seed.VoiceMale, sentences[0].Clip.Voice)
	assert.Equal(t, seed.VoiceFemale, sentences[1].Clip.Voice)
}

func TestClip_AppliesPronunciationsToWholeWordsLongestFirstIgnoringCase(t *testing.T) {
	files := editFile(lessonFile, "text: wine", "text: wine\n    spokenText: The Sous Chef, the chef and two chefs cook À la carte.")
	files["en/pronunciation.yaml"] = &fstest.MapFile{Data: []byte("chef: shef\nsous: sue\nsous chef: soo shef\nà la carte: ah lah cart")}

	assert.Equal(t, "The soo shef, the shef and two chefs cook ah lah cart.", loadFirstLesson(t, files).Words[0].Clip.SpokenText)
}

func TestClip_MatchesAPronunciationBeforeRemovingAccents(t *testing.T) {
	files := editFile(lessonFile, "text: wine", "text: wine\n    spokenText: A rose, a rosé and a crêpe.")
	files["en/pronunciation.yaml"] = &fstest.MapFile{Data: []byte("rosé: roe-zay")}

	assert.Equal(t, "A rose, a roe-zay and a crepe.", loadFirstLesson(t, files).Words[0].Clip.SpokenText)
}

func TestLoad_RefusesAnUnusablePronunciation(t *testing.T) {
	for _, entry := range []struct{ language, text, expected string }{
		{seed.German, `Chef: /"SEf`, `:1: the form of "chef" must be a respelling or /X-SAMPA/`},
		{seed.German, "Chef:", `:1: "chef" has no spoken form`},
		{seed.English, "chef: /SEf/", "does not read X-SAMPA"},
		{seed.English, "chef: shef\nChef: sheff", `:2: "chef" has another form on line 1`},
	} {
		files := fstest.MapFS{seed.PronunciationPath(entry.language): {Data: []byte(entry.text)}}
		assert.ErrorContains(t, getLoadError(files), entry.expected)
	}
}
