package web

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"gangway/internal/certificate"
)

// lengthTolerance lets a code with a missing or extra character show as "not found" in a list.
const lengthTolerance = 2

var (
	verificationURLPattern = regexp.MustCompile(`(?i)/verify(?:/|\?(?:\S*&)?code=)([a-z0-9-]+)`)
	printedCodePattern     = regexp.MustCompile(`\b[A-Z2-9]{10}\b`)
	capitalizedWordPattern = regexp.MustCompile(`^\p{Lu}\p{Ll}+$`)
	normalizedCodePattern  = regexp.MustCompile(`^[A-Z2-9]+$`)
)

// parseCodes returns the distinct normalized codes in pasted text: a list of codes, or messages that
// hold verification URLs. Text without any is read as one mistyped code. It stops collecting at one
// more than maxCodeCount.
func parseCodes(input string) []string {
	var codes []string
	for entry := range strings.FieldsFuncSeq(input, func(r rune) bool { return strings.ContainsRune("\n\r\t,;", r) }) {
		entryCodes := parseTypedCodes(entry)
		if entryCodes == nil {
			entryCodes = findCodesInProse(entry)
		}
		for _, code := range entryCodes {
			if len(codes) <= maxCodeCount && !slices.Contains(codes, code) {
				codes = append(codes, code)
			}
		}
	}
	if code := certificate.NormalizeCode(input); codes == nil && code != "" {
		return []string{code}
	}
	return codes
}

// parseTypedCodes returns nil unless entry holds only codes. A space is part of a code while the code
// is still too short, and separates codes otherwise.
func parseTypedCodes(entry string) []string {
	if !strings.ContainsFunc(entry, unicode.IsLetter) {
		return nil
	}
	var codes []string
	for word := range strings.FieldsSeq(entry) {
		word = strings.Trim(word, `."'()<>`)
		if capitalizedWordPattern.MatchString(word) {
			return nil
		}
		part := certificate.NormalizeCode(word)
		if last := len(codes) - 1; last >= 0 && len(codes[last])+len(part) <= certificate.CodeLength {
			codes[last] += part
		} else {
			codes = append(codes, part)
		}
	}
	if slices.ContainsFunc(codes, func(code string) bool { return !isPlausibleCode(code) }) {
		return nil
	}
	return codes
}

func isPlausibleCode(code string) bool {
	lengthError := len(code) - certificate.CodeLength
	return max(lengthError, -lengthError) <= lengthTolerance && normalizedCodePattern.MatchString(code)
}

// findCodesInProse accepts only verification URLs and codes as a certificate prints them, since any
// word of ten letters is a valid code once it is normalized.
func findCodesInProse(entry string) []string {
	var codes []string
	for word := range strings.FieldsSeq(entry) {
		if match := verificationURLPattern.FindStringSubmatch(word); match != nil {
			codes = append(codes, certificate.NormalizeCode(match[1]))
		} else {
			codes = append(codes, printedCodePattern.FindAllString(word, -1)...)
		}
	}
	return codes
}
