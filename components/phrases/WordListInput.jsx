import { useLocale } from "../../hooks/app/useLocale";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { MAX_WORD_LIST_ROW_COUNT } from "../../src/domain/wordList";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Label from "../ui/Label";
import ScreenBody from "../ui/ScreenBody";
import Stack from "../ui/Stack";
import TextField, { VERBATIM_INPUT_PROPS } from "../ui/TextField";

// A long list scrolls inside the field, so that the error beneath it stays in view.
const FIELD_HEIGHT = 180;

/** The first step of pasting a list, for `wordList` from `useWordListImport`. */
export default function WordListInput({ wordList }) {
	const { t, formatNumber } = useLocale();
	const { studyLang, text, changeText, errorCode, showPreview } = wordList;
	const limit = formatNumber(MAX_WORD_LIST_ROW_COUNT);
	const errorText = errorCode && t(`wordList.errors.${errorCode}`, { limit });
	useAnnouncement(errorText);

	return (
		<ScreenBody
			footer={<Button label={t("wordList.preview")} disabled={text === ""} onPress={showPreview} />}
		>
			<Stack gap="sm">
				<Label>{t("wordList.field")}</Label>
				<TextField
					{...VERBATIM_INPUT_PROPS}
					multiline
					height={FIELD_HEIGHT}
					textAlignVertical="top"
					label={t("wordList.field")}
					placeholder={t(`wordList.examples.${studyLang}`)}
					tone={errorText && "wrong"}
					value={text}
					onChangeText={changeText}
				/>
				{errorText && (
					<AppText role="alert" variant="small" color="wrong">
						{errorText}
					</AppText>
				)}
			</Stack>
			<AppText variant="small" color="secondaryText">
				{t("wordList.hint", { limit })}
			</AppText>
		</ScreenBody>
	);
}
