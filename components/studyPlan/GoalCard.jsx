import { GOAL_PICTURES } from "../../constants/goalPictures";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

/** The goal with its countdown, status and `detail`, or the invitation to set one. */
export default function GoalCard({ studyPlan, detail, onPress, children, ...cardProps }) {
	const { t } = useLocale();
	const { status, choices, daysLeft, behindCount } = studyPlan;
	const { goal, targetDate } = choices;

	if (!goal) {
		return (
			<LinkCard
				leading={<PictureTile source={PICTURES.placement} size={44} />}
				title={t("goal.invitation", { context: status })}
				subtitle={t("goal.invitationHint", { context: status })}
				onPress={onPress}
			/>
		);
	}

	const statusText =
		status !== "undated" && t(`studyPlan.statuses.${status}`, { count: behindCount });
	return (
		<LinkCard
			leading={<PictureTile source={GOAL_PICTURES[goal]} size={44} />}
			title={
				targetDate
					? t(`goal.countdowns.${goal}`, { count: daysLeft })
					: t(`goal.undatedTitles.${goal}`)
			}
			subtitle={[statusText, detail].filter(Boolean).join(" · ")}
			onPress={onPress}
			{...cardProps}
		>
			{children}
		</LinkCard>
	);
}
