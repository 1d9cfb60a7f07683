import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useWarmUp } from "../../hooks/lesson/useWarmUp";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";
import WarmUpCue from "./WarmUpCue";
import WarmUpWord from "./WarmUpWord";

// A word of this many letters does not fit half of the screen's width.
const LONG_WORD = /[^\s-]{20}/;

/** Pairs `words` with their meanings: in two columns or, where those are too narrow, one by one. */
export default function WarmUpStep({ words, onContinue, onShowExercises }) {
	const { t, translateField } = useLocale();
	const isCompact = useIsCompact();
	const isSingleColumn = isCompact || words.some(({ textTarget }) => LONG_WORD.test(textTarget));
	const { tiles, nextCue, isWrong, isComplete, selectTiles, getTone } = useWarmUp(words);
	useAnnouncement(isWrong && t("lesson.verdicts.wrong"));
	useAnnouncement(isComplete && t("lesson.verdicts.correct"));

	const exercisesLink = (
		<Button variant="link" label={t("warmUp.knowWords")} onPress={onShowExercises} />
	);
	const footer = (
		<>
			{!isCompact && exercisesLink}
			<Button
				variant={isComplete ? "primary" : "secondary"}
				label={t(isComplete ? "common.continue" : "warmUp.skip")}
				onPress={onContinue}
			/>
		</>
	);
	return (
		<ScreenBody showsOverflow footer={footer}>
			<Label>{t(isSingleColumn ? "warmUp.findWord" : "warmUp.matchPairs")}</Label>
			{isSingleColumn ? (
				<Stack gap="sm">
					<WordFitText
						role="heading"
						variant="strong"
						color={nextCue ? "information" : "correct"}
						align="center"
						text={nextCue ? translateField(nextCue, "explanation") : t("lesson.verdicts.correct")}
						style={styles.singleCue}
					/>
					{tiles.word.map((word) => (
						<WarmUpWord
							key={word.id}
							word={word}
							tone={getTone("word", word)}
							onPress={() => selectTiles({ cue: nextCue, word })}
						/>
					))}
				</Stack>
			) : (
				<Stack style={styles.grid}>
					{tiles.cue.map((cue, index) => (
						<Row key={cue.id} align="stretch" style={styles.row}>
							<WarmUpCue
								word={cue}
								tone={getTone("cue", cue)}
								onPress={() => selectTiles({ cue })}
								style={styles.tile}
							/>
							<WarmUpWord
								word={tiles.word[index]}
								tone={getTone("word", tiles.word[index])}
								onPress={() => selectTiles({ word: tiles.word[index] })}
								style={styles.tile}
							/>
						</Row>
					))}
				</Stack>
			)}
			{isCompact && exercisesLink}
		</ScreenBody>
	);
}

const styles = StyleSheet.create({
	singleCue: { marginBottom: SPACING.xs },
	grid: { flexGrow: 1 },
	row: { flexGrow: 1 },
	tile: { flex: 1, minHeight: 108 },
});
