package speech

import (
	"context"
	"fmt"
	"path/filepath"
	"time"
)

const (
	// maxSilence is how much longer than its speech a file may be. The rest of a file is not read.
	maxSilence = time.Minute
	// A file that was only normalized to full scale has a few samples at clippedAmplitude.
	clippedAmplitude   = 32700
	maxClippedFraction = 0.0005
)

// ConvertRecording returns the WAV, FLAC or MP3 file at path as a trimmed and levelled MP3. It
// refuses a file that is silent or clipped, or whose speech lasts longer than maxDuration.
func ConvertRecording(ctx context.Context, path string, maxDuration time.Duration) ([]byte, error) {
	// SoX would read a relative path that starts with "-" or "|" as an option or a command.
	path, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	maxFileDuration := maxDuration + maxSilence
	trimEffect := fmt.Sprintf("trim 0 %.0f", maxFileDuration.Seconds()+1)
	samples, err := recordedProfile.decodeMono(ctx, path, trimEffect)
	if err != nil {
		return nil, err
	}
	if recordedProfile.getDuration(samples) > maxFileDuration {
		return nil, fmt.Errorf("the audio is too long: over %.0f s, where the text takes at most %.1f s", maxFileDuration.Seconds(), maxDuration.Seconds())
	}
	// Mixing and resampling hide clipping, so it is measured on the file's own samples.
	originalSamples, err := decodeFile(ctx, path, "-")
	if err != nil {
		return nil, err
	}
	if fraction := measureClippedFraction(originalSamples); fraction > maxClippedFraction {
		return nil, fmt.Errorf("the audio is clipped: %.2f%% of its samples are at full scale", 100*fraction)
	}
	if samples, err = recordedProfile.trimAndLevel(samples); err != nil {
		return nil, err
	}
	if duration := recordedProfile.getDuration(samples); duration > maxDuration {
		return nil, fmt.Errorf("the audio is too long: %.1f s, where the text takes at most %.1f s", duration.Seconds(), maxDuration.Seconds())
	}
	return recordedProfile.encodeMP3(ctx, samples)
}

func measureClippedFraction(samples []int16) float64 {
	clippedCount := 0
	for _, sample := range samples {
		if sample >= clippedAmplitude || sample <= -clippedAmplitude {
			clippedCount++
		}
	}
	return float64(clippedCount) / float64(max(len(samples), 1))
}
