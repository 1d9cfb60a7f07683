import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { RADIUS, SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Gradient from "../ui/Gradient";
import Label from "../ui/Label";
import MediaTile from "../ui/MediaTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import WordFitText from "../ui/WordFitText";

export default function ContinueCard({ next: { course, lesson, isLocked }, onPress }) {
	const { t, translateField } = useLocale();
	const isCompact = useIsCompact();
	const translatedTitle = translateField(lesson, "title");

	return (
		<Stack style={styles.card}>
			<Gradient name="highlight" />
			<Row>
				<Stack fill gap="xs">
					<Label color="onPrimary">
						{t("home.lessonPosition", {
							course: translateField(course, "title"),
							order: lesson.order,
						})}
					</Label>
					<WordFitText
						variant="cardTitle"
						color="onPrimary"
						language={course.studyLang}
						text={lesson.title}
					/>
					{translatedTitle !== lesson.title && (
						<AppText variant="small" color="onPrimary">
							{translatedTitle}
						</AppText>
					)}
				</Stack>
				{!isCompact && (
					<MediaTile url={lesson.imageUrl ?? course.imageUrl} fallback={PICTURES.logo} size={64} />
				)}
			</Row>
			<Button
				variant="dark"
				icon={isLocked ? "lock-closed" : "play"}
				label={t(isLocked ? "home.unlock" : "home.continue")}
				onPress={onPress}
			/>
		</Stack>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACING.xl, borderRadius: RADIUS.xl, overflow: "hidden" },
});
