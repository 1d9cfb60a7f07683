import { toUpperCase } from "./text";

it.each([
	["içecek", "tr", "İÇECEK"],
	["ılık", "tr", "ILIK"],
	["wine", "en", "WINE"],
])("upper-cases %s in %s to %s", (text, language, expected) => {
	expect(toUpperCase(text, language)).toBe(expected);
});
