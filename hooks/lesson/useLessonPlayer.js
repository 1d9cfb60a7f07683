import { useState } from "react";
import {
	advanceRun,
	describeRun,
	getCurrentItem,
	isRetrying,
	resumeRun,
} from "../../src/domain/lessonRun";
import { useAction } from "../ui/useAction";
import { useAppContext } from "../app/useAppContext";
import { useSyncOnLeave } from "../app/useSyncOnLeave";

/**
 * Steps through `lesson` from where it was left. An answer is recorded before its feedback shows,
 * so closing the app never repeats it.
 */
export function useLessonPlayer(lesson) {
	const { stores } = useAppContext();
	const { recordEvent, progress } = stores.progress.getState();
	const [step, setStep] = useState(() => ({
		run: resumeRun(lesson, progress.lessons.get(lesson.id)),
		key: 0,
	}));
	const { run, key, nextRun } = step;
	const item = getCurrentItem(lesson, run);
	useSyncOnLeave();

	async function saveAdvance(isCorrect) {
		const advancedRun = advanceRun(lesson, run, isCorrect);
		const { type, ...fields } = describeRun(lesson, advancedRun);
		await recordEvent(type, fields);
		return advancedRun;
	}

	const saveAnswer = async ({ isCorrect }) =>
		setStep({ ...step, nextRun: await saveAdvance(isCorrect) });
	const [showNextStep] = useAction(async () => {
		setStep({ run: nextRun ?? (await saveAdvance()), key: key + 1 });
	});

	return {
		item,
		stepKey: key,
		stepNumber: Math.min(run.stepIndex + 1, lesson.items.length),
		isRetry: isRetrying(lesson, run),
		retryCount: run.retryItemIds.length,
		correctCount: run.correctItemIds.length,
		saveAnswer,
		showNextStep,
	};
}
