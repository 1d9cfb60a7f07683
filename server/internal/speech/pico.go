package speech

import (
	"fmt"
	"regexp"
	"strings"
)

// picoPhonemeReplacer maps X-SAMPA to the inventory of Pico's German voice, which silently drops any
// other symbol. An earlier pair wins over a later one.
var picoPhonemeReplacer = strings.NewReplacer(
	// Only the long nasal vowels exist.
	"a~:", "a~:", "A~:", "a~:", "a~", "a~:", "A~", "a~:",
	"o~:", "o~:", "O~:", "o~:", "o~", "o~:", "O~", "o~:",
	"E~:", "E~:", "e~:", "E~:", "E~", "E~:", "e~", "E~:", "9~:", "9~:", "9~", "9~:",
	// Without a tie, a diphthong or an affricate is two full phonemes.
	"aI", "a_I", "aU", "a_U", "OY", "O_Y", "OI", "O_Y", "ts", "t_s", "tS", "t_S", "dZ", "d_Z", "pf", "p_f",
	// English and French sounds become the nearest German ones.
	`r\`, "R", "r", "R", "w", "u_^", "T", "s", "D", "d", "H", "y", "J", "nj",
	"{", "E", "V", "a", "A", "a", "Q", "O", "O:", "o:", "3", "2",
	// A stress mark typed as an apostrophe would end the attribute.
	"'", `"`,
)

// vocalicRPattern matches the r of "Bier", which would otherwise be a syllable of its own.
var vocalicRPattern = regexp.MustCompile(`([aeiouyEIOUY29]:?)6(?:_\^)?`)

// buildPicoMarkup turns a seed.Clip's SpokenText into the input of pico2wave.
func buildPicoMarkup(settings voiceSettings, spokenText string) string {
	var markup strings.Builder
	for index, segment := range strings.Split(spokenText, "/") {
		if index%2 == 0 {
			markup.WriteString(segment)
			continue
		}
		// A phoneme element holds one word.
		for word := range strings.FieldsSeq(segment) {
			phonemes := vocalicRPattern.ReplaceAllString(picoPhonemeReplacer.Replace(word), "${1}6_^")
			fmt.Fprintf(&markup, "<phoneme ph='%s'/>", phonemes)
		}
	}
	// Beside an element, the hyphen of a compound would be read as a dash.
	body := strings.NewReplacer("/>-<", "/> <", "/><", "/> <", "/>-", "/> ", "-<", " <").Replace(markup.String())
	return fmt.Sprintf("<speed level='%d'><pitch level='%d'>%s</pitch></speed>", settings.speedPercent, settings.pitchPercent, body)
}
