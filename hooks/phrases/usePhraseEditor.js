import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { phraseSchema } from "../../src/domain/formSchemas";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToast } from "../ui/useToast";
import { useUser } from "../app/useUser";
import { useValidatedForm } from "../ui/useValidatedForm";

/**
 * Returns the form of the learner's own phrase with `phraseId`, or of a new one.
 *
 * @param {string} [phraseId]
 */
export function usePhraseEditor(phraseId) {
	const navigation = useNavigation();
	const { crypto } = useAppContext().services;
	const { t } = useLocale();
	const { showToast } = useToast();
	const user = useUser();
	const phrase = useAppStore("progress", (state) => state.progress.phrases.get(phraseId));
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	// Fixed on opening, since another phone can switch the language or delete the phrase meanwhile.
	const [studyLang] = useState(phrase?.studyLang ?? user.studyLang);
	const [isFinished, setIsFinished] = useState(false);

	// Leaves in an effect, after the render that lifts the guard against unsaved changes.
	useEffect(() => {
		if (isFinished) navigation.goBack();
	}, [isFinished, navigation]);

	async function savePhrase(texts) {
		const id = phraseId ?? `phrase-${crypto.createUuid()}`;
		await recordEvent("phrase_saved", { phraseId: id, studyLang, ...texts });
		showToast("correct", t("phrases.saved"));
		setIsFinished(true);
	}

	async function deletePhrase() {
		await recordEvent("phrase_deleted", { phraseId });
		setIsFinished(true);
	}

	const form = useValidatedForm({
		schema: phraseSchema,
		defaultValues: { textTarget: phrase?.textTarget ?? "", explanation: phrase?.explanation ?? "" },
		onSubmit: savePhrase,
	});
	return { ...form, studyLang, hasUnsavedChanges: form.isDirty && !isFinished, deletePhrase };
}
