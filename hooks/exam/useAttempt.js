import { useCallback } from "react";
import { useAppContext } from "../app/useAppContext";
import { useResource } from "../app/useResource";

/** Loads the newest attempt of a test. `data.attempt` is undefined when there is none. */
export function useLatestAttempt({ kind, studyLang, level }) {
	const { assessments } = useAppContext().learner.api;
	return useAttemptResource(
		useCallback(async () => {
			const attempts = await assessments.listAttempts(studyLang);
			return attempts.find((attempt) => attempt.kind === kind && attempt.level === level);
		}, [assessments, kind, studyLang, level]),
	);
}

/** Loads the attempt with `attemptId`, with its result, unless it is given as `receivedAttempt`. */
export function useAttempt({ attemptId, receivedAttempt }) {
	const { assessments } = useAppContext().learner.api;
	return useAttemptResource(
		useCallback(
			async () => receivedAttempt ?? assessments.getAttempt(attemptId),
			[assessments, attemptId, receivedAttempt],
		),
	);
}

function useAttemptResource(fetchAttempt) {
	const {
		services: { clock },
		stores: { runningTest },
	} = useAppContext();
	return useResource(
		useCallback(async () => {
			const attempt = await fetchAttempt();
			if (attempt?.submittedAt) await runningTest.getState().untrackAttempt(attempt.id);
			const retryAnchor = { remainingSeconds: attempt?.retrySeconds ?? 0, ...clock.takeReading() };
			return { attempt, retryAnchor };
		}, [fetchAttempt, clock, runningTest]),
	);
}
