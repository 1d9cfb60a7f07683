package seed_test

import (
	"encoding/json"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func convertLessonFile(convert func(string) string) fstest.MapFS {
	files := editFile(lessonFile, "tr: Kibarca istemek için would", "tr: >-\n    Kibarca istemek için\n    would")
	files[lessonFile] = &fstest.MapFile{Data: []byte(convert(string(files[lessonFile].Data)))}
	return files
}

func TestLoad_ReadsEveryFormOfAUTF8FileAlike(t *testing.T) {
	expected := loadFirstLesson(t, convertLessonFile(strings.Clone))

	for name, convert := range map[string]func(string) string{
		"BOM":              func(text string) string { return "\ufeff" + text },
		"CRLF":             strings.NewReplacer("\n", "\r\n").Replace,
		"NFD":              norm.NFD.String,
		"trailing spaces":  strings.NewReplacer("\n", "  \n").Replace,
		"no final newline": strings.TrimSpace,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, loadFirstLesson(t, convertLessonFile(convert)))
		})
	}
}

func TestLoad_ReadsUnquotedScalarsAsWritten(t *testing.T) {
	for _, expected := range []string{"no", "007", "12:30", "null", "True", "1.50", "0x1F", "1e3", "2027-01-08", "~", "3,50 €"} {
		lesson := loadFirstLesson(t, editFile(lessonFile, "answer: juice", "answer: "+expected))
		assert.Equal(t, expected, lesson.Exercises[0].Answer)
	}
}

func TestLoad_RefusesOtherEncodings(t *testing.T) {
	for _, otherEncoding := range []encoding.Encoding{
		charmap.Windows1254,
		unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM),
	} {
		files := convertLessonFile(func(text string) string {
			encoded, err := otherEncoding.NewEncoder().String(text)
			require.NoError(t, err)
			return encoded
		})
		assert.ErrorContains(t, getLoadError(files), "save it as UTF-8")
	}
}

func TestLoad_RefusesAmbiguousYAML(t *testing.T) {
	for newText, expected := range map[string]string{
		"text: &more wine":          ":18: text starts with a YAML anchor",
		"text: !good wine":          ":18: text starts with a YAML anchor, alias or tag",
		"text: [red] ":              ":18: text must be a text",
		"text: Listen: wine":        `:18: invalid YAML: mapping values are not allowed in this context; quote a text that contains ": "`,
		`text: "a\0b"`:              ":18: text contains a control",
		"text: wine\n    text: tea": `:19: duplicate key "text" (first on line 18)`,
		"txt: wine":                 `:18: unknown key "txt"`,
		"text: wine\n---":           "one YAML document",
	} {
		assert.ErrorContains(t, getLoadError(editFile(lessonFile, "text: wine", newText)), expected)
	}
}

func TestLoad_ReportsASyntaxErrorAtItsLine(t *testing.T) {
	for name, violation := range map[string]struct{ line, expected string }{
		"three-space indent":    {"   tr: şarap", "check the indentation"},
		"tab indent":            {"\ttr: şarap", "tab character"},
		"text after a quote":    {`    tr: "kırmızı" şarap`, "put single quotes around"},
		"unclosed double quote": {`    tr: "şarap`, "is not closed"},
		"unclosed single quote": {"    tr: 'şarap", "is not closed"},
		"unclosed bracket":      {"    tr: [şarap", "']'"},
		"missing colon":         {"    tr şarap", "':'"},
		"control character":     {"    tr: şarap\x01", "control characters"},
	} {
		t.Run(name, func(t *testing.T) {
			err := getLoadError(editFile(lessonFile, "    tr: şarap", violation.line))

			assert.ErrorContains(t, err, lessonFile+":19: invalid YAML")
			assert.ErrorContains(t, err, violation.expected)
		})
	}
}

func TestLoad_ReportsAnUnclosedQuoteThatALaterQuoteEnds(t *testing.T) {
	for _, laterText := range []string{`tr: "masa 1"`, `tr: Buna "masa" denir.`, "tr: Buna \"masa\" denir.\n\n"} {
		files := editFile(lessonFile, "tr: şarap", `tr: "şarap`)
		seedtest.ReplaceText(files, lessonFile, "tr: masa 1", laterText)

		assert.EqualError(t, getLoadError(files), lessonFile+":19: invalid YAML: the quote that opens on this line is not closed")
	}
}

