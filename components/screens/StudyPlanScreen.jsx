import { useLocale } from "../../hooks/app/useLocale";
import { useCourses } from "../../hooks/courses/useCourses";
import { useStudyPlan } from "../../hooks/studyPlan/useStudyPlan";
import { useSheet } from "../../hooks/ui/useSheet";
import GoalCard from "../studyPlan/GoalCard";
import GoalSheet from "../studyPlan/GoalSheet";
import PlannedLessons from "../studyPlan/PlannedLessons";
import Readiness from "../studyPlan/Readiness";
import AppText from "../ui/AppText";
import LoadingView from "../ui/LoadingView";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function StudyPlanScreen() {
	const { t, formatDate } = useLocale();
	const catalog = useCourses();
	const studyPlan = useStudyPlan();
	const goalSheet = useSheet();
	const { targetDate, dailyMinutes } = studyPlan.choices;
	const details = [
		targetDate && formatDate(targetDate),
		t("studyPlan.minutesPerDay", { minutes: dailyMinutes }),
	];

	return (
		<Screen header={<ScreenHeader title={t("studyPlan.title")} />}>
			{catalog.courses ? (
				<>
					<GoalCard
						studyPlan={studyPlan}
						tone="accent"
						icon="create-outline"
						onPress={goalSheet.open}
					>
						<AppText variant="small" color="secondaryText">
							{details.filter(Boolean).join(" · ")}
						</AppText>
					</GoalCard>
					{studyPlan.status !== "date_today" && <PlannedLessons studyPlan={studyPlan} />}
					<Readiness studyPlan={studyPlan} />
					{goalSheet.isOpen && <GoalSheet onClose={goalSheet.close} />}
				</>
			) : (
				<LoadingView resource={catalog} />
			)}
		</Screen>
	);
}
