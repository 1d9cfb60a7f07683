// Package speech renders a clip to MP3 with RHVoice (English) or Pico (German), SoX and LAME.
// The same clip always gives the same bytes.
package speech

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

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

// At 24 kbit/s the clips of all courses fit in about 130 MB. -t omits the Xing header.
const lameArguments = "--quiet -r -s 16 --bitwidth 16 --little-endian -m m --resample 16 --cbr -b 24 -q 2 -t --noreplaygain - -"

var errSilentClip = errors.New("the speech engine produced no sound")

// RenderClip returns clip as a mono, constant-bit-rate MP3 without ID3 or Xing headers.
func RenderClip(ctx context.Context, clip seed.Clip) ([]byte, error) {
	samples, err := synthesizeSamples(ctx, settingsByVoice[voiceKey{clip.Language, clip.Voice}], clip.SpokenText)
	if err != nil {
		return nil, err
	}
	if peak, _ := measureLevels(samples); peak < silenceRMS {
		return nil, errSilentClip
	}
	// Trimming needs a known level, and it changes the level in turn.
	normalizeLoudness(samples)
	samples = trimSilence(samples)
	normalizeLoudness(samples)
	pcm, err := binary.Append(nil, binary.LittleEndian, samples)
	if err != nil {
		return nil, err
	}
	return runTool(ctx, pcm, "lame", strings.Fields(lameArguments)...)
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
	// -D turns off dithering, which is random. The gain leaves headroom for resampling.
	soxArguments := fmt.Sprintf("-t raw -e signed -b 16 -c 1 -L - gain -3 %s rate %d", settings.soxEffects, sampleRate)
	pcm, err := runTool(ctx, nil, "sox", slices.Concat([]string{"-D", wavPath}, strings.Fields(soxArguments))...)
	if err != nil {
		return nil, err
	}
	samples := make([]int16, len(pcm)/2)
	_, err = binary.Decode(pcm, binary.LittleEndian, samples)
	return samples, err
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

func runTool(ctx context.Context, input []byte, name string, arguments ...string) ([]byte, error) {
	var standardError bytes.Buffer
	command := exec.CommandContext(ctx, name, arguments...)
	command.Stdin = bytes.NewReader(input)
	command.Stderr = &standardError
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s (docs/editing.md lists the speech tools): %w %s", name, err, bytes.TrimSpace(standardError.Bytes()))
	}
	return output, nil
}
