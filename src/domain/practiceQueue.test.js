import { CARD_FILTER, CARD_STATES, createCards } from "../../tests/support/cardFixtures";
import { createSeededRandom } from "../../tests/support/seededRandom";
import { countPracticeCards, selectPracticeCards, selectRoundCards } from "./practiceQueue";

const reviewedCards = createCards(20, { ...CARD_STATES.reviewedToday, studyLang: "de" });
const generalCards = createCards(15, { lessonId: "en-a1-hello" });
const [notDueCard] = createCards(1, { lapses: 1, intervalDays: 13, dueDate: "2027-01-10" });

function selectRound(cards, options) {
	return selectRoundCards(cards, CARD_FILTER, { random: createSeededRandom("round"), ...options });
}

describe("selectPracticeCards", () => {
	it("takes the ten due cards that follow today's review", () => {
		const jobCards = createCards(24);
		expect(selectPracticeCards([...generalCards, ...jobCards], CARD_FILTER)).toEqual([
			...jobCards.slice(20),
			...generalCards.slice(0, 6),
		]);
	});

	it("takes nothing that today's review can hold", () => {
		expect(selectPracticeCards(generalCards, CARD_FILTER)).toEqual([]);
	});

	it("starts at the first due card once the review is done", () => {
		const cards = [...reviewedCards, notDueCard, ...generalCards];
		expect(selectPracticeCards(cards, CARD_FILTER)).toEqual(generalCards.slice(0, 10));
	});
});

describe("selectRoundCards", () => {
	it("takes only due cards when there are ten", () => {
		const cards = [...reviewedCards, notDueCard, ...generalCards];
		expect(selectRound(cards)).toEqual(selectPracticeCards(cards, CARD_FILTER));
	});

	it("fills a short round with cards that are not due", () => {
		const notDueCards = createCards(15, { dueDate: "2027-01-09" });
		const round = selectRound([...reviewedCards, ...notDueCards, generalCards[0]]);
		expect(round[0]).toBe(generalCards[0]);
		expect(new Set(round).size).toBe(10);
	});

	it("takes only the cards that `canAsk` accepts", () => {
		const lines = createCards(3, { speaker: "partner" });
		const canAsk = ({ speaker }) => speaker === "partner";
		expect(selectRound([...reviewedCards, ...generalCards, ...lines], { canAsk })).toEqual(lines);
	});
});

it("counts the job cards among those that the review cannot hold", () => {
	expect(countPracticeCards([...createCards(26), ...generalCards], CARD_FILTER)).toEqual({
		reviewCount: 20,
		overflowCount: 21,
		jobOverflowCount: 6,
		questionCount: 10,
	});
});
