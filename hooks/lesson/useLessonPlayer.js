import { useState } from "react";
import { listExercises } from "../../src/domain/lessonItems";
import {
	applyAnswer,
	buildRunEvent,
	countOpenExercises,
	findNextExercise,
	isRunComplete,
	NEW_RUN,
	resumeRun,
} from "../../src/domain/lessonRun";
import { findStudyStepIndex, listStudySteps } from "../../src/domain/lessonSteps";
import { useAppContext } from "../app/useAppContext";
import { useSyncOnLeave } from "../app/useSyncOnLeave";
import { useAction } from "../ui/useAction";

/**
 * Steps through the study steps and exercises of `lesson`, from where it was left. Stepping back
 * saves nothing and undoes no answer. The last answer finishes the lesson.
 *
 * @param {import("../../services/api/schema").Lesson} lesson
 */
export function useLessonPlayer(lesson) {
	const { recordEvent, progress } = useAppContext().stores.progress.getState();
	const [studySteps] = useState(() => listStudySteps(lesson));
	const [run, setRun] = useState(() => resumeRun(lesson, progress.lessons.get(lesson.id)));
	// `exercise` stays on the screen with its feedback after `run` has moved on.
	const [{ studyIndex, exercise, key }, setView] = useState(() => ({
		studyIndex: findStudyStepIndex(lesson, studySteps, run.stepIndex),
		exercise: findNextExercise(lesson, run),
		key: 0,
	}));
	const studyStep = studySteps[studyIndex];
	useSyncOnLeave();

	async function saveRun(nextRun) {
		const { type, ...fields } = buildRunEvent(lesson, nextRun);
		await recordEvent(type, fields);
		setRun(nextRun);
	}

	function showView(nextStudyIndex, shownRun) {
		const nextExercise = findNextExercise(lesson, shownRun);
		setView({ studyIndex: nextStudyIndex, exercise: nextExercise, key: key + 1 });
	}

	const [showStep] = useAction(async (nextStudyIndex) => {
		const stepIndex =
			studySteps[nextStudyIndex]?.itemIndex ??
			lesson.items.indexOf(studySteps.at(-1).items.at(-1)) + 1;
		if (stepIndex > run.stepIndex) await saveRun({ ...run, stepIndex });
		showView(nextStudyIndex, run);
	});

	const [restartLesson] = useAction(async () => {
		await saveRun(NEW_RUN);
		showView(0, NEW_RUN);
	});

	const stepCount = studySteps.length + listExercises(lesson).length;
	return {
		run,
		isFinished: isRunComplete(lesson, run),
		/** Undefined after the feedback on the last answer. */
		step:
			studyStep ??
			(exercise && { kind: "exercise", items: [exercise.item], isRetry: exercise.isRetry }),
		stepKey: key,
		isFirstStep: studyIndex === 0,
		stepCount,
		doneCount: studyStep ? studyIndex : stepCount - countOpenExercises(lesson, run),
		saveAnswer: ({ isCorrect }) => saveRun(applyAnswer(lesson, run, isCorrect)),
		showNextStep: () => showStep(Math.min(studyIndex + 1, studySteps.length)),
		showPreviousStep: () => showStep(studyIndex - 1),
		showExercises: () => showStep(studySteps.length),
		restartLesson,
	};
}
