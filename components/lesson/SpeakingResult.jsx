import { Fragment } from "react";
import { StyleSheet, Text } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useStyles } from "../../hooks/ui/useTheme";
import SoundButton from "../audio/SoundButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Row from "../ui/Row";
import FittedText from "./FittedText";

/** The model `line`, with the words that the phone heard in an `attempt` from `useSpeakingTurn`. */
export default function SpeakingResult({ line, attempt, onLayout }) {
	const styles = useStyles(createStyles);
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { match, recording, modelSound, recordedSound } = attempt;

	return (
		<Card onLayout={onLayout}>
			<Label>
				{match
					? t("yourTurn.heard", { heardCount: match.heardCount, count: match.words.length })
					: t("yourTurn.modelLine")}
			</Label>
			<FittedText text={line.textTarget} maxVariant={isCompact ? "strong" : "heading"}>
				{match?.words.map(({ text, isHeard }, index) => (
					<Fragment key={index}>
						{index > 0 && " "}
						<Text style={isHeard ? styles.heard : styles.missed}>{text}</Text>
					</Fragment>
				))}
			</FittedText>
			{match && !match.isComplete && (
				<AppText variant="small" color="secondaryText">
					{t("yourTurn.notHeard", { words: match.missedWords.join(", ") })}
				</AppText>
			)}
			{recording.transcript === "" && (
				<AppText variant="small" color="secondaryText">
					{t("yourTurn.heardNothing")}
				</AppText>
			)}
			<Row gap="sm">
				<SoundButton fill sound={modelSound} label={t("yourTurn.playModel")} />
				{recordedSound.isReady && (
					<SoundButton fill sound={recordedSound} icon="play" label={t("yourTurn.playOwn")} />
				)}
			</Row>
		</Card>
	);
}

function createStyles({ colors }) {
	return StyleSheet.create({
		heard: { color: colors.correct },
		missed: { color: colors.wrong, textDecorationLine: "underline" },
	});
}
