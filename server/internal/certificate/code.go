package certificate

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// CodeLength is the number of characters in a code, which gives 50 random bits.
const CodeLength = 10

const codeAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789"

func generateCode() string {
	var code []byte
	for len(code) < CodeLength {
		var randomByte [1]byte
		_, _ = rand.Read(randomByte[:]) // Documented never to fail.
		// Discarding the indexes past the alphabet keeps its characters equally likely.
		if index := int(randomByte[0] % 64); index < len(codeAlphabet) {
			code = append(code, codeAlphabet[index])
		}
	}
	return string(code)
}

// NormalizeCode undoes what typing or pasting does to a code: case, spaces, hyphens, invisible
// characters, and the look-alikes of O and I, which include those of a Turkish keyboard.
func NormalizeCode(input string) string {
	return strings.Map(func(r rune) rune {
		switch {
		case unicode.IsSpace(r) || unicode.In(r, unicode.Dash, unicode.Cc, unicode.Cf):
			return -1
		case r == '0':
			return 'O'
		case r == '1' || r == 'İ' || r == 'ı':
			return 'I'
		default:
			return unicode.ToUpper(r)
		}
	}, input)
}
