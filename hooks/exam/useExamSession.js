import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { ignoreAppError } from "../../src/domain/appError";
import { listClipUrls, NO_ANSWER, TEST_RETRY_OPTIONS } from "../../src/domain/assessments";
import { selectIsActive, selectIsOnline } from "../../src/stores/connectionStore";
import { createRetryingTask } from "../../src/stores/retryingTask";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useCountdown } from "../ui/useCountdown";
import { useToast } from "../ui/useToast";

/** Returns the state and actions of the open attempt in `store`, and opens its result at the end. */
export function useExamSession(store) {
	const navigation = useNavigation();
	const { showError } = useToast();
	const exam = useStore(store);
	const [questionIndex, setQuestionIndex] = useState(Math.max(exam.answers.indexOf(NO_ANSWER), 0));
	const remainingSeconds = useCountdown(exam.anchor);
	const isTimeUp = remainingSeconds === 0;
	const canRequest = useAppStore(
		"connection",
		(state) => selectIsActive(state) && selectIsOnline(state),
	);
	const { media, stores } = useAppContext().learner;
	const { progress, certificates } = stores;
	const fetchClips = useCallback(
		() => media.fetchAll(listClipUrls(exam.questions)),
		[media, exam.questions],
	);

	useServerTask(fetchClips, canRequest);
	useServerTask(exam.refresh, canRequest);
	useServerTask(exam.submitIfExpired, canRequest && isTimeUp);

	const closedAttempt = exam.result;
	useEffect(() => {
		if (!closedAttempt) return;
		// A pass changes the current level and the certificates.
		progress.getState().requestSync();
		certificates.getState().refresh().catch(ignoreAppError);
		navigation.replace("ExamResult", {
			attemptId: closedAttempt.id,
			receivedAttempt: closedAttempt,
		});
	}, [closedAttempt, progress, certificates, navigation]);

	return {
		questions: exam.questions,
		answers: exam.answers,
		isClosed: Boolean(closedAttempt),
		questionIndex,
		setQuestionIndex,
		remainingSeconds,
		isTimeUp,
		chooseOption: (optionIndex) => exam.chooseOption(questionIndex, optionIndex).catch(showError),
		submitExam: exam.submit,
	};
}

/** Runs `work`, with retries, each time `isEnabled` becomes true. */
function useServerTask(work, isEnabled) {
	useEffect(() => {
		if (!isEnabled) return;
		const task = createRetryingTask(work, TEST_RETRY_OPTIONS);
		task.trigger();
		return task.stop;
	}, [work, isEnabled]);
}
