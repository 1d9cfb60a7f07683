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
