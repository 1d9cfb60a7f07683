import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { interviewAnswerSchema } from "../../src/domain/formSchemas";
import { useAppStore } from "../app/useAppContext";
import { useValidatedForm } from "../ui/useValidatedForm";
import { useInterviewAnswer } from "./useInterviewQuestion";

/**
 * Returns the form that edits the whole text of an answer.
 *
 * @param {{lessonId: string, initialText: string}} options
 */
export function useAnswerForm({ lessonId, initialText }) {
	const navigation = useNavigation();
	const { blankValues } = useInterviewAnswer(lessonId);
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const [isSaved, setIsSaved] = useState(false);

	// Leaves after the render that unmounts the LeaveGuard.
	useEffect(() => {
		if (isSaved) navigation.goBack();
	}, [isSaved, navigation]);

	const form = useValidatedForm({
		schema: interviewAnswerSchema,
		defaultValues: { answerText: initialText },
		async onSubmit({ answerText }) {
			await recordEvent("interview_answer_saved", { lessonId, answerText, blankValues });
			setIsSaved(true);
		},
	});
	const text = useWatch({ control: form.control, name: "answerText" });
	return { ...form, text, hasUnsavedChanges: form.isDirty && !isSaved };
}
