import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { listOwnPhrases } from "../../src/domain/phraseEntries";
import { collectPhrases, readWordList } from "../../src/domain/wordList";
import { useAppContext } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useStudyLang } from "../app/useStudyLang";
import { useAction } from "../ui/useAction";
import { useToast } from "../ui/useToast";

/** Returns the pasted text of a word list, its preview, and the action that saves it as own phrases. */
export function useWordListImport() {
	const navigation = useNavigation();
	const { services, stores } = useAppContext();
	const { t } = useLocale();
	const { showToast } = useToast();
	// Another device may switch the study language while the list is open.
	const [studyLang] = useState(useStudyLang());
	const [text, setText] = useState("");
	const [wordList, setWordList] = useState({});
	const [isSaved, setIsSaved] = useState(false);
	const { rows, layout } = wordList;

	// Leaves in an effect, after the render that lifts the guard against unsaved changes.
	useEffect(() => {
		if (isSaved) navigation.goBack();
	}, [isSaved, navigation]);

	const preview = useMemo(() => {
		const { phrases } = stores.progress.getState().progress;
		return rows && collectPhrases(rows, layout, listOwnPhrases(phrases, studyLang));
	}, [rows, layout, stores, studyLang]);

	function changeText(newText) {
		setText(newText);
		setWordList({});
	}

	function changeLayout(changes) {
		const next = { ...layout, ...changes };
		const swapped = {
			...layout,
			textColumn: layout.meaningColumn,
			meaningColumn: layout.textColumn,
		};
		setWordList({ ...wordList, layout: next.textColumn === next.meaningColumn ? swapped : next });
	}

	const [savePhrases, isSaving] = useAction(async () => {
		const events = preview.phrases.map((texts) => ({
			type: "phrase_saved",
			phraseId: `phrase-${services.crypto.createUuid()}`,
			studyLang,
			...texts,
		}));
		await stores.progress.getState().recordEvents(events);
		showToast("correct", t("wordList.saved", { count: events.length }));
		setIsSaved(true);
	});

	return {
		...wordList,
		studyLang,
		text,
		changeText,
		showPreview: () => setWordList(readWordList(text)),
		closePreview: () => setWordList({}),
		preview,
		changeLayout,
		savePhrases,
		isSaving,
		hasUnsavedChanges: text.trim() !== "" && !isSaved,
	};
}
