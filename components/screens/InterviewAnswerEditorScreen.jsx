import { useWindowDimensions } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useAnswerForm } from "../../hooks/interview/useAnswerForm";
import { MAX_ANSWER_LENGTH } from "../../src/domain/interview/answerFrame";
import { MAX_ANSWER_SECONDS } from "../../src/domain/interview/mockInterview";
import { estimateSpeakingSeconds } from "../../src/domain/interview/questionItems";
import LeaveGuard from "../modals/LeaveGuard";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

// The field scrolls by itself, and at this share of the window it fits above the keyboard.
const FIELD_HEIGHT_SHARE = 0.32;

export default function InterviewAnswerEditorScreen({ route }) {
	const { t, formatNumber } = useLocale();
	const { height } = useWindowDimensions();
	const { control, submitForm, text, hasUnsavedChanges } = useAnswerForm(route.params);
	const length = [...text].length;

	return (
		<Screen
			header={<ScreenHeader title={t("interview.editor.title")} />}
			footer={<Button label={t("common.save")} onPress={submitForm} />}
		>
			<FormField
				control={control}
				name="answerText"
				label={t("interview.yourAnswer")}
				height={height * FIELD_HEIGHT_SHARE}
				multiline
				textAlignVertical="top"
				autoCorrect={false}
			/>
			<Row wrap gap="xs" justify="space-between">
				<AppText variant="caption" color="secondaryText">
					{t("interview.duration", { seconds: estimateSpeakingSeconds(text) })}
				</AppText>
				<AppText variant="caption" color={length > MAX_ANSWER_LENGTH ? "wrong" : "secondaryText"}>
					{formatNumber(length)}/{formatNumber(MAX_ANSWER_LENGTH)}
				</AppText>
			</Row>
			<Notice tone="accent" message={t("interview.editor.hint", { seconds: MAX_ANSWER_SECONDS })} />
			{hasUnsavedChanges && (
				<LeaveGuard
					title={t("interview.editor.leaveTitle")}
					message={t("interview.editor.leaveMessage")}
				/>
			)}
		</Screen>
	);
}
