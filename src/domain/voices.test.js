import { BEST_VOICE_ID, CLIP_VOICE_ID, createUtterance, rankVoices } from "./voices";

const anna = { id: "anna", locale: "de-DE", isEnhanced: true };
const markus = { id: "markus", locale: "de-DE", isEnhanced: true };
const compact = { id: "compact", locale: "de-DE", isEnhanced: false };
const austrian = { id: "austrian", locale: "de-AT", isEnhanced: false };
const turkish = { id: "yelda", locale: "tr-TR", isEnhanced: true };
const line = { textTarget: "Guten Tag", audioUrl: "/media/clip.mp3" };

it("ranks a language's enhanced voices first, and then the course's accent", () => {
	expect(rankVoices([turkish, austrian, compact, anna], "de")).toEqual([anna, compact, austrian]);
});

it("speaks in the chosen voice", () => {
	expect(createUtterance(line, [anna, compact], "compact").voice).toBe(compact);
});

it("speaks in the best voice for the choice of version 1.0", () => {
	expect(createUtterance(line, [anna, compact], BEST_VOICE_ID).voice).toBe(anna);
});

it.each([
	["no voice is chosen", line, undefined],
	["the clips are chosen", line, CLIP_VOICE_ID],
	["the chosen voice is gone", line, "markus"],
	["it is an editor's recording", { ...line, isRecording: true }, "anna"],
	["the app has no transcript", { audioUrl: line.audioUrl }, "anna"],
])("plays the clip when %s", (_, item, voiceId) => {
	expect(createUtterance(item, [anna], voiceId)).toBeUndefined();
});

it("speaks text without a clip although the clips are chosen", () => {
	expect(createUtterance({ textTarget: "die Gabeln" }, [anna], CLIP_VOICE_ID).voice).toBe(anna);
});

it("gives the partner a second voice of the same quality", () => {
	const partnerLine = { ...line, speaker: "partner" };
	expect(createUtterance(partnerLine, [anna, markus], "anna")).toMatchObject({
		voice: markus,
		pitch: 1,
	});
});

it("lowers the partner's pitch when the other voices are worse", () => {
	const partnerLine = { ...line, speaker: "partner" };
	expect(createUtterance(partnerLine, [anna, compact], "anna")).toMatchObject({
		voice: anna,
		pitch: 0.8,
	});
});
