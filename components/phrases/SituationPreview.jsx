import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import Button from "../ui/Button";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import PhraseRow from "./PhraseRow";

const PREVIEW_PHRASE_COUNT = 2;

/** The first phrases of a situation, with a way to the others. */
export default function SituationPreview({ situation, onSelect, children }) {
	const navigation = useNavigation();
	const { t, translateField } = useLocale();
	const isCompact = useIsCompact();
	const showAllButton = (
		<Button
			variant={isCompact ? "secondary" : "link"}
			label={t("phrases.showAll", { count: situation.phrases.length })}
			onPress={() => navigation.navigate("Situation", { situation })}
		/>
	);

	return (
		<Stack gap="sm">
			<Row justify="space-between" gap="xs" style={!isCompact && styles.heading}>
				<Label role="heading">{translateField(situation, "explanation")}</Label>
				{!isCompact && showAllButton}
			</Row>
			{situation.phrases.slice(0, PREVIEW_PHRASE_COUNT).map((entry) => (
				<PhraseRow key={entry.id} entry={entry} onSelect={onSelect} />
			))}
			{isCompact && showAllButton}
			{children}
		</Stack>
	);
}

// The link keeps its touch target without making the heading taller than the other headings.
const styles = StyleSheet.create({
	heading: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
