import { useLocale } from "../../hooks/app/useLocale";
import { useBlankForm } from "../../hooks/interview/useBlankForm";
import { getBlankContext } from "../../src/domain/interview/answerFrame";
import { toUpperCase } from "../../src/domain/text";
import Sheet from "../modals/Sheet";
import Button from "../ui/Button";
import ChoiceCard from "../ui/ChoiceCard";
import FormField from "../ui/FormField";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";

/** Fills the selected blank of an `editor` from `useFrameEditor`, with a choice or with typed words. */
export default function BlankSheet({ editor }) {
	const { t, language } = useLocale();
	const { frame, answer, selectedBlank: blank } = editor;
	const { control, submitForm, isDirty, saveChoice, saveAndClose } = useBlankForm(editor);
	const label = blank.label[language];
	const context = getBlankContext(frame, answer.blankValues, blank.id);
	const hasChoices = blank.choices.length > 0;

	return (
		<Sheet
			title={toUpperCase(label[0], language) + label.slice(1)}
			scrollKey={blank.id}
			footer={(isDirty || !hasChoices) && <Button label={t("common.save")} onPress={submitForm} />}
			onClose={saveAndClose}
		>
			{Boolean(context) && <StudyText color="secondaryText">{context}</StudyText>}
			{hasChoices && (
				<Stack gap="sm" role="radiogroup" aria-label={label}>
					{blank.choices.map((choice) => (
						<ChoiceCard
							key={choice.text}
							title={choice.text}
							subtitle={choice[language]}
							isSelected={choice.text === answer.blankValues[blank.id]}
							onPress={() => saveChoice(choice.text)}
						/>
					))}
				</Stack>
			)}
			<FormField
				control={control}
				name="value"
				label={t(hasChoices ? "interview.blank.ownWords" : "interview.blank.typed")}
				autoFocus={!hasChoices}
				autoCapitalize={hasChoices ? "none" : "words"}
				autoCorrect={false}
				submitBehavior="submit"
				onSubmitEditing={submitForm}
			/>
		</Sheet>
	);
}
