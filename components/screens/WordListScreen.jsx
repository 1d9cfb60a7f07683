import { useLocale } from "../../hooks/app/useLocale";
import { useWordListImport } from "../../hooks/phrases/useWordListImport";
import LeaveGuard from "../modals/LeaveGuard";
import WordListInput from "../phrases/WordListInput";
import WordListPreview from "../phrases/WordListPreview";
import ScreenFrame from "../ui/ScreenFrame";
import ScreenHeader from "../ui/ScreenHeader";

export default function WordListScreen() {
	const { t } = useLocale();
	const wordList = useWordListImport();

	return (
		<ScreenFrame header={<ScreenHeader title={t("wordList.title")} />}>
			{wordList.preview ? (
				<WordListPreview wordList={wordList} />
			) : (
				<WordListInput wordList={wordList} />
			)}
			{wordList.hasUnsavedChanges && (
				<LeaveGuard title={t("phrases.leaveTitle")} message={t("wordList.leaveMessage")} />
			)}
		</ScreenFrame>
	);
}
