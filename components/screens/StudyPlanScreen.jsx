import { useAccess } from "../../hooks/courses/useAccess";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { useStudyPlanEditor } from "../../hooks/studyPlan/useStudyPlanEditor";
import { TARGET_KINDS } from "../../src/domain/options";
import DateSheet from "../modals/DateSheet";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import LinkCard from "../ui/LinkCard";
import Notice from "../ui/Notice";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SegmentedControl from "../ui/SegmentedControl";
import StatTiles from "../ui/StatTiles";

export default function StudyPlanScreen() {
	const { t, formatDate } = useLocale();
	const { draft, plan, minDate, hasSavedPlan, changeDraft, savePlan, removePlan } =
		useStudyPlanEditor();
	const tier = useAccess().purchasedTier;
	const dateSheet = useSheet();
	const dateTitle = t(`plan.dateTitles.${draft.targetKind}`);

	return (
		<Screen header={<ScreenHeader />} footer={<Button label={t("plan.save")} onPress={savePlan} />}>
			<PageTitle title={t("plan.title")} subtitle={t("plan.introduction")} />
			<SegmentedControl
				label={t("plan.goal")}
				values={TARGET_KINDS}
				getLabel={(kind) => t(`plan.kinds.${kind}`)}
				selectedValue={draft.targetKind}
				onChange={(targetKind) => changeDraft({ targetKind })}
			/>
			<LinkCard
				leading={<Icon name="calendar" color="accent" />}
				title={dateTitle}
				subtitle={formatDate(draft.targetDate)}
				onPress={dateSheet.open}
			/>
			{plan && (
				<StatTiles
					stats={[
						{
							icon: "speedometer",
							color: "accent",
							value: plan.lessonsPerDay,
							label: t("plan.stats.perDay", { count: plan.lessonsPerDay }),
						},
						{
							icon: "book",
							color: "information",
							value: plan.remainingCount,
							label: t("plan.stats.lessonsLeft", { count: plan.remainingCount }),
						},
						{
							icon: "calendar",
							color: "correct",
							value: plan.daysLeft,
							label: t("plan.stats.daysLeft", { count: plan.daysLeft }),
						},
					]}
				/>
			)}
			{plan?.status === "too_short" && (
				<Notice tone="accent" message={t("plan.statuses.too_short")} />
			)}
			<Notice message={t(`plan.scopes.${draft.targetKind}`)} />
			{tier === "free" && <Notice icon="lock-closed" message={t("plan.needsPlan")} />}
			{hasSavedPlan && <Button variant="link" label={t("plan.remove")} onPress={removePlan} />}
			{dateSheet.isOpen && (
				<DateSheet
					title={dateTitle}
					minDate={minDate}
					initialValue={draft.targetDate}
					onSave={(targetDate) => changeDraft({ targetDate })}
					onClose={dateSheet.close}
				/>
			)}
		</Screen>
	);
}
