import { listSeedPaths, readSeedFile } from "./seedFiles";

const FREE_LESSON_COUNT = 3;

/**
 * Reads a language's courses up to A2, and its interview questions, with the catalog's fields that
 * the learning path uses. A lesson also has the `cardContents` of its cards, by item id.
 */
export function readCatalog(studyLang) {
	const courses = listSeedPaths(studyLang, /(?<!\/[bc][12])\/course\.yaml$/).map((path) => {
		const { kind, track, position, level, lessons: names } = readSeedFile(path);
		const directory = path.replace("/course.yaml", "");
		const id = directory.replace("/", "-");
		const lessons = names.map((name, index) => {
			const { position, track, topic, words, sentences } = readSeedFile(
				`${directory}/lessons/${name}.yaml`,
			);
			const freeTier = kind === "starter" || index < FREE_LESSON_COUNT;
			const lessonId = `${id}-${name}`;
			const cardContents = Object.fromEntries(
				[...words, ...sentences].map((item) => [
					`${lessonId}.${item.id}`,
					{ textTarget: item.text, explanationTr: item.tr, speaker: item.speaker },
				]),
			);
			return { id: lessonId, freeTier, position, track, topic, cardContents };
		});
		return { id, kind, track, position, level, lessons };
	});
	const questions = readSeedFile(`${studyLang}/interview/questions.yaml`).questions.map(
		({ id, position, track }, index) => ({ id, position, track, freeTier: index === 0 }),
	);
	return [...courses, { kind: "interview_questions", lessons: questions }];
}
