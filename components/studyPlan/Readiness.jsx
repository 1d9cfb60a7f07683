import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useAccess } from "../../hooks/courses/useAccess";
import { useScreeningResults } from "../../hooks/exam/useAttempt";
import { useInterviewProgress } from "../../hooks/interview/useInterviewProgress";
import { isJobLesson } from "../../src/domain/learningPath";
import { findWeakestSkill, TARGET_PCT_BY_POSITION } from "../../src/domain/screeningReadiness";
import CountBarList from "../ui/CountBarList";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import ScreeningChart from "./ScreeningChart";

/** What the learner has done and scored. It predicts nothing. */
export default function Readiness({ studyPlan }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { studyLang, position } = useUser();
	const { openScreening } = useAccess();
	const { questionCount, preparedCount, rehearsedCount } = useInterviewProgress();
	const results = useScreeningResults(studyLang);
	const weakestSkill = findWeakestSkill(results);
	const targetPct = TARGET_PCT_BY_POSITION[position];

	const { choices, doneLessons, plannedLessons, omittedLessons } = studyPlan;
	const answerCount = choices.goal === "joining" ? 0 : questionCount;
	const rows = [
		{ label: t("studyPlan.readiness.prepared"), value: preparedCount, max: answerCount },
		{ label: t("studyPlan.readiness.rehearsed"), value: rehearsedCount, max: answerCount },
		{
			label: t("studyPlan.readiness.jobLessons"),
			value: doneLessons.filter(isJobLesson).length,
			max: [...doneLessons, ...plannedLessons, ...omittedLessons].filter(isJobLesson).length,
		},
	];

	return (
		<Section title={t("studyPlan.readiness.title")}>
			<CountBarList rows={rows.filter(({ max }) => max > 0)} />
			{results.length > 0 && <ScreeningChart results={results} targetPct={targetPct} />}
			<ListGroup>
				{weakestSkill && (
					<ListRow
						picture="mistakes"
						title={t("studyPlan.readiness.practiseSkill", {
							skill: t(`skills.${weakestSkill.skill}`),
						})}
						subtitle={t("studyPlan.readiness.weakestSkill", weakestSkill)}
						onPress={() => navigation.navigate("PracticeRound", { kind: weakestSkill.skill })}
					/>
				)}
				<ListRow
					picture="exam"
					title={t("exam.titles.screening")}
					subtitle={results.length === 0 && t("studyPlan.readiness.noResults", { targetPct })}
					onPress={openScreening}
				/>
				{answerCount > 0 && (
					<ListRow
						picture="dialogue"
						title={t("today.myInterview")}
						onPress={() => navigation.navigate("MyInterview")}
					/>
				)}
			</ListGroup>
		</Section>
	);
}
