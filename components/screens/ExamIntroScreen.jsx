import { useLatestAttempt } from "../../hooks/exam/useAttempt";
import { useLocale } from "../../hooks/app/useLocale";
import { isPassedLevelExam, PASS_MARK_PCT, TEST_FORMATS } from "../../src/domain/assessments";
import LastResultCard from "../exam/LastResultCard";
import PassControls from "../exam/PassControls";
import StartControls from "../exam/StartControls";
import Card from "../ui/Card";
import IconText from "../ui/IconText";
import LoadingScreen from "../ui/LoadingScreen";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

const RULE_ICONS = { skills: "headset", result: "ribbon", timer: "time", connection: "wifi" };

export default function ExamIntroScreen({ route: { params: test } }) {
	const { t } = useLocale();
	const latest = useLatestAttempt(test);
	if (!latest.data) return <LoadingScreen resource={latest} />;

	const { attempt, retryAnchor } = latest.data;
	const isOpen = attempt?.submittedAt === null;
	const footer = isPassedLevelExam(attempt) ? (
		<PassControls attempt={attempt} />
	) : (
		<StartControls
			test={test}
			label={t(isOpen ? "exam.resume" : "exam.start")}
			retryAnchor={retryAnchor}
		/>
	);
	return (
		<Screen header={<ScreenHeader />} footer={footer}>
			<StatusView
				picture="exam"
				title={t(`exam.titles.${test.kind}`, test)}
				message={t("exam.format", TEST_FORMATS[test.kind])}
			>
				{attempt?.submittedAt && <LastResultCard attempt={attempt} />}
				<Card>
					{Object.entries(RULE_ICONS).map(([rule, icon]) => (
						<IconText key={rule} icon={icon} color="accent">
							{t(`exam.rules.${rule}`, { context: test.kind, passMark: PASS_MARK_PCT })}
						</IconText>
					))}
				</Card>
			</StatusView>
		</Screen>
	);
}
