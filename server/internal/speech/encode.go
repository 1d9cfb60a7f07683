package speech

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

// profile holds the settings in which rendered clips and recordings differ.
type profile struct {
	sampleRate          int
	kilobitsPerSecond   int
	headWindowCount     int
	maxPauseWindowCount int
}

var (
	// At 24 kbit/s the clips of all courses fit in about 160 MB.
	renderedProfile = profile{sampleRate: 16000, kilobitsPerSecond: 24, headWindowCount: 2, maxPauseWindowCount: 25}
	// A human voice has sibilants above 8 kHz, softer onsets and longer pauses.
	recordedProfile = profile{sampleRate: 24000, kilobitsPerSecond: 48, headWindowCount: 8, maxPauseWindowCount: 60}
)

// minPeak is -34 dB. Normalizing anything quieter would only amplify its noise.
const minPeak = 0.02

var errSilent = errors.New("the audio is silent")

// decodeMono reads an audio file at the profile's sample rate, with the SoX effects applied.
func (p profile) decodeMono(ctx context.Context, path, effects string) ([]int16, error) {
	// The gain leaves headroom for resampling.
	return decodeFile(ctx, path, fmt.Sprintf("-c 1 - gain -3 %s rate %d", effects, p.sampleRate))
}

// decodeFile runs SoX on the file at the absolute path. outputArguments follow the output's format.
func decodeFile(ctx context.Context, path, outputArguments string) ([]int16, error) {
	// -D turns off dithering, which is random.
	arguments := slices.Concat([]string{"-D", "--no-glob", path}, strings.Fields("-t raw -e signed -b 16 -L "+outputArguments))
	pcm, err := runTool(ctx, nil, "sox", arguments...)
	if err != nil {
		return nil, err
	}
	samples := make([]int16, len(pcm)/2)
	_, err = binary.Decode(pcm, binary.LittleEndian, samples)
	return samples, err
}

// trimAndLevel returns samples without their surplus silence, at the loudness of all other clips.
func (p profile) trimAndLevel(samples []int16) ([]int16, error) {
	if peak, _ := measureLevels(samples); peak < minPeak {
		return nil, errSilent
	}
	// Trimming needs a known level, and it changes the level in turn.
	normalizeLoudness(samples)
	samples = p.trimSilence(samples)
	normalizeLoudness(samples)
	return samples, nil
}

// encodeMP3 returns a mono, constant-bit-rate MP3 without ID3 or Xing headers.
func (p profile) encodeMP3(ctx context.Context, samples []int16) ([]byte, error) {
	pcm, err := binary.Append(nil, binary.LittleEndian, samples)
	if err != nil {
		return nil, err
	}
	const arguments = "--quiet -r -s %[1]d --bitwidth 16 --little-endian -m m --resample %[1]d --cbr -b %[2]d -q 2 -t --noreplaygain - -"
	return runTool(ctx, pcm, "lame", strings.Fields(fmt.Sprintf(arguments, p.sampleRate/1000, p.kilobitsPerSecond))...)
}

func (p profile) getDuration(samples []int16) time.Duration {
	return time.Duration(len(samples)) * time.Second / time.Duration(p.sampleRate)
}
