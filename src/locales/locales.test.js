import { createI18n } from "./createI18n";
import en from "./en";
import tr from "./tr";

/** Replaces each text with the names of its placeholders. */
function describePlaceholders(node) {
	if (typeof node === "string")
		return (node.match(/{{\w+}}/g) ?? []).filter((name) => name !== "{{count}}").sort();
	return Object.fromEntries(
		Object.entries(node).map(([key, child]) => [key, describePlaceholders(child)]),
	);
}

it("has the same keys and placeholders in Turkish and English", () => {
	expect(describePlaceholders(tr)).toEqual(describePlaceholders(en));
});

it("pluralises without Intl.PluralRules, which Hermes lacks", () => {
	const pluralRules = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
		throw new TypeError("Intl.PluralRules is not a constructor");
	});
	const { t } = createI18n("en");
	expect([1, 2].map((count) => t("common.lessonCount", { count }))).toEqual([
		"1 lesson",
		"2 lessons",
	]);
	pluralRules.mockRestore();
});
