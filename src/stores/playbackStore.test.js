import { AppError } from "../domain/appError";
import { createPlaybackStore } from "./playbackStore";

const voice = { id: "anna", locale: "de-DE", isEnhanced: true };
const utterance = { text: "Guten Tag", voice, pitch: 1 };
const sound = { id: "line", utterance, getUri: () => "clip.mp3" };
const voiceError = new AppError("playback_failed", "voice anna reported an error");

async function createPlayback() {
	const audio = { play: jest.fn(), stop: jest.fn() };
	const speech = { listVoices: async () => [voice], speak: jest.fn(), stop: jest.fn() };
	const { getState } = createPlaybackStore({ audio, speech });
	await getState().loadVoices();
	return { audio, speech, getState };
}

afterEach(() => jest.useRealTimers());

it("plays no clip when the voice speaks", async () => {
	const { audio, getState } = await createPlayback();
	expect(await getState().play(sound)).toBe(true);
	expect(audio.play).not.toHaveBeenCalled();
});

it("plays the clip, at the same rate, when the voice fails", async () => {
	const { audio, speech, getState } = await createPlayback();
	speech.speak.mockRejectedValue(voiceError);
	expect(await getState().play({ ...sound, rate: 0.7 })).toBe(true);
	expect(audio.play).toHaveBeenCalledWith("clip.mp3", { rate: 0.7 });
});

it("plays no clip when the sound was stopped before the voice failed", async () => {
	const { audio, speech, getState } = await createPlayback();
	speech.speak.mockRejectedValue(voiceError);
	const playback = getState().play(sound);
	getState().stop();
	await playback;
	expect(audio.play).not.toHaveBeenCalled();
});

it("rejects when the voice fails for text without a clip", async () => {
	const { speech, getState } = await createPlayback();
	speech.speak.mockRejectedValue(voiceError);
	await expect(getState().play({ id: "phrase", utterance })).rejects.toBe(voiceError);
});

it("drops a voice that fails twice in a row", async () => {
	const { speech, getState } = await createPlayback();
	speech.speak.mockRejectedValue(voiceError);
	await getState().play(sound);
	await getState().play(sound);
	expect(getState().voices).toEqual([]);
});

it("keeps a voice that speaks between two failures", async () => {
	const { speech, getState } = await createPlayback();
	speech.speak
		.mockRejectedValueOnce(voiceError)
		.mockResolvedValueOnce()
		.mockRejectedValueOnce(voiceError);
	for (let count = 0; count < 3; count += 1) await getState().play(sound);
	expect(getState().voices).toEqual([voice]);
});

it("counts an engine that lists nothing for 2 seconds as having no voice", () => {
	jest.useFakeTimers();
	const { getState } = createPlaybackStore({ speech: { listVoices: () => new Promise(() => {}) } });
	getState().loadVoices();
	jest.advanceTimersByTime(2_000);
	expect(getState().voices).toEqual([]);
});

it("plays nothing while the microphone is open", async () => {
	const { speech, getState } = await createPlayback();
	getState().setMicrophoneOpen(true);
	expect(await getState().play(sound)).toBe(false);
	expect(speech.speak).not.toHaveBeenCalled();
});

it("plays nothing in the background, where the phone's voice would still speak", async () => {
	const { speech, getState } = await createPlayback();
	getState().setForeground(false);
	await getState().play(sound);
	expect(speech.speak).not.toHaveBeenCalled();
});
