import vectors from "../../server/testdata/vectors/access.json";
import { canOpenLesson, canPlayLesson, FREE_ENTITLEMENT } from "./access";
import { HOUR_MS } from "./dates";

describe("canOpenLesson", () => {
	it.each(vectors)(
		"$name",
		({ freeTier, isFinished, course, user, entitlement, now, expected }) => {
			expect(
				canOpenLesson({
					lesson: { freeTier },
					course,
					user,
					entitlement,
					isFinished,
					nowMs: Date.parse(now),
				}),
			).toBe(expected);
		},
	);
});

describe("canPlayLesson", () => {
	const refreshedAtMs = Date.parse("2027-01-08T12:00:00Z");
	const premium = { ...FREE_ENTITLEMENT, tier: "premium", periodEnd: "2027-02-08T12:00:00Z" };

	function canPlayPaidLesson({ entitlement = premium, ageHours, isOnDevice = false }) {
		return canPlayLesson({
			lesson: { freeTier: false },
			course: { kind: "level", level: "A1" },
			user: { currentLevel: "A1" },
			cached: { entitlement, refreshedAtMs },
			isOnDevice,
			nowMs: refreshedAtMs + ageHours * HOUR_MS,
		});
	}

	it("trusts the last entitlement for 72 hours", () => {
		expect(canPlayPaidLesson({ ageHours: 72 })).toBe(true);
	});

	it("treats the entitlement as free after 72 hours", () => {
		expect(canPlayPaidLesson({ ageHours: 73 })).toBe(false);
	});

	it("treats the entitlement as free when the clock is set back by more than 72 hours", () => {
		expect(canPlayPaidLesson({ ageHours: -73 })).toBe(false);
	});

	it("keeps a lesson on the device open after 7 months without a refresh", () => {
		expect(canPlayPaidLesson({ ageHours: 210 * 24, isOnDevice: true })).toBe(true);
	});

	it("locks a lesson on the device once a refresh shows no access", () => {
		expect(
			canPlayPaidLesson({ entitlement: FREE_ENTITLEMENT, ageHours: 0, isOnDevice: true }),
		).toBe(false);
	});

	it("continues with the next paid period when the cached one ends", () => {
		const periodEnd = "2027-01-09T00:00:00Z";
		const upcomingPeriods = [{ tier: "premium", startsAt: periodEnd, endsAt: premium.periodEnd }];
		const entitlement = { ...premium, tier: "gold", periodEnd, upcomingPeriods };
		expect(canPlayPaidLesson({ entitlement, ageHours: 48 })).toBe(true);
	});
});
