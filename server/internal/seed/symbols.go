package seed

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// A change to a rule in this file renames the clips whose text it matches.

type rewriteRule func(text string) string

// limitRule applies rule only to the texts that contain one of triggerCharacters. That test spares
// most of the thousands of clips from most regular expressions.
func limitRule(triggerCharacters string, rule rewriteRule) rewriteRule {
	return func(text string) string {
		if !strings.ContainsAny(text, triggerCharacters) {
			return text
		}
		return rule(text)
	}
}

func newRule(triggerCharacters, pattern, replacement string) rewriteRule {
	expression := regexp.MustCompile(pattern)
	return limitRule(triggerCharacters, func(text string) string { return expression.ReplaceAllString(text, replacement) })
}

const digits = "0123456789"

// RHVoice skips ° and currency signs, and reads 14:00 as "fourteen zero zero" and VIP as a word.
var englishRules = []rewriteRule{
	newRule("€$£", `([€$£]) ?(\d+(?:,\d{3})*(?:\.\d+)?(?: [mb]illion)?)`, "$2 $1"),
	newRule("€$£", `\.00 ?([€$£])`, " $1"),
	newRule("€$£", `(\d)\.0?(\d\d?) ?([€$£])`, "$1 $3 $2"),
	strings.NewReplacer(
		"€", " euros", "$", " dollars", "£", " pounds",
		"°C", " degrees Celsius", "°F", " degrees Fahrenheit", "°", " degrees",
	).Replace,
	newRule(digits, `(\d) ?ml\b`, "$1 milliliters"),
	newRule(digits, `(\d) ?cl\b`, "$1 centiliters"),
	newRule(digits, `(\d) ?oz\b`, "$1 ounces"),
	newRule(digits, `(\d) ?kg\b`, "$1 kilograms"),
	newRule(digits, `(\d) ?g\b`, "$1 grams"),
	newRule(digits, `(\d) ?cm\b`, "$1 centimeters"),
	newRule(digits, `(\d) ?km\b`, "$1 kilometers"),
	newRule("1", `(^| )1 +(euro|dollar|pound|degree|ounce|\w*liter|\w*gram|\w*meter)s\b`, "${1}1 $2"),
	newRule(digits, `(\d) ?a\.m\.`, "$1 A.M."),
	newRule(":", `(\d):00( ?(?i:[ap]\.m\.))`, "$1$2"),
	newRule(":", `\b(1[3-9]|2[0-4]):00\b`, "$1 hundred"),
	newRule(":", `\b0?(\d+):00\b`, "$1 o'clock"),
	newRule(":", `\b0?(\d+):0(\d)\b`, "$1 oh $2"),
	newRule(digits, `(?i)\b(cabin|room|stateroom|suite|extension) (\d?)(\d)(\d)(\d)(\d)\b`, "$1 $2 $3 $4 $5 $6"),
	newRule(digits, `(?i)\b(in|since|until) (1\d)([1-9]\d)\b`, "$1 $2 $3"),
	newRule("–", `(\d)–(\d)`, "$1 to $2"),
	limitRule("AEUV", newLetterJoiner(`\b(?:ABV|ATM|CEO|ETA|EU|IPA|PPE|UK|USA|USB|VIP)\b`, "-")),
	strings.NewReplacer("ş", "sh", "Ş", "Sh", "ç", "ch", "Ç", "Ch", "ğ", "", "ı", "i", "ß", "ss").Replace,
}

// Pico reads €, °C and accents by itself, but it has no Turkish letters.
var germanRules = []rewriteRule{
	strings.NewReplacer("ş", "sch", "Ş", "Sch", "ç", "tsch", "Ç", "Tsch", "ğ", "", "ı", "i", "İ", "I").Replace,
}

// Both engines ignore a dash or an ellipsis, where a speaker would pause.
var punctuationRules = []rewriteRule{
	strings.NewReplacer("’", "'", "...", "…", "<", " ", ">", " ").Replace,
	newRule("/", `(\d)/(\d)`, "$1 $2"),
	newRule("…–—/", `^[\s…–—/]+|[\s…–—/]+([.,;:?!]|$)`, "$1"),
	newRule("…–—/", `([.,;:?!])\s*[…–—/]+`, "$1 "),
	newRule("…–—/", `\s*[…–—/]+`, ", "),
}

// spelledWordRules separates the letters of K-A-Y-A, which both engines would run together.
var spelledWordRules = []rewriteRule{limitRule("-", newLetterJoiner(`\p{Lu}(?:-\p{Lu}){2,}`, ", "))}

var rulesByLanguage = map[string][]rewriteRule{
	English: slices.Concat(spelledWordRules, englishRules, punctuationRules),
	German:  slices.Concat(spelledWordRules, germanRules, punctuationRules),
}

// expandSymbols rewrites what the language's speech engine would skip or misread. The result has no
// slash and no angle bracket.
func expandSymbols(language, text string) string {
	for _, applyRule := range rulesByLanguage[language] {
		text = applyRule(text)
	}
	return strings.Join(strings.Fields(text), " ")
}

// newLetterJoiner puts separator between the letters of each match of pattern.
func newLetterJoiner(pattern, separator string) rewriteRule {
	expression := regexp.MustCompile(pattern)
	return func(text string) string {
		return expression.ReplaceAllStringFunc(text, func(match string) string {
			return strings.Join(strings.Split(strings.ReplaceAll(match, "-", ""), ""), separator)
		})
	}
}

func removeDiacritics(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return r
	}, norm.NFD.String(text))
}
