export const TODAY = "2027-01-08";
export const CARD_FILTER = {
	studyLang: "en",
	today: TODAY,
	user: { position: "bar", track: "river" },
};

/** The fields of a card in each state. A card without them is a started job card, due today. */
export const CARD_STATES = {
	new: { intervalDays: 1, reviewCount: 0, dueDate: "2026-11-02", addedAt: "2026-11-01T10:00:00Z" },
	latest: { intervalDays: 1, reviewCount: 0, addedAt: "2027-01-07T10:00:00Z" },
	forgotten: { intervalDays: 1, lapses: 1 },
	reviewedToday: { dueDate: "2027-01-16", lastReviewDate: TODAY },
};

let createdCount = 0;

/** Creates `count` cards of one lesson, with ids that no other call returns. */
export function createCards(count, { lessonId = "en-bar-wine", ...fields } = {}) {
	return Array.from({ length: count }, () => {
		createdCount += 1;
		return {
			itemId: `${lessonId}.w${String(createdCount).padStart(5, "0")}`,
			studyLang: "en",
			intervalDays: 8,
			ease: 2.7,
			lapses: 0,
			reviewCount: 2,
			dueDate: TODAY,
			addedAt: "2026-12-01T10:00:00Z",
			...fields,
		};
	});
}
