import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import Sheet from "../modals/Sheet";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

const PREVIEW_COUNT = 3;

/** The first titles of `lessons`, on a card that opens all of them. */
export default function LockedLessons({ lessons }) {
	const { t, translateField } = useLocale();
	const sheet = useSheet();
	const heading = t("paywall.opensLessons", { count: lessons.length });

	function renderLesson(lesson) {
		return (
			<Row key={lesson.id} gap="sm" align="flex-start">
				<AppText variant="smallStrong" color="accent" style={styles.number}>
					{lesson.order}
				</AppText>
				<AppText variant="small">{translateField(lesson, "title")}</AppText>
			</Row>
		);
	}

	return (
		<>
			<Card onPress={sheet.open} style={styles.card}>
				<Row wrap gap="xs" justify="space-between">
					<Label>{heading}</Label>
					<AppText variant="label" color="accent">
						{t("paywall.seeAll")}
					</AppText>
				</Row>
				<Stack gap="xs">{lessons.slice(0, PREVIEW_COUNT).map(renderLesson)}</Stack>
			</Card>
			{sheet.isOpen && (
				<Sheet title={heading} onClose={sheet.close}>
					<Stack>{lessons.map(renderLesson)}</Stack>
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, paddingVertical: SPACING.md },
	number: { minWidth: SPACING.xl, flexShrink: 0 },
});
