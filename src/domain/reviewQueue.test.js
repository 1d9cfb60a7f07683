import { findNextReviewDate, selectDueCards } from "./reviewQueue";

const FILTER = { studyLang: "en", today: "2027-01-08" };

function createCards(count, fields) {
	const card = {
		studyLang: "en",
		dueDate: FILTER.today,
		reviewCount: 2,
		addedAt: "2026-12-01T10:00:00Z",
	};
	return Array.from({ length: count }, () => ({ ...card, ...fields }));
}

const ANSWERED_TODAY = { dueDate: "2027-01-11", lastReviewDate: FILTER.today };
const backlog = createCards(100, { dueDate: "2026-12-15" });
const countNewCards = (cards) => cards.filter(({ reviewCount }) => reviewCount === 0).length;

it("selects at most 20 cards", () => {
	expect(selectDueCards(backlog, FILTER)).toHaveLength(20);
});

it("counts today's answers in another language against the limit", () => {
	const answered = createCards(15, { ...ANSWERED_TODAY, studyLang: "de" });
	expect(selectDueCards([...backlog, ...answered], FILTER)).toHaveLength(5);
});

it("selects no card of another language", () => {
	expect(selectDueCards(createCards(3, { studyLang: "de" }), FILTER)).toEqual([]);
});

it("reserves 10 cards for the newest lesson despite a backlog", () => {
	const addedAt = "2027-01-07T10:00:00Z";
	const cards = [
		...backlog,
		...createCards(15, { reviewCount: 0 }),
		...createCards(15, { reviewCount: 0, addedAt }),
	];
	expect(selectDueCards(cards, FILTER).filter((card) => card.addedAt === addedAt)).toHaveLength(10);
});

it("shares the quota of new cards across the day's sessions", () => {
	const cards = [
		...backlog,
		...createCards(7, { ...ANSWERED_TODAY, reviewCount: 1 }),
		...createCards(8, { reviewCount: 0 }),
	];
	expect(countNewCards(selectDueCards(cards, FILTER))).toBe(3);
});

it("selects more than 10 new cards when nothing older is due", () => {
	expect(countNewCards(selectDueCards(createCards(14, { reviewCount: 0 }), FILTER))).toBe(14);
});

it("selects the longest overdue card first", () => {
	const [oldest] = createCards(1, { dueDate: "2026-11-01" });
	expect(selectDueCards([...backlog, oldest], FILTER)[0]).toBe(oldest);
});

it("names tomorrow as the next date while a backlog remains", () => {
	expect(findNextReviewDate(backlog, FILTER)).toBe("2027-01-09");
});

it("names the earliest due date when no card is due", () => {
	expect(findNextReviewDate(createCards(2, ANSWERED_TODAY), FILTER)).toBe("2027-01-11");
});
