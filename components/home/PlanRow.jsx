import { useLocale } from "../../hooks/app/useLocale";
import ListRow from "../ui/ListRow";

const STATUS_ICONS = {
	on_schedule: { icon: "checkmark-circle", iconColor: "correct" },
	complete: { icon: "trophy", iconColor: "correct" },
	behind: { icon: "alert-circle", iconColor: "accent" },
	too_short: { icon: "alert-circle", iconColor: "accent" },
	date_passed: { icon: "calendar-outline", iconColor: "accent" },
};

export default function PlanRow({ plan, onPress }) {
	const { t } = useLocale();
	if (!plan)
		return <ListRow icon="calendar-outline" title={t("plan.invitation")} onPress={onPress} />;

	const { status, behindCount, lessonsPerDay, daysLeft } = plan;
	const isRunning = status === "on_schedule" || status === "behind";
	const pace = [
		t("plan.lessonsPerDay", { count: lessonsPerDay }),
		t("plan.daysLeft", { count: daysLeft }),
	];
	return (
		<ListRow
			{...STATUS_ICONS[status]}
			title={t(`plan.statuses.${status}`, { count: behindCount })}
			subtitle={isRunning && pace.join(" · ")}
			onPress={onPress}
		/>
	);
}
