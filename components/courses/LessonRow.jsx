import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { getStudyLang } from "../../src/domain/contentIds";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import TitledText from "../ui/TitledText";
import Touchable from "../ui/Touchable";

export default function LessonRow({
	lesson,
	progress,
	isNext,
	isLocked,
	hasDownloadMark,
	onPress,
}) {
	const { t, translateField } = useLocale();
	const isDone = progress?.status === "done";

	function getSubtitle() {
		const { stepCount, exerciseCount } = lesson;
		if (progress?.stepIndex > 0)
			return t("course.step", {
				stepNumber: Math.min(progress.stepIndex + 1, stepCount),
				stepCount,
			});
		if (isDone) return t("common.correctOfTotal", { value: progress.score, max: exerciseCount });
		const translatedTitle = translateField(lesson, "title");
		return translatedTitle === lesson.title ? translateField(lesson, "objective") : translatedTitle;
	}

	const labelParts = [
		t("course.lessonNumber", lesson),
		isDone && t("course.done"),
		isLocked && t("common.locked"),
		lesson.title,
		getSubtitle(),
	];
	return (
		<Card tone={isNext && !isLocked ? "accent" : undefined} style={styles.card}>
			<Touchable
				aria-label={labelParts.filter(Boolean).join(", ")}
				onPress={onPress}
				style={styles.lesson}
			>
				{isDone ? (
					<Badge icon="checkmark" size={32} surface="correct" color="onStatus" />
				) : (
					<Badge text={lesson.order} size={32} />
				)}
				<TitledText
					title={lesson.title}
					subtitle={getSubtitle()}
					language={getStudyLang(lesson.id)}
				/>
				{isLocked && (
					<View style={styles.status}>
						<Icon name="lock-closed" size={20} color="secondaryText" />
					</View>
				)}
			</Touchable>
			{!isLocked && hasDownloadMark && (
				<View accessible aria-label={t("downloads.lessonInstalled", lesson)} style={styles.status}>
					<Icon name="cloud-done" size={20} color="secondaryText" />
				</View>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingVertical: 0,
		paddingLeft: SPACING.md,
		paddingRight: SPACING.sm,
	},
	lesson: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.md,
	},
	status: { width: 48, alignItems: "center" },
});
