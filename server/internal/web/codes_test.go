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

func TestParseCodes_ReadsOneCodeFromAMessage(t *testing.T) {
	const url = "https://gangway.example.com/verify/KIOM2QX9TR"
	for _, input := range []string{
		"My Gangway certificate (English · Level A1). Verify it here: " + url,
		"My Gangway certificate (Restaurant English). Verify it here: " + url,
		"Gangway sertifikam (İngilizce · A1 seviyesi). Doğrulamak için: " + url,
		"[09.01.2027, 14:05:10] Ayşe Yılmaz: sertifikam burada:" + url + "\n+90 532 123 45 67",
		"Congratulations, Deniz Kaya!\n\nYou passed the Bar English exam. Your certificate code is KIOM2QX9TR.\n\n" + url,
		"Deniz Kaya\tRestaurant\tkiom2-qx9tr\t2027-01-09",
		"1. Deniz Kaya: KIOM2QX9TR",
	} {
		assert.Equal(t, []string{"KIOM2QX9TR"}, parseCodes(input), "input %q", input)
	}
}

func TestParseCodes_ReadsTextWithoutACodeAsOneEntry(t *testing.T) {
	assert.Len(t, parseCodes("My Gangway certificate, level A1"), 1)
}
