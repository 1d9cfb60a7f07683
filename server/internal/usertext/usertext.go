// Package usertext normalizes the single-line text that learners type.
package usertext

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"gangway/internal/apperror"
)

// Normalize returns text in NFC, trimmed, with each run of white space as one space. The lengths
// count code points of the result. An error names field.
func Normalize(field, text string, minLength, maxLength int) (string, error) {
	text = norm.NFC.String(strings.Join(strings.Fields(text), " "))
	if length := utf8.RuneCountInString(text); length < minLength || length > maxLength {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("must have %d to %d characters, got %d", minLength, maxLength, length))
	}
	if strings.ContainsFunc(text, isForbidden) {
		return "", apperror.NewInvalidField(field, "must be valid UTF-8 without control characters")
	}
	return text, nil
}

// encoding/json decodes invalid UTF-8 as utf8.RuneError.
func isForbidden(character rune) bool {
	return character == utf8.RuneError || unicode.In(character, unicode.Cc, unicode.Bidi_Control)
}