func TestLoad_RefusesACommentAfterAnUnquotedText(t *testing.T) {
	const cause = ", which YAML reads as a comment; quote the text, or move the comment to its own line"
	for _, violation := range []struct{ oldText, newText, expected string }{
		{"tr: şarap", "tr: kabin # 12", `:19: tr is followed by "# 12"`},
		{"tr: şarap", "tr: kabin #", `:19: tr is followed by "#"`},
		{"tr: şarap", "tr: büyük\n      kabin # 12", `:19: tr is followed by "# 12"`},
		{"text: wine", "text: cabin #12", `:18: text is followed by "#12"`},
		{"text: wine", "text: wine\n    spokenText: #12", `:19: spokenText is followed by "#12"`},
		{"- cabin 50", "- cabin # 50", `an item of distractors is followed by "# 50"`},
		{"is 15.\n", "is # 15", `en is followed by "# 15"`},
	} {
		assert.ErrorContains(t, getLoadError(editFile(lessonFile, violation.oldText, violation.newText)), violation.expected+cause, violation.newText)
	}
}

func TestLoad_RefusesACommentAfterAnUnquotedPronunciation(t *testing.T) {
	files := fstest.MapFS{"en/pronunciation.yaml": {Data: []byte("level: levvel # 12\n")}}

	assert.ErrorContains(t, getLoadError(files), `:1: level is followed by "# 12"`)
}

func TestLoad_AcceptsUnambiguousComments(t *testing.T) {
	for _, edit := range []struct{ file, oldText, newText string }{
		{lessonFile, "tr: şarap", "tr: şarap\n    # comment"},
		{lessonFile, "tr: şarap", "tr: şarap\n        # comment"},
		{lessonFile, "tr: şarap", `tr: "şarap" # comment`},
		{lessonFile, "tr: şarap", "tr: >- # comment\n      şarap"},
		{lessonFile, "is 15.\n", "is 15.\n# comment"},
		{lessonFile, "- bread", "# comment\n      - bread\n      # comment"},
		{lessonFile, "title:", "title: # comment"},
		{lessonFile, "distractors:", "distractors: # comment"},
		{lessonFile, "- id: w1", "- id: w1 #comment"},
		{lessonFile, "- text: I would", "- # comment\n      text: I would"},
		{lessonFile, "format: fill_in", "format: fill_in # comment"},
		{lessonFile, "wine-glass", "wine-glass # comment"},
		{courseFile, "order: 5", "order: 5 # comment"},
		{courseFile, "- lesson-2", "- lesson-2 # comment"},
	} {
		assert.NoError(t, getLoadError(editFile(edit.file, edit.oldText, edit.newText)), edit.newText)
	}
}

func TestLoad_RefusesUnquotedTextsInBrackets(t *testing.T) {
	files := editFile(lessonFile, "acceptedAnswers:\n      - I will", "acceptedAnswers: [3,50 €]")

	assert.ErrorContains(t, getLoadError(files), "acceptedAnswers is a list in brackets")
}

// FuzzLoad requires that any bytes give either errors with a position, or content that PostgreSQL can store.
func FuzzLoad(f *testing.F) {
	baseFiles := editFile(courseFile, "  - lesson-2\n  - lesson-3\n  - lesson-4\n", "")
	paths := []string{lessonFile, courseFile, "en/pronunciation.yaml", "en/screening.yaml"}
	f.Add(uint8(0), baseFiles[lessonFile].Data)
	f.Add(uint8(1), baseFiles[courseFile].Data)
	f.Add(uint8(2), []byte("wine: whine\nà la carte: ah lah cart"))
	f.Add(uint8(3), seedtest.NewFS()[paths[3]].Data[:600])

	f.Fuzz(func(t *testing.T, pathIndex uint8, data []byte) {
		files := fstest.MapFS{courseFile: baseFiles[courseFile], lessonFile: baseFiles[lessonFile]}
		files[paths[int(pathIndex)%len(paths)]] = &fstest.MapFile{Data: data}

		content, errs := seed.LoadWithDrafts(files)

		for _, err := range append(seed.CheckEditorialRules(content), errs...) {
			require.NotEmpty(t, err.File, err.Message)
			require.Positive(t, err.Line, err.Message)
		}
		if len(errs) == 0 {
			encoded, err := json.Marshal(content)
			require.NoError(t, err)
			require.NotContains(t, strings.ReplaceAll(string(encoded), `\\`, ""), `\u0000`)
		}
	})
}
