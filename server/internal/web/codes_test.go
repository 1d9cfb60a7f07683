package web

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseCodes_ReadsOneCodeAsPeopleTypeIt(t *testing.T) {
	for _, input := range []string{
		"KIOM2QX9TR",
		" kiom2-qx9tr ",
		"K10M2 QX9TR",
		"KİOM2\u00a0QX9TR",
		"kıom2–qx9tr\u200b",
		"https://gangway.example.com/verify/KIOM2QX9TR?lang=tr",
		"<https://gangway.example.com/verify?code=KIOM2QX9TR>",
		"KIOM2QX9TR.\nkiom2qx9tr",
	} {
		assert.Equal(t, []string{"KIOM2QX9TR"}, parseCodes(input), "input %q", input)
	}
}

func TestParseCodes_SplitsAPastedList(t *testing.T) {
	for _, separator := range []string{"\r\n", "\n\n", ", ", ";", "\t", " "} {
		assert.Equal(t, []string{"AAAAABBBBB", "CCCCCDDDDD"}, parseCodes("AAAAA BBBBB"+separator+"CCCCCDDDDD"), "separator %q", separator)
	}
}

func TestParseCodes_KeepsATruncatedCodeApartFromTheNext(t *testing.T) {
	assert.Equal(t, []string{"AAAAABBBB", "CCCCCDDDDD"}, parseCodes("AAAAABBBB CCCCCDDDDD"))
}
