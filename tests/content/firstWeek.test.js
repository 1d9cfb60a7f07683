import { canOpenLesson, FREE_ENTITLEMENT } from "../../src/domain/access";
import { listCollectionLessons } from "../../src/domain/collections";
import { listDailyTasks } from "../../src/domain/dailyTasks";
import { addDays, toLocalDate } from "../../src/domain/dates";
import { findNextTask } from "../../src/domain/interview/interviewTasks";
import { findNextLesson, listPathLessons } from "../../src/domain/learningPath";
import { POSITIONS, STUDY_LANGS, TRACKS } from "../../src/domain/options";
import { EMPTY_ANSWER } from "../../src/domain/progress/interviewEvents";
import { applyEvent } from "../../src/domain/progressReducer";
import { createProgress } from "../../src/domain/progressState";
import { selectDueCards } from "../../src/domain/reviewQueue";
import { buildStudyPlanSettings, computeStudyPlan } from "../../src/domain/studyPlan";
import { readCatalog } from "./seedCatalog";

const CATALOGS = { en: readCatalog("en"), de: readCatalog("de") };
const START_DATE = "2027-03-01";
const PREMIUM = { ...FREE_ENTITLEMENT, tier: "premium", periodEnd: "2027-06-01T00:00:00Z" };
const WAITER = {
	user: { studyLang: "en", currentLevel: "A2", position: "restaurant", track: "ocean" },
	choices: { goal: "interview", targetDate: addDays(START_DATE, 21), dailyMinutes: 20 },
};
const HOUSEKEEPER = {
	user: { studyLang: "de", currentLevel: "A1", position: "cabin", track: "river" },
	choices: { goal: "general", targetDate: null, dailyMinutes: 30 },
};

/** Does everything on Home's list for seven days, and returns what each day held. */
function playWeek({ user, choices }, entitlement) {
	const courses = CATALOGS[user.studyLang];
	const nowMs = Date.parse(START_DATE);
	const canPlay = (lesson, course) => canOpenLesson({ lesson, course, user, entitlement, nowMs });
	let progress = createProgress({ ...user, levels: { [user.studyLang]: user.currentLevel } });
	let today = START_DATE;
	const getContext = () => ({
		courses,
		user: progress.user,
		lessonProgress: progress.lessons,
		today,
		canPlay,
		canLoad: () => true,
	});

	function recordEvent(type, fields) {
		progress = applyEvent(progress, {
			type,
			localDate: today,
			occurredAt: `${today}T12:00:00`,
			...fields,
		});
	}

	function finishNextLesson() {
		const { lesson } = findNextLesson(listPathLessons(getContext()), getContext());
		const { id: lessonId, cardContents } = lesson;
		recordEvent("lesson_finished", {
			lessonId,
			cardContents,
			cardItemIds: Object.keys(cardContents),
		});
		return lessonId;
	}

	function findInterviewTask() {
		const questions = listCollectionLessons(courses, "interview_questions", user).map(
			({ lesson, course }) => ({
				lesson,
				answer: progress.interviewAnswers.get(lesson.id, EMPTY_ANSWER),
				isLocked: !canPlay(lesson, course),
			}),
		);
		return findNextTask(questions, { today, getLocalDate: toLocalDate });
	}

	function finishInterviewTask() {
		const { kind, question } = findInterviewTask();
		if (question) {
			const lessonId = question.lesson.id;
			recordEvent("interview_answer_saved", {
				lessonId,
				answerText: "My answer.",
				blankValues: {},
			});
			recordEvent("interview_answer_rehearsed", {
				lessonId,
				rehearsalLevel: question.answer.rehearsalLevel + 1,
			});
		}
		return kind;
	}

	function playDay(dayIndex) {
		today = addDays(START_DATE, dayIndex);
		const { status, unlockedCount } = computeStudyPlan(getContext());
		const dueCards = selectDueCards([...progress.cards.values()], {
			studyLang: user.studyLang,
			today,
			user: progress.user,
		});
		const tasks = listDailyTasks(choices, today, {
			lesson: { doneCount: 0, availableCount: unlockedCount },
			review: { doneCount: 0, availableCount: dueCards.length },
			interview: { doneCount: 0, availableCount: findInterviewTask() ? 1 : 0 },
			practice: { doneCount: 0, availableCount: 0 },
		});
		const repeatTask = (kind, finishUnit) =>
			Array.from(
				{ length: tasks.find((task) => task.kind === kind)?.remainingCount ?? 0 },
				finishUnit,
			);

		for (const { itemId } of dueCards) recordEvent("card_reviewed", { itemId, rating: "knew" });
		return {
			status,
			minutes: tasks.reduce((sum, { minutesLeft }) => sum + minutesLeft, 0),
			lessonIds: repeatTask("lesson", finishNextLesson),
			interviewKinds: repeatTask("interview", finishInterviewTask),
		};
	}

	recordEvent("settings_changed", { settings: buildStudyPlanSettings(choices, getContext()) });
	return Array.from({ length: 7 }, (_, dayIndex) => playDay(dayIndex));
}

