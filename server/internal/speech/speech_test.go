package speech

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newSignal(amplitude int16, windowCount int) []int16 {
	return slices.Repeat([]int16{amplitude}, windowCount*renderedProfile.sampleRate/windowsPerSecond)
}

func TestTrimSilence_ShortensBothEndsAndLongPauses(t *testing.T) {
	sound, shortPause, longPause := newSignal(4000, 10), newSignal(0, 5), newSignal(0, 100)

	actual := renderedProfile.trimSilence(slices.Concat(longPause, sound, shortPause, sound, longPause, sound, longPause))

	assert.Equal(t, slices.Concat(newSignal(0, 2), sound, shortPause, sound, newSignal(0, 25), sound, newSignal(0, 8)), actual)
}

func TestNormalizeLoudness_GivesQuietAndLoudClipsOneLevel(t *testing.T) {
	quiet, loud := newSignal(500, 1), newSignal(20000, 1)

	normalizeLoudness(quiet)
	normalizeLoudness(loud)

	assert.Equal(t, quiet, loud)
}

func TestNormalizeLoudness_DoesNotClipAPeak(t *testing.T) {
	samples := append(newSignal(10, 100), 10000)

	normalizeLoudness(samples)

	peak, _ := measureLevels(samples)
	assert.InDelta(t, maxPeak, peak, 0.001)
}

func TestBuildPicoMarkup_WritesPhonemesThatPicoHas(t *testing.T) {
	for spokenText, expected := range map[string]string{
		`Der /"zu:.SEf/ kommt.`: `Der <phoneme ph='"zu:.SEf'/> kommt.`,
		`/rEs.to.'rA~/`:         `<phoneme ph='REs.to."Ra~:'/>`,
		`/"laUntS/-Tisch`:       `<phoneme ph='"la_Unt_S'/> Tisch`,
		`/dE."se:6/`:            `<phoneme ph='dE."se:6_^'/>`,
		`/a la/`:                `<phoneme ph='a'/> <phoneme ph='la'/>`,
	} {
		actual := buildPicoMarkup(voiceSettings{speedPercent: 96, pitchPercent: 100}, spokenText)
		assert.Equal(t, "<speed level='96'><pitch level='100'>"+expected+"</pitch></speed>", actual)
	}
}
