/** @typedef {{skill: string, correctCount: number, questionCount: number}} SkillScore */

/** The app's own practice targets, in percent. Employers set their own pass marks. */
export const TARGET_PCT_BY_POSITION = {
	galley: 65,
	cabin: 75,
	restaurant: 80,
	bar: 80,
	reception: 90,
};

// One test has few questions of each skill.
const RECENT_RESULT_COUNT = 3;

/**
 * Returns the skill with the lowest share of correct answers in the latest screening tests, unless
 * every answer was correct.
 *
 * @param {{skillScores: SkillScore[]}[]} results Newest first.
 * @returns {SkillScore | undefined}
 */
export function findWeakestSkill(results) {
	const scores = results
		.filter(({ skillScores }) => skillScores.length > 0)
		.slice(0, RECENT_RESULT_COUNT)
		.flatMap(({ skillScores }) => skillScores);
	const totalsBySkill = {};
	for (const { skill, correctCount, questionCount } of scores) {
		totalsBySkill[skill] ??= { skill, correctCount: 0, questionCount: 0 };
		totalsBySkill[skill].correctCount += correctCount;
		totalsBySkill[skill].questionCount += questionCount;
	}

	const getShare = ({ correctCount, questionCount }) => correctCount / questionCount;
	return Object.values(totalsBySkill)
		.filter((total) => getShare(total) < 1)
		.sort((first, second) => getShare(first) - getShare(second))[0];
}
