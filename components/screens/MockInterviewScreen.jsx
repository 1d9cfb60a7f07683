import { useLocale } from "../../hooks/app/useLocale";
import { useMockInterview } from "../../hooks/interview/useMockInterview";
import MockIntro from "../interview/MockIntro";
import MockQuestion from "../interview/MockQuestion";
import MockSelfCheck from "../interview/MockSelfCheck";
import MockSummary from "../interview/MockSummary";
import LeaveGuard from "../modals/LeaveGuard";
import ScreenFrame from "../ui/ScreenFrame";
import StepHeader from "../ui/StepHeader";

export default function MockInterviewScreen() {
	const { t } = useLocale();
	const mock = useMockInterview();
	const { phase, turns, turnIndex } = mock;

	if (phase === "intro")
		return <MockIntro isStarting={mock.isStarting} onStart={mock.startInterview} />;
	if (phase === "summary") return <MockSummary turns={turns} />;

	const Step = phase === "answering" ? MockQuestion : MockSelfCheck;
	return (
		<ScreenFrame header={<StepHeader stepNumber={turnIndex + 1} stepCount={turns.length} />}>
			<Step key={turnIndex} mock={mock} />
			<LeaveGuard
				title={t("interview.mock.leaveTitle")}
				message={t("interview.mock.leaveMessage")}
			/>
		</ScreenFrame>
	);
}
