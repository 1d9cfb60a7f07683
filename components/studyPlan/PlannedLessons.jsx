import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useAccess } from "../../hooks/courses/useAccess";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Stack from "../ui/Stack";

/** What the study plan holds and what it leaves out, by course. */
export default function PlannedLessons({ studyPlan: { choices, plannedLessons, omittedLessons } }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { canPlay, purchasedTier } = useAccess();
	const lockedCount = plannedLessons.filter(
		({ lesson, course }) => !canPlay(lesson, course),
	).length;

	return (
		<>
			{plannedLessons.length > 0 && (
				<Section title={t("studyPlan.planned", { count: plannedLessons.length })}>
					<CourseCounts lessons={plannedLessons} note={t("studyPlan.plannedNote")} />
					{purchasedTier === "free" && lockedCount > 0 && (
						<Notice icon="lock-closed" message={t("studyPlan.lockedNote", { count: lockedCount })}>
							<Button
								variant="link"
								label={t("studyPlan.unlock")}
								onPress={() => navigation.navigate("Paywall")}
							/>
						</Notice>
					)}
				</Section>
			)}
			{omittedLessons.length > 0 && (
				<Section title={t("studyPlan.omitted", { count: omittedLessons.length })}>
					<CourseCounts
						lessons={omittedLessons}
						note={t("studyPlan.omittedNote", { minutes: choices.dailyMinutes })}
					/>
				</Section>
			)}
		</>
	);
}

function CourseCounts({ lessons, note }) {
	const { t, translateField } = useLocale();
	const courses = [...new Set(lessons.map(({ course }) => course))];
	return (
		<Card>
			{courses.map((course) => (
				<Row key={course.id}>
					<Stack fill>
						<AppText variant="smallStrong">{translateField(course, "title")}</AppText>
					</Stack>
					<AppText variant="small" color="secondaryText">
						{t("common.lessonCount", {
							count: lessons.filter((entry) => entry.course === course).length,
						})}
					</AppText>
				</Row>
			))}
			<AppText variant="caption" color="secondaryText">
				{note}
			</AppText>
		</Card>
	);
}
