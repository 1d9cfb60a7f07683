import { useLocale } from "../../hooks/app/useLocale";
import { usePhraseEditor } from "../../hooks/phrases/usePhraseEditor";
import { useSheet } from "../../hooks/ui/useSheet";
import ConfirmSheet from "../modals/ConfirmSheet";
import LeaveGuard from "../modals/LeaveGuard";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function PhraseEditorScreen({ route }) {
	const { t } = useLocale();
	const phraseId = route.params?.phraseId;
	const { control, submitForm, studyLang, hasUnsavedChanges, deletePhrase } =
		usePhraseEditor(phraseId);
	const deleteSheet = useSheet();

	return (
		<Screen
			header={<ScreenHeader title={t(phraseId ? "phrases.editTitle" : "phrases.add")} />}
			footer={<Button label={t("common.save")} onPress={submitForm} />}
		>
			<FormField
				control={control}
				name="textTarget"
				label={t(`phrases.text.${studyLang}`)}
				multiline
				autoFocus={!phraseId}
				autoCorrect={false}
			/>
			<FormField control={control} name="explanation" label={t("phrases.meaning")} multiline />
			<Notice icon="albums" message={t("phrases.reviewHint")} />
			{phraseId && (
				<Button
					variant="secondary"
					icon="trash-outline"
					label={t("phrases.delete")}
					onPress={deleteSheet.open}
				/>
			)}
			{deleteSheet.isOpen && (
				<ConfirmSheet
					isDestructive
					title={t("phrases.deleteTitle")}
					message={t("phrases.deleteMessage")}
					confirmLabel={t("common.delete")}
					onConfirm={deletePhrase}
					onClose={deleteSheet.close}
				/>
			)}
			{hasUnsavedChanges && (
				<LeaveGuard title={t("phrases.leaveTitle")} message={t("phrases.leaveMessage")} />
			)}
		</Screen>
	);
}
