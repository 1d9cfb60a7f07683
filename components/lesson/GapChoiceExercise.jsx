import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { GAP, parseGapChoices } from "../../src/domain/gaps";
import { shuffleValues } from "../../src/domain/shuffle";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";
import { getGradeTone, GRADE_ICONS } from "./gradeTone";
import Prompt from "./Prompt";

/** A gap whose prompt lists its choices. They show as chips, so it needs no keyboard. */
export default function GapChoiceExercise({ item, response, grade, onChange }) {
	const { prompt, choices } = parseGapChoices(item);
	const [shuffledChoices] = useState(() => shuffleValues(choices));
	const selectionTone = grade ? getGradeTone(grade) : "accent";

	return (
		<>
			<Prompt
				text={response ? prompt.replace(GAP, () => response) : prompt}
				instruction={item.exercise.instruction}
			/>
			<Row wrap gap="sm" role="radiogroup">
				{shuffledChoices.map((choice) => (
					<Chip
						key={choice}
						role="radio"
						aria-checked={choice === response}
						disabled={Boolean(grade)}
						tone={choice === response ? selectionTone : undefined}
						onPress={() => onChange(choice)}
						style={styles.chip}
					>
						<Row gap="sm" justify="center">
							<StudyText variant="strong">{choice}</StudyText>
							{grade && choice === response && (
								<Icon name={GRADE_ICONS[selectionTone]} color={selectionTone} />
							)}
						</Row>
					</Chip>
				))}
			</Row>
		</>
	);
}

const styles = StyleSheet.create({
	chip: { flexGrow: 1, minHeight: 56, paddingHorizontal: SPACING.lg },
});
