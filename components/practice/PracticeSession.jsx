import { useNavigation, useRoute } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { usePracticeSession } from "../../hooks/practice/usePracticeSession";
import ReportButton from "../report/ReportButton";
import HeaderActions from "../ui/HeaderActions";
import IconButton from "../ui/IconButton";
import ScreenFrame from "../ui/ScreenFrame";
import StepHeader from "../ui/StepHeader";
import PracticeStep from "./PracticeStep";
import PracticeSummary from "./PracticeSummary";

export default function PracticeSession({ questions }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const session = usePracticeSession(questions);
	// A route parameter, which the next round inherits.
	const { isSilent = false } = useRoute().params;
	if (!session.step) return <PracticeSummary session={session} />;

	const isCourseItem = session.step.id && !session.step.card?.isOwn;
	const header = (
		<StepHeader stepNumber={session.stepNumber} stepCount={session.stepCount}>
			<HeaderActions>
				{session.step.card && (
					<IconButton
						role="switch"
						aria-checked={isSilent}
						icon={isSilent ? "volume-mute" : "volume-high-outline"}
						color={isSilent ? "accent" : "secondaryText"}
						label={t("practice.cannotListen")}
						onPress={() => navigation.setParams({ isSilent: !isSilent })}
					/>
				)}
				<ReportButton items={isCourseItem ? [session.step] : []} />
			</HeaderActions>
		</StepHeader>
	);
	return (
		<ScreenFrame header={header}>
			<PracticeStep key={session.turnIndex} session={session} isSilent={isSilent} />
		</ScreenFrame>
	);
}
