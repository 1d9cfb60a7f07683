import { FREE_ENTITLEMENT } from "./access";
import { getDefaultSelection, getEndedAt } from "./paywall";

const nowMs = Date.parse("2027-01-31T12:00:00Z");
const PREMIUM = { ...FREE_ENTITLEMENT, tier: "premium", periodEnd: "2027-03-10T12:00:00Z" };
const GOLD_THEN_PREMIUM = {
	...PREMIUM,
	tier: "gold",
	upcomingPeriods: [
		{ tier: "premium", startsAt: PREMIUM.periodEnd, endsAt: "2027-05-10T12:00:00Z" },
	],
};

function getSelection(learner) {
	const defaults = { reason: "course", ownTier: "free", entitlement: FREE_ENTITLEMENT };
	return getDefaultSelection({ ...defaults, targetDate: null, nowMs, ...learner });
}

it.each([
	["2027-02-28", 1],
	["2027-03-01", 3],
	["2027-05-01", 6],
	["2028-01-01", 6],
	[null, 6],
])("preselects for the date %s a length of %i months", (targetDate, expected) => {
	expect(getSelection({ targetDate }).planMonths).toBe(expected);
});

it("counts the new months from the end of all paid time", () => {
	const learner = { entitlement: GOLD_THEN_PREMIUM, targetDate: "2027-06-01" };
	expect(getSelection(learner).planMonths).toBe(1);
});

it.each([
	["course", "free", "premium"],
	["pdf", "premium", "gold"],
	["retry", "free", "gold"],
	["extend", "gold", "gold"],
])("preselects for the reason %s and the tier %s the tier %s", (reason, ownTier, expected) => {
	expect(getSelection({ reason, ownTier }).tier).toBe(expected);
});

it("gives no end for a learner who never paid", () => {
	expect(getEndedAt(FREE_ENTITLEMENT, nowMs)).toBeNull();
});

it("gives no end while an upcoming period runs", () => {
	expect(getEndedAt(GOLD_THEN_PREMIUM, Date.parse("2027-04-01"))).toBeNull();
});

it("gives the end of the last period once it has passed", () => {
	expect(getEndedAt(GOLD_THEN_PREMIUM, Date.parse("2027-06-01"))).toBe("2027-05-10T12:00:00Z");
});
