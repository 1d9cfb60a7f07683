package seed

import (
	"cmp"
	"path"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var phonemeFormPattern = regexp.MustCompile(`^/[^/<>[:^ascii:]]+/$`)

// PronunciationPath returns the path of a language's pronunciation.yaml within the content directory.
func PronunciationPath(language string) string {
	return path.Join(language, "pronunciation.yaml")
}

// lexicon holds the spoken forms of one pronunciation.yaml.
type lexicon struct {
	language string
	// entriesByFirstWord lists the longest phrase first.
	entriesByFirstWord map[string][]lexiconEntry
}

type lexiconEntry struct {
	phrase []rune
	form   locatedText
}

func newLexicon(language string, forms map[string]locatedText) (*lexicon, ErrorList) {
	var errs ErrorList
	var entries []lexiconEntry
	for phrase, form := range forms {
		// Symbols are expanded before pronunciations apply, so a phrase must match in its expanded form.
		entries = append(entries, lexiconEntry{phrase: toLowerRunes(expandSymbols(language, phrase)), form: form})
	}
	slices.SortFunc(entries, func(a, b lexiconEntry) int {
		return cmp.Or(len(b.phrase)-len(a.phrase), slices.Compare(a.phrase, b.phrase), a.form.Line-b.form.Line)
	})
	entriesByFirstWord := map[string][]lexiconEntry{}
	for index, entry := range entries {
		phrase, form := string(entry.phrase), entry.form
		firstWord := string(entry.phrase[:countWordRunes(entry.phrase)])
		switch {
		case firstWord == "":
			errs.addf(form.Location, "", "%q must start with a letter or a digit", phrase)
		case form.text == "":
			errs.addf(form.Location, "", "%q has no spoken form", phrase)
		case strings.Contains(form.text, "/") && language == English:
			errs.addf(form.Location, "", "the form of %q must be a respelling, since the English voice does not read X-SAMPA", phrase)
		case strings.ContainsAny(form.text, "/<>") && !phonemeFormPattern.MatchString(form.text):
			errs.addf(form.Location, "", "the form of %q must be a respelling or /X-SAMPA/, not %q", phrase, form.text)
		case index > 0 && slices.Equal(entries[index-1].phrase, entry.phrase) && entries[index-1].form.text != form.text:
			errs.addf(form.Location, "", "%q has another form on line %d; matching ignores case", phrase, entries[index-1].form.Line)
		default:
			entriesByFirstWord[firstWord] = append(entriesByFirstWord[firstWord], entry)
		}
	}
	return &lexicon{language: language, entriesByFirstWord: entriesByFirstWord}, errs
}

// applyPronunciations replaces whole words and phrases, ignoring case, longest match first.
func (lexicon *lexicon) applyPronunciations(text string) string {
	original, lowered := []rune(text), toLowerRunes(text)
	var result strings.Builder
	for index := 0; index < len(lowered); {
		length := max(countWordRunes(lowered[index:]), 1)
		replacement := string(original[index : index+length])
		for _, entry := range lexicon.entriesByFirstWord[string(lowered[index:index+length])] {
			if startsWithPhrase(lowered[index:], entry.phrase) {
				length, replacement = len(entry.phrase), entry.form.text
				break
			}
		}
		result.WriteString(replacement)
		index += length
	}
	return result.String()
}

func startsWithPhrase(text, phrase []rune) bool {
	return len(text) >= len(phrase) && slices.Equal(text[:len(phrase)], phrase) && countWordRunes(text[len(phrase):]) == 0
}

// toLowerRunes maps rune by rune, so that indexes into the result are valid in []rune(text).
func toLowerRunes(text string) []rune {
	return []rune(strings.Map(unicode.ToLower, text))
}

// countWordRunes returns the length of the word that text starts with.
func countWordRunes(text []rune) int {
	if length := slices.IndexFunc(text, isWordSeparator); length >= 0 {
		return length
	}
	return len(text)
}

func isWordSeparator(r rune) bool {
	return !unicode.IsLetter(r) && !unicode.IsDigit(r)
}
