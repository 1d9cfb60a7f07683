import { CARD_FILTER, CARD_STATES, createCards, TODAY } from "../../tests/support/cardFixtures";
import { findNextReviewDate, selectDueCards } from "./reviewQueue";
import { scheduleCard } from "./reviewSchedule";

const OWN_PHRASE_ID = "phrase-0b9e6f0e-3f55-4a57-9d0c-6d1c1f6f2a11";
const backlog = createCards(100, { dueDate: "2026-12-15" });

const selectCards = (cards) => selectDueCards(cards, CARD_FILTER);
const countNewCards = (cards) => cards.filter(({ reviewCount }) => reviewCount === 0).length;
const createLatestLesson = (lessonId, fields) =>
	createCards(12, { ...CARD_STATES.latest, lessonId, ...fields });

describe("the daily limit", () => {
	it("is 20 cards", () => {
		expect(selectCards(backlog)).toHaveLength(20);
	});

	it("counts today's answers in another language", () => {
		const answered = createCards(15, { ...CARD_STATES.reviewedToday, studyLang: "de" });
		expect(selectCards([...backlog, ...answered])).toHaveLength(5);
	});

	it("counts the answers that the server has seen today", () => {
		const user = { ...CARD_FILTER.user, dailyReview: { date: TODAY, answeredCount: 18 } };
		expect(selectDueCards(backlog, { ...CARD_FILTER, user })).toHaveLength(2);
	});

	it("does not count practice", () => {
		const practised = createCards(15, { dueDate: "2027-01-16", lastPracticeDate: TODAY });
		expect(selectCards([...backlog, ...practised])).toHaveLength(20);
	});
});

describe("the order", () => {
	it("is forgotten cards, job language, general language, partner lines", () => {
		const expected = [
			{ ...CARD_STATES.forgotten, lessonId: "en-a1-hello", speaker: "partner" },
			{ lessonId: "en-bar-wine" },
			{ ...CARD_STATES.new, lessonId: "en-bar-beer", speaker: "learner" },
			{ lessonId: "en-a1-hello" },
			{ ...CARD_STATES.new, lessonId: "en-a1-food" },
			{ lessonId: "en-bar-wine", speaker: "partner" },
		].flatMap((fields) => createCards(1, fields));
		expect(selectCards([...expected].reverse())).toEqual(expected);
	});

	it.each([
		"en-bar-wine.w1",
		"en-life-river-my-cabin.w1",
		"en-interview-your-experience.w1",
		"en-phrasebook-common.p1",
		OWN_PHRASE_ID,
	])("ranks %s above overdue general language", (itemId) => {
		const general = createCards(30, { lessonId: "en-a1-hello", dueDate: "2026-12-15" });
		expect(selectCards([...general, ...createCards(1, { itemId })])[0].itemId).toBe(itemId);
	});

	it.each(["en-galley-knives", "en-life-ocean-my-cabin"])(
		"ranks %s, of another job, as general language",
		(lessonId) => {
			const [other] = createCards(1, { lessonId, dueDate: "2026-11-01" });
			expect(selectCards([other, ...backlog])).not.toContain(other);
		},
	);

	it("starts with the longest overdue card of a group", () => {
		const [oldest] = createCards(1, { dueDate: "2026-11-01" });
		expect(selectCards([...backlog, oldest])[0]).toBe(oldest);
	});

	it("puts a new own phrase before the new cards of earlier lessons", () => {
		const cards = [
			...createCards(1, CARD_STATES.reviewedToday),
			...createCards(30, { ...CARD_STATES.new, lessonId: "en-bar-beer", dueDate: "2026-11-20" }),
			...createCards(1, { ...CARD_STATES.new, itemId: OWN_PHRASE_ID }),
		];
		expect(selectCards(cards)[0].itemId).toBe(OWN_PHRASE_ID);
	});

	it("brings a forgotten card back the next day, ahead of those forgotten earlier", () => {
		const [card] = createCards(1, { lessonId: "en-a1-hello", dueDate: "2027-01-07" });
		const forgotten = scheduleCard(card, { rating: "forgot", localDate: "2027-01-07" });
		const earlier = createCards(30, { ...CARD_STATES.forgotten, dueDate: "2027-01-02" });
		const cards = [...backlog, ...earlier, ...createLatestLesson("en-bar-gin"), forgotten];
		expect(selectCards(cards)[0]).toBe(forgotten);
	});

	it("has no card of another language", () => {
		expect(selectCards(createCards(3, { studyLang: "de" }))).toEqual([]);
	});
});

