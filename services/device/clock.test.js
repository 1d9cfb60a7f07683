import { getCalendars } from "expo-localization";
import { clock } from "./clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

it.each([
	["Europe/Istanbul", "2027-01-09"],
	["America/New_York", "2027-01-08"],
])("follows the system's time zone %s", (timeZone, expected) => {
	getCalendars.mockReturnValue([{ timeZone }]);
	expect(clock.getLocalDate(new Date("2027-01-08T23:00:00Z"))).toBe(expected);
});
