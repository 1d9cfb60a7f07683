import { useState } from "react";
import { listDailyMinutesOptions } from "../../src/domain/dailyTasks";
import { getGoalChoices } from "../../src/domain/goal";
import { buildStudyPlanSettings } from "../../src/domain/studyPlan";
import { useUpdateUser } from "../app/useUser";
import { useAction } from "../ui/useAction";
import { usePathContext } from "./usePathContext";

/** Returns the learner's goal choices and their setters. Each saves at once, so none can be lost. */
export function useGoalEditor() {
	const context = usePathContext();
	const updateUser = useUpdateUser();
	// A learner who tries other choices and returns to the first ones keeps their schedule.
	const [initialUser] = useState(context.user);
	const initialChoices = getGoalChoices(initialUser, context.today);
	const choices = getGoalChoices(context.user, context.today);

	const saveChoices = (changes) =>
		updateUser(
			buildStudyPlanSettings({ ...choices, ...changes }, { ...context, user: initialUser }),
		);
	const [setGoal] = useAction((goal) => {
		const datedChoices = [choices, initialChoices].find((candidate) => candidate.goal === goal);
		return saveChoices({
			goal,
			targetDate: datedChoices?.targetDate ?? null,
			dailyMinutes: Math.max(choices.dailyMinutes, listDailyMinutesOptions(goal)[0]),
		});
	});
	const [setDailyMinutes] = useAction((dailyMinutes) => saveChoices({ dailyMinutes }));
	const [removeTargetDate] = useAction(() => saveChoices({ targetDate: null }));

	return {
		choices,
		setGoal,
		setDailyMinutes,
		setTargetDate: (targetDate) => saveChoices({ targetDate }),
		removeTargetDate,
	};
}
