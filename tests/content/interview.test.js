import {
	fillBlank,
	getBlankContext,
	listOpenBlanks,
	MAX_ANSWER_LENGTH,
	MAX_BLANK_LENGTH,
	splitFrame,
	translateFrame,
} from "../../src/domain/interview/answerFrame";
import { MAX_ANSWER_SECONDS } from "../../src/domain/interview/mockInterview";
import { estimateSpeakingSeconds } from "../../src/domain/interview/questionItems";
import { maskText, REHEARSAL_STAGES } from "../../src/domain/interview/rehearsal";
import { readSeedFile } from "./seedFiles";

const EXPLAIN_LANGS = { en: ["tr"], de: ["tr", "en"] };
const SENTENCES_PATTERN = /^["„]?\p{Lu}.*[.!?]["“”]?$/u;
// An unfilled blank, a double space, misplaced punctuation, or a sentence that starts in lower case.
const DEFECT_PATTERN = /[{}_]| {2}| [.,!?]|[.,!?][.,]|[.!?] \p{Ll}/u;

/** Fills the blanks in the order in which the app asks for them. */
function fillAllBlanks(frame, getValue) {
	return listOpenBlanks(frame, {}).reduce(
		({ blankValues }, blank) =>
			fillBlank(frame, blankValues, { blankId: blank.id, value: getValue(blank) }),
		{ blankValues: {} },
	);
}

/** Returns answers that together use every choice. */
function listAnswers(frame) {
	const answerCount = Math.max(1, ...frame.blanks.map(({ choices }) => choices.length));
	return Array.from({ length: answerCount }, (_, index) =>
		fillAllBlanks(frame, ({ choices }) => choices[index % choices.length]?.text ?? "Çağrı"),
	);
}

describe.each(["en", "de"])("every %s frame", (studyLang) => {
	const frames = readSeedFile(`${studyLang}/interview/questions.yaml`).questions.map(
		({ frame, blanks }) => ({
			template: frame,
			blanks: blanks.map((blank) => ({ choices: [], ...blank })),
		}),
	);
	const texts = frames.flatMap(listAnswers).map(({ answerText }) => answerText);
	const isMalformed = (text) => !SENTENCES_PATTERN.test(text) || DEFECT_PATTERN.test(text);

	it("gives whole sentences with each choice", () => {
		expect(frames.length).toBeGreaterThanOrEqual(40);
		expect(texts.filter(isMalformed)).toEqual([]);
	});

	it("gives a whole meaning with each choice", () => {
		const meanings = frames.flatMap((frame) =>
			listAnswers(frame).flatMap(({ blankValues }) =>
				EXPLAIN_LANGS[studyLang].map((language) => translateFrame(frame, blankValues, language)),
			),
		);
		expect(meanings.filter(isMalformed)).toEqual([]);
	});

	it("shows each blank once, and in its own sentence", () => {
		for (const frame of frames) {
			const shownBlanks = splitFrame(frame)
				.flat()
				.filter(({ blank }) => blank);
			expect(shownBlanks).toHaveLength(frame.blanks.length);
			for (const { id } of frame.blanks) expect(getBlankContext(frame, {}, id)).toMatch(/^$|____/);
		}
	});

	it("fits the limit with the longest own words in each blank", () => {
		for (const frame of frames) {
			const { answerText } = fillAllBlanks(frame, () => "a".repeat(MAX_BLANK_LENGTH));
			expect(answerText.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
		}
	});

	it("gives answers that fit one recording", () => {
		expect(texts.filter((text) => estimateSpeakingSeconds(text) > MAX_ANSWER_SECONDS)).toEqual([]);
	});

	it("gives answers of which each rehearsal hides more, and loses nothing", () => {
		const joinParts = (parts) => parts.map((part) => part.text).join("");
		for (const text of texts) {
			let previousHiddenLength = -1;
			for (const stage of REHEARSAL_STAGES) {
				const parts = maskText(text, stage);
				const hiddenLength = joinParts(parts.filter(({ isHidden }) => isHidden)).length;
				expect(joinParts(parts)).toBe(text);
				expect(hiddenLength).toBeGreaterThan(previousHiddenLength);
				previousHiddenLength = hiddenLength;
			}
		}
	});
});
