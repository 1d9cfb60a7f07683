import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { formatSolution } from "../../src/domain/solutions";
import AppText from "../ui/AppText";
import ListGroup from "../ui/ListGroup";
import Section from "../ui/Section";
import Stack from "../ui/Stack";
import HighlightedText from "./HighlightedText";

/** The missed exercises `items`, each with its right answer and its explanation. */
export default function MistakeList({ items }) {
	const { t, translateField } = useLocale();
	const studyLang = useStudyLang();
	return (
		<Section title={t("summary.mistakes", { count: items.length })}>
			<ListGroup>
				{items.map((item) => (
					<Stack key={item.id} gap="xs" style={styles.row}>
						<HighlightedText segments={formatSolution(item, studyLang)} language={studyLang} />
						<AppText variant="small" color="secondaryText">
							{translateField(item, "explanation")}
						</AppText>
					</Stack>
				))}
			</ListGroup>
		</Section>
	);
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
