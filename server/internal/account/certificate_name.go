package account

import (
	"strings"
	"unicode"

	"gangway/internal/apperror"
	"gangway/internal/usertext"
)

const minCertificateNameLetterCount = 2

// NormalizeCertificateName returns name as a certificate prints it, without invisible characters.
// The app applies the same rule; both are tested against testdata/vectors/certificateName.json.
func NormalizeCertificateName(name string) (string, error) {
	visibleText := strings.Map(func(character rune) rune {
		if isInvisible(character) {
			return -1
		}
		return character
	}, name)
	name, err := usertext.Normalize("certificateName", visibleText, minCertificateNameLetterCount, maxNameLength)
	if err != nil {
		return "", err
	}
	if countLetters(name) < minCertificateNameLetterCount {
		return "", apperror.NewInvalidField("certificateName", "must contain at least two letters")
	}
	return name, nil
}

// IsValidCertificateName is false for an unset name, and for a stored one that predates the rule.
func IsValidCertificateName(name string) bool {
	_, err := NormalizeCertificateName(name)
	return err == nil
}

// isInvisible is false for direction controls, which change how a name looks and so are refused.
func isInvisible(character rune) bool {
	return unicode.In(character, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point) &&
		!unicode.Is(unicode.Bidi_Control, character)
}

func countLetters(text string) (count int) {
	for _, character := range text {
		if unicode.IsLetter(character) {
			count++
		}
	}
	return count
}
