import { MAX_ANSWER_SECONDS } from "../../src/domain/interview/mockInterview";
import { useAppStore } from "../app/useAppContext";
import { useRecording } from "../audio/useRecording";
import { useAction } from "../ui/useAction";

/**
 * A `useRecording` that keeps its result as the last recording of the answer to `lessonId`.
 *
 * @param {string} lessonId
 * @param {() => void | Promise<void>} onSaved
 */
export function useAnswerRecording(lessonId, onSaved) {
	const saveRecording = useAppStore("recordings", (state) => state.saveRecording);
	const [onRecorded, isSaving] = useAction(async (uri) => {
		await saveRecording(lessonId, uri);
		await onSaved();
	});
	const recording = useRecording({ maxDurationMs: MAX_ANSWER_SECONDS * 1000, onRecorded });
	return { ...recording, isPending: recording.isPending || isSaving };
}
