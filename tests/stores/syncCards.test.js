import { DAY_MS, toLocalDate } from "../../src/domain/dates";
import { pickContent } from "../../src/domain/progress/cardContent";
import { listMistakeItemIds } from "../../src/domain/progressState";
import { selectDueCards } from "../../src/domain/reviewQueue";
import { addPhone, LESSON_ID, PHRASE_ID, syncInOrder, WORD_ID } from "../support/progressDriver";
import { listLessonIds } from "../support/serverClient";
import { setUpServer } from "../support/testServer";

const server = setUpServer();
let account;
let phone;

beforeEach(async () => {
	account = await server.createAccount();
	await account.grantSubscription("premium");
	phone = await addPhone(server, account);
});

const getCard = (itemId = WORD_ID) => phone.getProgress().cards.get(itemId);
const openLesson = (lessonId) => phone.stores.lessons.getState().openLesson(lessonId);

function listDueIds(reviewingPhone) {
	const { cards, user } = reviewingPhone.getProgress();
	const filter = { studyLang: "en", today: toLocalDate(server.getNow()), user };
	return selectDueCards([...cards.values()], filter).map(({ itemId }) => itemId);
}

describe("one phone", () => {
	it("gives an unsynced lesson's cards the server's content, also after a restart", async () => {
		await openLesson("de-a1-lesson-1");
		await phone.finishLesson("de-a1-lesson-1");
		await phone.restartApp();
		const predicted = phone.getProgress().cards.map(pickContent).toObject();
		await phone.syncProgress();
		expect(predicted).toEqual(phone.getProgress().cards.map(pickContent).toObject());
	});

	it("gives a requested card its text before a sync", async () => {
		await openLesson(LESSON_ID);
		await phone.recordEvent("card_added", { itemId: WORD_ID });
		expect(getCard().textTarget).toBe("wine");
	});

	it("restores a card when a synced rating is undone", async () => {
		await account.finishLessons([LESSON_ID], 1);
		await phone.syncProgress();
		const previousCard = getCard();
		const { id } = await phone.recordEvent("card_reviewed", { itemId: WORD_ID, rating: "knew" });
		await phone.syncProgress();

		await phone.recordEvent("card_review_undone", {
			itemId: WORD_ID,
			reviewEventId: id,
			previousCard,
		});
		expect(getCard()).toEqual(previousCard);
		await phone.syncProgress();
		expect(getCard()).toEqual(previousCard);
	});
});

describe("two phones", () => {
	let otherPhone;

	beforeEach(async () => {
		otherPhone = await addPhone(server, account);
	});

	/** Both phones are offline. The other one knows 20 cards, and this one rates them a day later. */
	async function reviewSameCardsOnConsecutiveDays(secondRating) {
		await account.finishLessons(listLessonIds("en-a1", 40), 1);
		await syncInOrder(phone, otherPhone);
		const itemIds = listDueIds(otherPhone);
		await otherPhone.reviewCards(itemIds, "knew");
		await server.advanceClock(DAY_MS);
		await phone.reviewCards(itemIds, secondRating);
		await syncInOrder(otherPhone, phone);
		return itemIds;
	}

	it("make a card due the day after one of them forgot it", async () => {
		const [itemId] = await reviewSameCardsOnConsecutiveDays("forgot");
		await server.advanceClock(DAY_MS);
		expect(getCard(itemId).dueDate).toBe(toLocalDate(server.getNow()));
	});

	it.each(["knew", "forgot"])(
		"show no 21st card after 20 repeated answers of %s",
		async (rating) => {
			expect(await reviewSameCardsOnConsecutiveDays(rating)).toHaveLength(20);
			expect(listDueIds(phone)).toEqual([]);
		},
	);

	it("count the ratings of the one that finished a lesson first but synced last", async () => {
		await phone.finishLesson();
		await server.advanceClock(DAY_MS);
		await phone.reviewCards([WORD_ID]);
		await server.advanceClock(DAY_MS);
		await otherPhone.finishLesson();
		await syncInOrder(otherPhone, phone);
		expect(getCard()).toMatchObject({ reviewCount: 1, intervalDays: 3 });
	});

	it("share the mistakes of a language until one answers them correctly", async () => {
		for (const lessonId of [LESSON_ID, "de-a1-lesson-1"]) {
			const missedItemIds = [`${lessonId}.e1`, `${lessonId}.e2`];
			await otherPhone.recordEvent("lesson_finished", { lessonId, missedItemIds, cardItemIds: [] });
		}
		await syncInOrder(otherPhone, phone);
		await phone.recordEvent("practice_answered", { itemId: `${LESSON_ID}.e1`, isCorrect: true });
		await syncInOrder(phone, otherPhone);
		expect(listMistakeItemIds(otherPhone.getProgress().lessons, "en")).toEqual([`${LESSON_ID}.e2`]);
	});

	it("share the text of a favourite whose lesson is unfinished", async () => {
		await otherPhone.recordEvent("favorite_changed", { itemId: WORD_ID, isFavorite: true });
		await syncInOrder(otherPhone, phone);
		await phone.restartApp();
		expect(phone.getProgress().favoriteItems.get(WORD_ID).textTarget).toBe("wine");
	});

	it("keep a phrase that one edits offline after the other deleted it", async () => {
		await phone.savePhrase("Mind the step");
		await syncInOrder(phone, otherPhone);
		await otherPhone.recordEvent("phrase_deleted", { phraseId: PHRASE_ID });
		await server.advanceClock(DAY_MS);
		await phone.savePhrase("Mind your head");
		await syncInOrder(otherPhone, phone, otherPhone);
		expect(otherPhone.getProgress().phrases.get(PHRASE_ID).textTarget).toBe("Mind your head");
		expect(otherPhone.getProgress().cards.has(PHRASE_ID)).toBe(true);
	});
});