it.each([
	["a paying waiter", WAITER, PREMIUM],
	["a free waiter", WAITER, FREE_ENTITLEMENT],
	["a free housekeeper", HOUSEKEEPER, FREE_ENTITLEMENT],
])("fills between half and all of the minutes of %s on each day", (_, learner, entitlement) => {
	const minutes = playWeek(learner, entitlement).map((day) => day.minutes);
	expect(Math.min(...minutes)).toBeGreaterThan(learner.choices.dailyMinutes / 2);
	expect(Math.max(...minutes)).toBeLessThanOrEqual(learner.choices.dailyMinutes);
});

describe("a waiter with an interview in three weeks", () => {
	const days = playWeek(WAITER, PREMIUM);

	it("studies the interview lessons that apply to a waiter", () => {
		expect(days.flatMap(({ lessonIds }) => lessonIds)).toEqual([
			"en-interview-introducing-yourself",
			"en-interview-work-experience",
			"en-interview-why-this-job",
			"en-interview-a-difficult-guest",
			"en-interview-documents-and-contract",
			"en-interview-restaurant-interview",
			"en-interview-safety-certificates",
		]);
	});

	it("prepares six answers and then takes a mock interview", () => {
		expect(days.flatMap(({ interviewKinds }) => interviewKinds)).toEqual([
			...Array(6).fill("prepare"),
			"mock",
		]);
	});

	it("stays on schedule", () => {
		expect(days.map(({ status }) => status)).toEqual(Array(7).fill("on_schedule"));
	});
});

it("takes a housekeeper with no German through the starter course to Hallo and the job", () => {
	const lessonIds = playWeek(HOUSEKEEPER, FREE_ENTITLEMENT).flatMap((day) => day.lessonIds);
	expect(lessonIds.slice(0, 11)).toEqual([
		...Array(8).fill(expect.stringMatching(/^de-starter-/)),
		"de-a1-hallo",
		"de-cabin-der-etagenwagen",
		"de-a1-wie-geht-es-dir",
	]);
});

describe.each(STUDY_LANGS)("the lesson files of %s", (studyLang) => {
	const findCourse = (matchesCourse) => CATALOGS[studyLang].find(matchesCourse);

	it("mark one interview lesson for each position", () => {
		const { lessons } = findCourse(({ kind }) => kind === "interview");
		expect(lessons.flatMap(({ position }) => position ?? [])).toEqual(POSITIONS);
	});

	it.each(TRACKS)("mark the first days and safety on the %s track", (track) => {
		const topics = findCourse((course) => course.track === track).lessons.map(({ topic }) => topic);
		expect(topics).toEqual(expect.arrayContaining(["first_days", "safety"]));
	});
});
