import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { addDays } from "../../src/domain/dates";
import { useAction } from "../ui/useAction";
import { useToday } from "../app/useNow";
import { useStudyPlan } from "./useStudyPlan";
import { useUpdateUser, useUser } from "../app/useUser";

const DEFAULT_PLAN_DAYS = 42;

/** Returns the draft of the study plan, its preview, and the actions that save or remove it. */
export function useStudyPlanEditor() {
	const navigation = useNavigation();
	const today = useToday();
	const { targetKind, targetDate, planStartDate } = useUser();
	const updateUser = useUpdateUser();
	const [draft, setDraft] = useState(
		targetDate && targetDate > today
			? { targetKind, targetDate, planStartDate }
			: { targetKind, targetDate: addDays(today, DEFAULT_PLAN_DAYS), planStartDate: today },
	);

	const [saveAndLeave] = useAction(async (settings) => {
		await updateUser(settings);
		navigation.goBack();
	});

	return {
		draft,
		plan: useStudyPlan(draft),
		minDate: addDays(today, 1),
		hasSavedPlan: targetDate !== null,
		// A changed plan starts afresh, so earlier days do not count as missed.
		changeDraft: (changes) => setDraft({ ...draft, ...changes, planStartDate: today }),
		savePlan: () => saveAndLeave(draft),
		removePlan: () => saveAndLeave({ targetDate: null, planStartDate: null }),
	};
}
