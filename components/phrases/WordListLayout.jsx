import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";

const MAX_EXAMPLE_LENGTH = 14;

function shortenExample(text) {
	const characters = [...text];
	if (characters.length <= MAX_EXAMPLE_LENGTH) return text;
	return `${characters.slice(0, MAX_EXAMPLE_LENGTH).join("").trim()}…`;
}

/** The choice of a list's two columns, each shown by its first cell, and the resulting counts. */
export default function WordListLayout({ wordList }) {
	const { t } = useLocale();
	const { studyLang, columns, layout, changeLayout } = wordList;
	const { phrases, duplicateCount, badRows } = wordList.preview;

	function renderColumnChoice(fieldName, title) {
		return (
			<Section title={title}>
				<SegmentedControl
					label={title}
					values={columns.map(({ index }) => index)}
					getLabel={(_, index) => shortenExample(columns[index].example)}
					selectedValue={layout[fieldName]}
					onChange={(index) => changeLayout({ [fieldName]: index })}
				/>
			</Section>
		);
	}

	return (
		<Stack style={styles.layout}>
			{renderColumnChoice("textColumn", t(`wordList.textColumns.${studyLang}`))}
			{renderColumnChoice("meaningColumn", t("wordList.meaningColumn"))}
			<Touchable
				role="checkbox"
				aria-checked={layout.hasHeader}
				onPress={() => changeLayout({ hasHeader: !layout.hasHeader })}
				style={styles.checkbox}
			>
				<Icon name={layout.hasHeader ? "checkbox" : "square-outline"} color="accent" />
				<AppText variant="small">{t("wordList.hasHeader")}</AppText>
			</Touchable>
			<Row wrap gap="sm">
				<Pill tone="correct" label={t("wordList.newCount", { count: phrases.length })} />
				{duplicateCount > 0 && (
					<Pill
						tone="information"
						label={t("wordList.duplicateCount", { count: duplicateCount })}
					/>
				)}
				{badRows.length > 0 && (
					<Pill tone="wrong" label={t("wordList.badCount", { count: badRows.length })} />
				)}
			</Row>
		</Stack>
	);
}

const styles = StyleSheet.create({
	layout: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
	checkbox: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
