import { installNativeModules } from "../../tests/support/nativeModules";

const { ExpoLocalization } = installNativeModules({
	ExpoLocalization: { getCalendars: jest.fn() },
});
const { clock } = require("./clock");

it.each([
	["Europe/Istanbul", "2027-01-08T23:00:00Z", "2027-01-09"],
	["America/New_York", "2027-01-08T23:00:00Z", "2027-01-08"],
	["GMT+03:00", "2027-01-08T21:00:00Z", "2027-01-09"],
	["GMT+0300", "2027-01-08T20:59:00Z", "2027-01-08"],
	["GMT-03:30", "2027-01-09T03:29:00Z", "2027-01-08"],
])("follows the system's time zone %s", (timeZone, timestamp, expected) => {
	ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]);

	expect(clock.getLocalDate(new Date(timestamp))).toBe(expected);
});

it.each([
	["Pacific/Pago_Pago", "2027-01-08T10:05:59.999-11:00"],
	["Europe/Istanbul", "2027-01-09T00:05:59.999+03:00"],
	["Asia/Kolkata", "2027-01-09T02:35:59.999+05:30"],
	["UTC", "2027-01-08T21:05:59.999+00:00"],
])("writes a timestamp with the offset of %s", (timeZone, expected) => {
	ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]);

	expect(clock.getLocalTimestamp(new Date("2027-01-08T21:05:59.999Z"))).toBe(expected);
});
