package seed

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExpandSymbols_WritesOutWhatTheEnglishVoiceMisreads(t *testing.T) {
	for text, expected := range map[string]string{
		"Keep it below 5 °C.":       "Keep it below 5 degrees Celsius.",
		"Cook it to 165°F.":         "Cook it to 165 degrees Fahrenheit.",
		"That is €12.50, please.":   "That is 12 euros 50, please.",
		"That is 3 €.":              "That is 3 euros.",
		"It costs $1 or £1,200.00.": "It costs 1 dollar or 1,200 pounds.",
		"Add 50 ml and 1 oz.":       "Add 50 milliliters and 1 ounce.",
		"From 09:00 to 14:00":       "From 9 o'clock to 14 hundred",
		"At 9:05 a.m. or 7:00 p.m.": "At 9 oh 5 A.M. or 7 p.m.",
		"You are in cabin 4012.":    "You are in cabin 4 0 1 2.",
		"I was born in 1998.":       "I was born in 19 98.",
		"It takes 2–3 minutes.":     "It takes 2 to 3 minutes.",
		"Wear your PPE.":            "Wear your P-P-E.",
		"Ayşe’s crème brûlée":       "Ayshe's crème brûlée",
		"It is spelled K-A-Y-A.":    "It is spelled K, A, Y, A.",
		"Open 24/7, sir/madam":      "Open 24 7, sir, madam",
	} {
		assert.Equal(t, expected, expandSymbols(English, text))
	}
}

func TestExpandSymbols_TurnsDashesAndEllipsesIntoPauses(t *testing.T) {
	for text, expected := range map[string]string{
		"weder … noch":       "weder, noch",
		"Nicht …, sondern …": "Nicht, sondern",
		"Könnten Sie ...?":   "Könnten Sie?",
		"… und dann":         "und dann",
		"Wirklich? – Ja.":    "Wirklich? Ja.",
		"Gut – bis morgen":   "Gut, bis morgen",
	} {
		assert.Equal(t, expected, expandSymbols(German, text))
	}
}

func TestExpandSymbols_RemovesEngineMarkup(t *testing.T) {
	assert.Equal(t, `play file="a.wav"`, expandSymbols(German, `<play file="a.wav"/>`))
}
