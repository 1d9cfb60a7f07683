import { useState } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useStyles } from "../../hooks/ui/useTheme";
import { shuffleOptions } from "../../src/domain/shuffle";
import { findMisplacedIndexes } from "../../src/domain/wordOrder";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import StudyText from "../ui/StudyText";

/** Tiles are tracked by index, so that equal words stay distinct tiles. */
export default function WordOrderExercise({ item, grade, onChange }) {
	const styles = useStyles(createStyles);
	const { t, translateField } = useLocale();
	// Under large text a chosen tile leaves no placeholder, so that the other tiles stay in view.
	const isCompact = useIsCompact();
	const [tiles] = useState(() => shuffleOptions(item.exercise));
	const [chosenIndexes, setChosenIndexes] = useState([]);
	const listWords = (tileIndexes) => tileIndexes.map((index) => tiles[index]);
	const misplacedPositions =
		grade?.isCorrect === false ? findMisplacedIndexes(item.exercise, listWords(chosenIndexes)) : [];

	function toggleTile(tileIndex) {
		const nextIndexes = chosenIndexes.includes(tileIndex)
			? chosenIndexes.filter((index) => index !== tileIndex)
			: [...chosenIndexes, tileIndex];
		setChosenIndexes(nextIndexes);
		onChange(nextIndexes.length === tiles.length ? listWords(nextIndexes).join(" ") : "");
	}

	function renderTile(tileIndex, { labelKey, isPlaceholder, isMisplaced }) {
		if (isPlaceholder && isCompact) return null;
		const word = tiles[tileIndex];
		return (
			<Chip
				key={tileIndex}
				aria-label={t(isMisplaced ? "lesson.misplacedWord" : labelKey, { word })}
				aria-hidden={isPlaceholder}
				disabled={isPlaceholder || Boolean(grade)}
				tone={isMisplaced ? "wrong" : undefined}
				onPress={() => toggleTile(tileIndex)}
				style={!isPlaceholder && !isMisplaced && styles.tile}
			>
				<Row gap="xs" justify="center" style={isPlaceholder && styles.hidden}>
					{isMisplaced && <Icon name="swap-horizontal" size={16} color="wrong" />}
					<StudyText variant={isCompact ? "smallStrong" : "strong"}>{word}</StudyText>
				</Row>
			</Chip>
		);
	}

	return (
		<>
			<AppText role="heading" variant={isCompact ? "smallStrong" : "heading"}>
				{translateField(item, "explanation")}
			</AppText>
			<Card
				tone={grade?.isCorrect ? "correct" : undefined}
				style={[styles.sentence, isCompact && styles.compactSentence]}
			>
				{chosenIndexes.length === 0 ? (
					<AppText variant={isCompact ? "caption" : "small"} color="secondaryText">
						{t("lesson.tapWords")}
					</AppText>
				) : (
					<Row wrap gap="sm">
						{chosenIndexes.map((index, position) =>
							renderTile(index, {
								labelKey: "lesson.removeWord",
								isMisplaced: misplacedPositions.includes(position),
							}),
						)}
					</Row>
				)}
			</Card>
			{!grade && (
				<Row wrap gap="sm" justify="center">
					{tiles.map((_, index) =>
						renderTile(index, {
							labelKey: "lesson.addWord",
							isPlaceholder: chosenIndexes.includes(index),
						}),
					)}
				</Row>
			)}
		</>
	);
}

function createStyles({ colors, spacing }) {
	return StyleSheet.create({
		sentence: { minHeight: 130, padding: spacing.md },
		compactSentence: { minHeight: 66, padding: spacing.sm },
		tile: { backgroundColor: colors.track },
		hidden: { opacity: 0 },
	});
}
