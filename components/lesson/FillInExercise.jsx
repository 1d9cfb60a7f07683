import { useRef } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import Chip from "../ui/Chip";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";
import TextField, { VERBATIM_INPUT_PROPS } from "../ui/TextField";
import { getGradeTone } from "./gradeTone";
import Prompt from "./Prompt";

const GERMAN_LETTERS = ["ä", "ö", "ü", "ß"];

export default function FillInExercise({ item, response, grade, inputProps, onChange, onSubmit }) {
	const { t } = useLocale();
	const selection = useRef(null);
	const hasLetterKeys = useStudyLang() === "de" && !grade && !inputProps?.keyboardType;

	function insertLetter(letter) {
		const { start = response.length, end = response.length } = selection.current ?? {};
		onChange(response.slice(0, start) + letter + response.slice(end));
		selection.current = { start: start + 1, end: start + 1 };
	}

	return (
		<>
			<Prompt
				text={item.textTarget}
				instruction={item.exercise.instruction}
				textLanguage={item.exercise.promptLanguage}
			/>
			<TextField
				{...VERBATIM_INPUT_PROPS}
				label={t("lesson.yourAnswer")}
				placeholder={t("lesson.yourAnswer")}
				value={response}
				tone={grade && getGradeTone(grade)}
				readOnly={Boolean(grade)}
				autoFocus
				autoComplete="off"
				returnKeyType="done"
				onChangeText={onChange}
				onSelectionChange={({ nativeEvent }) => {
					selection.current = nativeEvent.selection;
				}}
				onSubmitEditing={onSubmit}
				{...inputProps}
			/>
			{hasLetterKeys && (
				<Row gap="sm">
					{GERMAN_LETTERS.map((letter) => (
						<Chip key={letter} onPress={() => insertLetter(letter)}>
							<StudyText variant="heading" align="center">
								{letter}
							</StudyText>
						</Chip>
					))}
				</Row>
			)}
		</>
	);
}
