import { useState } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useStyles } from "../../hooks/ui/useTheme";
import { shuffleOptions } from "../../src/domain/shuffle";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";
import { getGradeTone } from "./gradeTone";

/** Tiles are tracked by index, so that equal words stay distinct tiles. */
export default function WordOrderExercise({ item, grade, onChange }) {
	const styles = useStyles(createStyles);
	const { t, translateField } = useLocale();
	const [tiles] = useState(() => shuffleOptions(item.exercise));
	const [chosenIndexes, setChosenIndexes] = useState([]);

	function toggleTile(tileIndex) {
		const nextIndexes = chosenIndexes.includes(tileIndex)
			? chosenIndexes.filter((index) => index !== tileIndex)
			: [...chosenIndexes, tileIndex];
		setChosenIndexes(nextIndexes);
		const isComplete = nextIndexes.length === tiles.length;
		onChange(isComplete ? nextIndexes.map((index) => tiles[index]).join(" ") : "");
	}

	function renderTile(tileIndex, labelKey, isPlaceholder) {
		const word = tiles[tileIndex];
		return (
			<Chip
				key={tileIndex}
				aria-label={t(labelKey, { word })}
				aria-hidden={isPlaceholder}
				disabled={isPlaceholder || Boolean(grade)}
				onPress={() => toggleTile(tileIndex)}
				style={!isPlaceholder && styles.tile}
			>
				<StudyText variant="strong" align="center" style={isPlaceholder && styles.hiddenText}>
					{word}
				</StudyText>
			</Chip>
		);
	}

	return (
		<>
			<AppText role="heading" variant="heading">
				{translateField(item, "explanation")}
			</AppText>
			<Card tone={grade && getGradeTone(grade)} style={styles.sentence}>
				{chosenIndexes.length === 0 && (
					<AppText variant="small" color="secondaryText">
						{t("lesson.tapWords")}
					</AppText>
				)}
				<Row wrap gap="sm">
					{chosenIndexes.map((index) => renderTile(index, "lesson.removeWord", false))}
				</Row>
			</Card>
			{!grade && (
				<Row wrap gap="sm" justify="center">
					{tiles.map((_, index) =>
						renderTile(index, "lesson.addWord", chosenIndexes.includes(index)),
					)}
				</Row>
			)}
		</>
	);
}

function createStyles({ colors, spacing }) {
	return StyleSheet.create({
		sentence: { minHeight: 130, padding: spacing.md },
		tile: { backgroundColor: colors.track },
		hiddenText: { opacity: 0 },
	});
}
