import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { RADIUS, SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import CountBar from "../ui/CountBar";
import Gradient from "../ui/Gradient";
import Icon from "../ui/Icon";
import MediaTile from "../ui/MediaTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";

export default function CourseCard({ course, doneCount, isLocked, onPress }) {
	const { t, translateField } = useLocale();
	const isCompact = useIsCompact();
	const title = translateField(course, "title");
	const max = course.lessons.length;
	const status = isLocked
		? t("common.locked")
		: t("common.countOfTotal", { value: doneCount, max });

	return (
		<Touchable aria-label={`${title}, ${status}`} onPress={onPress} style={styles.card}>
			<Gradient name={course.kind} />
			<Row>
				{!isCompact && <MediaTile url={course.imageUrl} fallback={PICTURES.logo} size={56} />}
				<Stack fill gap="xs">
					<AppText variant="cardTitle" color="onGradient">
						{title}
					</AppText>
					<AppText variant="caption" color="onGradient">
						{translateField(course, "description")}
					</AppText>
				</Stack>
				{isLocked && <Icon name="lock-closed" color="onGradient" />}
			</Row>
			<CountBar value={doneCount} max={max} color="onGradient" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.xl, overflow: "hidden" },
});
