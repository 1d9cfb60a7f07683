package web

import (
	"cmp"
	"net/url"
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
			part := certificate.NormalizeCode(extractCode(strings.Trim(word, `."'()<>`)))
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

// extractCode returns the code of a link to /verify/{code} or /verify?code=, or else word itself.
func extractCode(word string) string {
	link, err := url.Parse(word)
	if err != nil || link.Path == "" {
		return word
	}
	return cmp.Or(link.Query().Get("code"), path.Base(link.Path))
}
