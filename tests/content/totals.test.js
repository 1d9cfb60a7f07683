import { POSITIONS, STUDY_LANGS, TRACKS } from "../../src/domain/options";
import { readSeedFile } from "./seedFiles";

const LEVELS = ["a1", "a2", "b1", "b2", "c1", "c2"];
const JOB_COURSES = [...POSITIONS, ...TRACKS.map((track) => `life-${track}`)];

function countBy(questions, field) {
	const counts = {};
	for (const question of questions) counts[question[field]] = (counts[question[field]] ?? 0) + 1;
	return counts;
}

describe.each(STUDY_LANGS)("%s", (studyLang) => {
	it.each(JOB_COURSES)("publishes 20 lessons of %s", (course) => {
		expect(readSeedFile(`${studyLang}/${course}/course.yaml`).lessons).toHaveLength(20);
	});

	it("publishes 10 interview lessons", () => {
		expect(readSeedFile(`${studyLang}/interview/course.yaml`).lessons).toHaveLength(10);
	});

	it.each(LEVELS)("publishes 40 lessons of %s", (level) => {
		expect(readSeedFile(`${studyLang}/${level}/course.yaml`).lessons).toHaveLength(40);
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