describe("the latest lesson", () => {
	it.each([
		["en-bar-gin", 8],
		["en-a1-hello", 2],
	])("%s gets %i cards despite a backlog", (lessonId, expectedCount) => {
		const cards = [...backlog, ...createLatestLesson(lessonId)];
		expect(countNewCards(selectCards(cards))).toBe(expectedCount);
	});

	it("keeps 2 cards when forgotten ones could fill the day", () => {
		const cards = [...createCards(30, CARD_STATES.forgotten), ...createLatestLesson("en-bar-gin")];
		expect(countNewCards(selectCards(cards))).toBe(2);
	});

	it("shares its quota across the day's sessions", () => {
		const lesson = createLatestLesson("en-bar-gin").map((card, index) =>
			index < 5 ? scheduleCard(card, { rating: "knew", localDate: TODAY }) : card,
		);
		expect(countNewCards(selectCards([...backlog, ...lesson]))).toBe(3);
	});

	it("is still yesterday's after another lesson today", () => {
		const todayFields = { addedAt: `${TODAY}T08:00:00Z`, dueDate: "2027-01-09" };
		const lessons = [
			...createLatestLesson("en-bar-gin"),
			...createLatestLesson("en-bar-rum", todayFields),
		];
		expect(countNewCards(selectCards([...backlog, ...lessons]))).toBe(8);
	});

	it("is asked whole when nothing older is due", () => {
		expect(selectCards(createLatestLesson("en-a1-hello"))).toHaveLength(12);
	});
});

describe("a word that two lessons teach", () => {
	function createWord(lessonId, explanationTr, fields) {
		return createCards(1, { lessonId, textTarget: "safe", explanationTr, ...fields })[0];
	}

	it("is asked once when the meanings share a sense", () => {
		const cards = [createWord("en-bar-wine", "kasa"), createWord("en-a1-hello", "(çelik) kasa")];
		expect(selectCards(cards)).toHaveLength(1);
	});

	it("is asked twice when the meanings differ", () => {
		const cards = [createWord("en-bar-wine", "kasa"), createWord("en-a1-hello", "güvenli")];
		expect(selectCards(cards)).toHaveLength(2);
	});

	it("follows the schedule of the card that was answered", () => {
		const cards = [
			createWord("en-a1-hello", "kasa", CARD_STATES.reviewedToday),
			createWord("en-bar-wine", "kasa", CARD_STATES.latest),
		];
		expect(selectCards(cards)).toEqual([]);
		expect(findNextReviewDate(cards, CARD_FILTER)).toBe(cards[0].dueDate);
	});

	it("ranks as job language when either lesson is a job lesson", () => {
		const general = createWord("en-a1-hello", "kasa", { dueDate: "2026-11-01" });
		const job = createWord("en-bar-wine", "kasa", CARD_STATES.new);
		expect(selectCards([...backlog, general, job])[0]).toBe(general);
	});
});

describe("the next review date", () => {
	it("is tomorrow while a backlog remains", () => {
		expect(findNextReviewDate(backlog, CARD_FILTER)).toBe("2027-01-09");
	});

	it("is the earliest due date when no card is due", () => {
		const cards = createCards(2, CARD_STATES.reviewedToday);
		expect(findNextReviewDate(cards, CARD_FILTER)).toBe("2027-01-16");
	});
});
