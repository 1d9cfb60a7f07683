import { STUDY_LANGS } from "../../src/domain/options";
import { listSeedPaths, readSeedFile } from "./seedFiles";

const BANK_PATHS = STUDY_LANGS.flatMap((studyLang) =>
	listSeedPaths(studyLang, /(exam|placement|screening)\.yaml$/),
);

/** Returns undefined when several options share the greatest length. */
function findLongestOption({ answer, distractors }) {
	const [first, second] = [answer, ...distractors].sort((a, b) => b.length - a.length);
	return first.length > second.length ? first : undefined;
}

it.each(BANK_PATHS)("makes the longest option the key about as often as chance in %s", (path) => {
	const questions = readSeedFile(path).questions.filter(findLongestOption);

	const keyCount = questions.filter(
		(question) => findLongestOption(question) === question.answer,
	).length;

	expect(keyCount / questions.length).toBeGreaterThanOrEqual(0.18);
	expect(keyCount / questions.length).toBeLessThanOrEqual(0.32);
});
