import { useLocale } from "../../hooks/app/useLocale";
import { useCurrentAttempt } from "../../hooks/exam/useAttempt";
import { PASS_MARK_PCT, TEST_FORMATS } from "../../src/domain/assessments";
import { getExamTitle } from "../../src/locales/examNames";
import IntroControls from "../exam/IntroControls";
import LastResultCard from "../exam/LastResultCard";
import RuleList from "../exam/RuleList";
import ScreeningResults from "../exam/ScreeningResults";
import NameSetting from "../settings/NameSetting";
import ListGroup from "../ui/ListGroup";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

const RULE_ICONS = { skills: "headset", result: "ribbon", timer: "time", connection: "wifi" };

/** The route's parameters are the test's BankKey. */
export default function ExamIntroScreen({ route: { params: bankKey } }) {
	const { t } = useLocale();
	const attempt = useCurrentAttempt(bankKey);
	const { kind, studyLang } = bankKey;
	const isExam = kind !== "screening";

	return (
		<Screen
			header={<ScreenHeader />}
			footer={<IntroControls bankKey={bankKey} attempt={attempt} />}
		>
			<StatusView
				picture="exam"
				title={getExamTitle(t, bankKey)}
				message={t("exam.format", TEST_FORMATS[kind])}
			>
				{isExam && attempt?.submittedAt && !attempt.isVoid && <LastResultCard attempt={attempt} />}
				<RuleList
					icons={RULE_ICONS}
					getText={(rule) => t(`exam.rules.${rule}`, { context: kind, passMark: PASS_MARK_PCT })}
				/>
				{isExam && !attempt?.passed && (
					<ListGroup>
						<NameSetting field="certificateName" icon="person" />
					</ListGroup>
				)}
				{!isExam && <ScreeningResults studyLang={studyLang} />}
			</StatusView>
		</Screen>
	);
}
