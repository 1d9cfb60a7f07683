import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import OptionalPlayButton from "../audio/OptionalPlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Stack from "../ui/Stack";
import HighlightedText from "./HighlightedText";

/** An example `sentence` with its translation. `segments` is its text with highlights. */
export default function ExampleCard({ sentence, segments }) {
	const { translateField } = useLocale();
	const studyLang = useStudyLang();
	const isCompact = useIsCompact();
	const translation = translateField(sentence, "explanation");

	return (
		<Card style={[styles.card, !isCompact && styles.row]}>
			<Stack fill={!isCompact} gap="xs">
				<HighlightedText
					segments={segments ?? [{ text: sentence.textTarget }]}
					variant={segments ? "body" : "strong"}
					language={studyLang}
				/>
				{translation && (
					<AppText variant="small" color="secondaryText">
						{translation}
					</AppText>
				)}
			</Stack>
			<OptionalPlayButton item={sentence} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingVertical: SPACING.md },
	row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
});
