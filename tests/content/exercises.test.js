import { gradeResponse } from "../../src/domain/grading";
import { STUDY_LANGS } from "../../src/domain/options";
import { listSeedPaths, readSeedFile } from "./seedFiles";

const sortWords = (sentence) => sentence.toLowerCase().split(" ").sort().join(" ");

describe.each(STUDY_LANGS)("%s exercises", (studyLang) => {
	const exercises = listSeedPaths(studyLang, /\/lessons\//).flatMap((path) =>
		readSeedFile(path).exercises.map((exercise) => ({
			acceptedAnswers: [],
			distractors: [],
			...exercise,
			location: `${path} ${exercise.id}`,
		})),
	);

	/** Returns "file id: response" for each response of `getFaultyResponses(exercise)`. */
	function listFaults(getFaultyResponses) {
		return exercises.flatMap((exercise) =>
			getFaultyResponses(exercise).map((response) => `${exercise.location}: ${response}`),
		);
	}

	it("number 8 for each of the 430 lessons", () => {
		expect(exercises).toHaveLength(430 * 8);
	});

	it("have answers that the app's grader accepts", () => {
		const faults = listFaults((exercise) =>
			[exercise.answer, ...exercise.acceptedAnswers].filter(
				(answer) => !gradeResponse(exercise, answer).isCorrect,
			),
		);
		expect(faults).toEqual([]);
	});

	it("have distractors that the app's grader rejects", () => {
		const faults = listFaults((exercise) =>
			exercise.distractors.filter((distractor) => gradeResponse(exercise, distractor).isCorrect),
		);
		expect(faults).toEqual([]);
	});

	it("accept only word orders that their tiles can build", () => {
		const faults = listFaults(({ format, answer, acceptedAnswers }) =>
			acceptedAnswers.filter(
				(order) => format === "word_order" && sortWords(order) !== sortWords(answer),
			),
		);
		expect(faults).toEqual([]);
	});
});
