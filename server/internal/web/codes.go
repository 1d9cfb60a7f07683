package web

import (
	"path"
	"slices"
	"strings"

	"gangway/internal/certificate"
)

// parseCodes returns the distinct normalized codes in pasted text, which may hold verification links.
// A space is part of a code while the code is still too short, and separates codes otherwise.
// It stops collecting at one more than maxCodeCount.
func parseCodes(input string) []string {
	var codes []string
	addCode := func(code string) {
		if code != "" && len(codes) <= maxCodeCount && !slices.Contains(codes, code) {
			codes = append(codes, code)
		}
	}
	for entry := range strings.FieldsFuncSeq(input, func(r rune) bool { return strings.ContainsRune("\n\r\t,;", r) }) {
		code := ""
		for word := range strings.FieldsSeq(entry) {
			word, _, _ = strings.Cut(word, "?")
			part := certificate.NormalizeCode(strings.Trim(path.Base(word), `."'()<>`))
			if len(code)+len(part) > certificate.CodeLength {
				addCode(code)
				code = ""
			}
			code += part
		}
		addCode(code)
	}
	return codes
}
