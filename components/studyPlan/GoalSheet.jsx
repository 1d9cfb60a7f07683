import { GOAL_PICTURES } from "../../constants/goalPictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useGoalEditor } from "../../hooks/studyPlan/useGoalEditor";
import { getDailyQuota, listDailyMinutesOptions } from "../../src/domain/dailyTasks";
import { GOALS } from "../../src/domain/options";
import Sheet from "../modals/Sheet";
import ReminderSetting from "../settings/ReminderSetting";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ChoiceCard from "../ui/ChoiceCard";
import PictureTile from "../ui/PictureTile";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";
import TargetDateSetting from "./TargetDateSetting";

/** Asks for the goal, and then for its date, the minutes a day and the reminder. */
export default function GoalSheet({ onClose }) {
	const { t } = useLocale();
	const editor = useGoalEditor();
	const hasGoal = Boolean(editor.choices.goal);
	const footer = (
		<Button
			variant={hasGoal ? "primary" : "link"}
			label={t(hasGoal ? "common.done" : "goal.skip")}
			onPress={onClose}
		/>
	);

	return (
		<Sheet title={t("goal.title")} footer={footer} onClose={onClose}>
			{hasGoal ? <GoalDetails {...editor} /> : <GoalCards onChoose={editor.setGoal} />}
		</Sheet>
	);
}

function GoalCards({ onChoose }) {
	const { t } = useLocale();
	return (
		<Stack gap="sm" role="radiogroup" aria-label={t("goal.title")}>
			{GOALS.map((goal) => (
				<ChoiceCard
					key={goal}
					leading={<PictureTile source={GOAL_PICTURES[goal]} />}
					title={t(`goal.names.${goal}`)}
					subtitle={t(`goal.descriptions.${goal}`)}
					isSelected={false}
					onPress={() => onChoose(goal)}
				/>
			))}
		</Stack>
	);
}

function GoalDetails({ choices, setGoal, setDailyMinutes, setTargetDate, removeTargetDate }) {
	const { t } = useLocale();
	const { goal, dailyMinutes } = choices;
	return (
		<>
			<SegmentedControl
				label={t("goal.title")}
				values={GOALS}
				getLabel={(value) => t(`goal.names.${value}`)}
				selectedValue={goal}
				onChange={setGoal}
			/>
			{goal !== "general" && (
				<TargetDateSetting choices={choices} onSave={setTargetDate} onRemove={removeTargetDate} />
			)}
			<Section title={t("goal.dailyMinutes")}>
				<SegmentedControl
					label={t("goal.dailyMinutes")}
					values={listDailyMinutesOptions(goal)}
					getLabel={(minutes) => minutes}
					selectedValue={dailyMinutes}
					onChange={setDailyMinutes}
				/>
				<AppText variant="small" color="secondaryText">
					{t("goal.dailyQuota", { context: goal, count: getDailyQuota(choices).lessonCount })}
				</AppText>
			</Section>
			<ReminderSetting />
		</>
	);
}
