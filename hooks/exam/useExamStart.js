import { useCallback } from "react";
import { listClipUrls } from "../../src/domain/assessments";
import { createExamStore } from "../../src/stores/examStore";
import { useAppContext } from "../app/useAppContext";
import { useResource } from "../app/useResource";

// The server's clock is already running, so slow clips finish while the learner answers.
const MAX_CLIP_WAIT_MS = 8_000;

/** Starts or resumes an attempt and downloads its clips. `data` is the attempt's store. */
export function useExamStart({ kind, studyLang, level }) {
	const { learner, services } = useAppContext();

	return useResource(
		useCallback(async () => {
			const { api, media, stores } = learner;
			const { progress, examAnswers, runningTest } = stores;
			// The server must know the finished lessons, and the answers of a resumed attempt.
			await Promise.all([progress.getState().sync(), examAnswers.getState().sendAnswers()]);
			const attempt = await (kind === "screening"
				? api.assessments.startScreening(studyLang)
				: api.assessments.startExam(studyLang, level));
			const store = createExamStore({ attempt, api, examAnswers, clock: services.clock });
			await runningTest.getState().trackAttempt(attempt);
			await waitForClips(media, listClipUrls(attempt.questions));
			return store;
		}, [learner, services, kind, studyLang, level]),
	);
}

function waitForClips(media, urls) {
	return new Promise((resolve) => {
		const timer = setTimeout(resolve, MAX_CLIP_WAIT_MS);
		Promise.allSettled(urls.map(media.fetchUri)).then(() => {
			clearTimeout(timer);
			resolve();
		});
	});
}
