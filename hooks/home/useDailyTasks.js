import { countAnsweredCards, listDailyTasks } from "../../src/domain/dailyTasks";
import { countPracticeCards } from "../../src/domain/practiceQueue";
import { useToday } from "../app/useNow";
import { useInterviewProgress } from "../interview/useInterviewProgress";
import { useCardQuery } from "../review/useDueCards";

/**
 * @param {import("../../src/domain/studyPlan").StudyPlan} studyPlan
 * @returns {import("../../src/domain/dailyTasks").DailyTask[]}
 */
export function useDailyTasks({ choices, doneTodayCount, unlockedCount }) {
	const { reviewCount, overflowCount } = useCardQuery(countPracticeCards);
	const { reviewedCount, practisedCount } = useCardQuery(countAnsweredCards);
	const interview = useInterviewProgress();

	return listDailyTasks(choices, useToday(), {
		lesson: { doneCount: doneTodayCount, availableCount: unlockedCount },
		review: { doneCount: reviewedCount, availableCount: reviewCount },
		interview: {
			doneCount: interview.doneTodayCount,
			availableCount: interview.nextTask ? Infinity : 0,
		},
		practice: { doneCount: practisedCount, availableCount: overflowCount },
	});
}
