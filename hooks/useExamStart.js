import { useCallback } from "react";
import { openExamStore } from "../src/stores/examStore";
import { useAppContext } from "./useAppContext";
import { useResource } from "./useResource";

/** Starts or resumes an attempt and downloads its clips. `data` is the attempt's store. */
export function useExamStart({ kind, studyLang, level }) {
	const { learner, services } = useAppContext();

	return useResource(
		useCallback(async () => {
			const { api, media, answerDrafts, stores } = learner;
			// The server counts only the finished lessons that it has received.
			await stores.progress.getState().sync();
			const attempt = await (kind === "screening"
				? api.assessments.startScreening(studyLang)
				: api.assessments.startExam(studyLang, level));
			const store = await openExamStore({ attempt, api, answerDrafts, clock: services.clock });
			await media.fetchAll(attempt.questions.map(({ audioUrl }) => audioUrl).filter(Boolean));
			return store;
		}, [learner, services, kind, studyLang, level]),
	);
}
