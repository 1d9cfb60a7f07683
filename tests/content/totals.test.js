import { POSITIONS, STUDY_LANGS, TRACKS } from "../../src/domain/options";
import { readSeedFile } from "./seedFiles";

const LEVELS = ["a1", "a2", "b1", "b2", "c1", "c2"];
const LESSON_COUNTS = [
	["starter", 8],
	["interview", 12],
	...POSITIONS.map((position) => [position, 22]),
	...TRACKS.map((track) => [`life-${track}`, 20]),
	...LEVELS.map((level) => [level, 40]),
];

function countBy(questions, field) {
	const counts = {};
	for (const question of questions) counts[question[field]] = (counts[question[field]] ?? 0) + 1;
	return counts;
}

describe.each(STUDY_LANGS)("%s", (studyLang) => {
	it.each(LESSON_COUNTS)("publishes %s with %i lessons", (course, expected) => {
		expect(readSeedFile(`${studyLang}/${course}/course.yaml`).lessons).toHaveLength(expected);
	});

	it.each(POSITIONS)("publishes 90 exam questions for %s", (position) => {
		expect(countBy(readSeedFile(`${studyLang}/${position}/exam.yaml`).questions, "skill")).toEqual({
			listening: 36,
			reading: 9,
			grammar: 21,
			vocabulary: 24,
		});
	});

	it.each(LEVELS)("publishes 90 exam questions for %s", (level) => {
		expect(countBy(readSeedFile(`${studyLang}/${level}/exam.yaml`).questions, "skill")).toEqual({
			listening: 24,
			reading: 12,
			grammar: 30,
			vocabulary: 24,
		});
	});

	it("publishes 60 placement questions", () => {
		expect(countBy(readSeedFile(`${studyLang}/placement.yaml`).questions, "level")).toEqual({
			A1: 15,
			A2: 12,
			B1: 9,
			B2: 9,
			C1: 9,
			C2: 6,
		});
	});

	it("publishes 150 screening questions", () => {
		expect(countBy(readSeedFile(`${studyLang}/screening.yaml`).questions, "skill")).toEqual({
			listening: 42,
			grammar: 57,
			vocabulary: 36,
			numbers: 12,
			reading: 3,
		});
	});
});
