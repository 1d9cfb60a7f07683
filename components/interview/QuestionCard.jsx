import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useSoundWithFallback } from "../../hooks/interview/useSoundWithFallback";
import PlayButton from "../audio/PlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";

/** An interviewer's question with its meaning and its sound. */
export default function QuestionCard({
	item,
	variant = "smallTitle",
	showsMeaning = true,
	autoPlay,
}) {
	const { t, translateField } = useLocale();
	const sound = useSoundWithFallback(item, { autoPlay });
	const meaning = showsMeaning && translateField(item, "explanation");

	return (
		<Card style={styles.card}>
			<Stack fill gap="xs">
				<WordFitText variant={variant} language={useStudyLang()} text={item.textTarget} />
				{Boolean(meaning) && (
					<AppText variant="small" color="secondaryText">
						{meaning}
					</AppText>
				)}
			</Stack>
			<PlayButton sound={sound} label={t("audio.playText", { text: item.textTarget })} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: 0, paddingRight: SPACING.xs },
});
