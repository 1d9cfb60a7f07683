// Package speech makes a clip's MP3 with SoX and LAME, from a recording or from the speech engines
// RHVoice (English) and Pico (German). The same input always gives the same bytes.
package speech

import (
	"context"
	"os"
	"path/filepath"
	"strconv"

	"gangway/internal/seed"
)

type voiceKey struct{ language, voice string }

type voiceSettings struct {
	// rhvoiceProfile is empty for a Pico voice.
	rhvoiceProfile string
	speedPercent   int
	pitchPercent   int
	soxEffects     string
}

var settingsByVoice = map[voiceKey]voiceSettings{
	// bdl speaks a fifth faster than clb by default.
	{seed.English, seed.VoiceMale}:   {rhvoiceProfile: "bdl", speedPercent: 93},
	{seed.English, seed.VoiceFemale}: {rhvoiceProfile: "clb", speedPercent: 105},
	{seed.German, seed.VoiceFemale}:  {speedPercent: 96, pitchPercent: 100},
	// Pico has one German voice. Slower playback lowers its formants as well as its pitch, and
	// speedPercent restores the tempo.
	{seed.German, seed.VoiceMale}: {speedPercent: 109, pitchPercent: 78, soxEffects: "speed 0.88"},
}

// RenderClip returns clip as an MP3.
func RenderClip(ctx context.Context, clip seed.Clip) ([]byte, error) {
	samples, err := synthesizeSamples(ctx, settingsByVoice[voiceKey{clip.Language, clip.Voice}], clip.SpokenText)
	if err != nil {
		return nil, err
	}
	if samples, err = renderedProfile.trimAndLevel(samples); err != nil {
		return nil, err
	}
	return renderedProfile.encodeMP3(ctx, samples)
}

func synthesizeSamples(ctx context.Context, settings voiceSettings, text string) ([]int16, error) {
	// Both engines need a seekable output file, and pico2wave requires the .wav extension.
	temporaryDirectory, err := os.MkdirTemp("", "gangway-speech-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(temporaryDirectory)
	wavPath := filepath.Join(temporaryDirectory, "clip.wav")
	if err := runEngine(ctx, settings, text, wavPath); err != nil {
		return nil, err
	}
	return renderedProfile.decodeMono(ctx, wavPath, settings.soxEffects)
}

func runEngine(ctx context.Context, settings voiceSettings, text, wavPath string) error {
	if settings.rhvoiceProfile == "" {
		_, err := runTool(ctx, nil, "pico2wave", "-l", "de-DE", "-w", wavPath, buildPicoMarkup(settings, text))
		return err
	}
	_, err := runTool(ctx, []byte(text), "RHVoice-test",
		"--profile", settings.rhvoiceProfile, "--rate", strconv.Itoa(settings.speedPercent), "--quality", "max", "--output", wavPath)
	return err
}
