package speech

import (
	"math"
	"slices"
)

// Levels as fractions of full scale: -18 dB, -1 dB and -45 dB.
const (
	targetRMS  = 0.126
	maxPeak    = 0.89
	silenceRMS = 0.0056
)

const (
	windowsPerSecond = 100
	// Some decoders drop the last frames of an MP3 that has no Xing header.
	tailWindowCount = 8
)

// trimSilence shortens the silence of normalized samples at both ends and in pauses.
// SoX's silence effect, given the same job, leaves a long pause at the end of many clips.
func (p profile) trimSilence(samples []int16) []int16 {
	windowLength := p.sampleRate / windowsPerSecond
	var trimmed, pause []int16
	for window := range slices.Chunk(samples, windowLength) {
		if _, rms := measureLevels(window); rms < silenceRMS {
			pause = append(pause, window...)
			continue
		}
		keptLength := p.maxPauseWindowCount * windowLength
		if len(trimmed) == 0 {
			keptLength = p.headWindowCount * windowLength
		}
		trimmed = append(trimmed, pause[max(len(pause)-keptLength, 0):]...)
		trimmed = append(trimmed, window...)
		pause = pause[:0]
	}
	tail := make([]int16, tailWindowCount*windowLength)
	copy(tail, pause)
	return append(trimmed, tail...)
}

// normalizeLoudness scales samples in place to targetRMS, or as far as maxPeak allows. Normalizing
// the peak alone would leave the voices about 3 dB apart.
func normalizeLoudness(samples []int16) {
	peak, rms := measureLevels(samples)
	gain := min(targetRMS/rms, maxPeak/peak)
	for index, sample := range samples {
		samples[index] = int16(math.Round(float64(sample) * gain))
	}
}

func measureLevels(samples []int16) (peak, rms float64) {
	var sumOfSquares float64
	for _, sample := range samples {
		amplitude := float64(sample) / math.MaxInt16
		peak = max(peak, math.Abs(amplitude))
		sumOfSquares += amplitude * amplitude
	}
	return peak, math.Sqrt(sumOfSquares / float64(len(samples)))
}
