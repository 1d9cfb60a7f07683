import { NO_ANSWER } from "../../src/domain/assessments";
import { createLearner } from "./fakeDevice";
import { listLessonIds } from "./serverClient";

/** Creates a learner who has finished every lesson of English A1. */
export async function createExamCandidate(server, settings) {
	const learner = await createLearner(server, {
		tier: "premium",
		certificateName: "Çağrı İşıköz",
		...settings,
	});
	await learner.account.finishLessons(listLessonIds("en-a1", 40));
	return learner;
}

/** Takes the English A1 exam through the API, and resolves to the closed attempt. */
export async function takeExam(server, account, correctCount) {
	const { id } = await account.callApi("POST", "/exams", { studyLang: "en", level: "A1" });
	const answerKey = await server.getAnswerKey(id);
	const answers = answerKey.map((optionIndex, index) =>
		index < correctCount ? optionIndex : NO_ANSWER,
	);
	return account.callApi("POST", `/exams/${id}/submit`, { answers });
}

/** Takes the English screening test through the API and skips its last question. */
export async function takeScreening(server, account) {
	const { id } = await account.callApi("POST", "/screenings", { studyLang: "en" });
	const answers = [...(await server.getAnswerKey(id)).slice(0, -1), NO_ANSWER];
	return account.callApi("POST", `/exams/${id}/submit`, { answers });
}

/** Saves the first `count` answers of the open attempt correctly, as another phone would. */
export async function saveCorrectAnswers(server, account, { count, isSubmitted }) {
	const [{ id }] = (await account.callApi("GET", "/exams")).attempts;
	const answers = (await server.getAnswerKey(id))
		.slice(0, count)
		.map((optionIndex, questionIndex) => ({ questionIndex, optionIndex }));
	return account.callApi("PATCH", `/exams/${id}`, { answers, isSubmitted });
}
