import { hex as getContrastRatio } from "wcag-contrast";
import { createTheme } from "./theme";

const TONES = ["accent", "correct", "wrong", "information"];
const SURFACES = ["background", "card", "elevated"];
const TINTED_SURFACES = ["track", ...TONES.map((tone) => `${tone}Surface`)];
const TEXT_ON_SURFACE_PAIRS = [
	...[...SURFACES, ...TINTED_SURFACES].flatMap((surface) => [
		["text", surface],
		["secondaryText", surface],
	]),
	...TONES.flatMap((tone) => [...SURFACES, `${tone}Surface`].map((surface) => [tone, surface])),
	["placeholder", "card"],
	["onStatus", "correct"],
	["onStatus", "wrong"],
	["paperAccent", "paper"],
	["paperSecondaryText", "paper"],
];

it.each(["dark", "light"])("keeps text contrast at 4.5 or more in the %s theme", (scheme) => {
	const { colors } = createTheme(scheme, 1);
	expect(
		TEXT_ON_SURFACE_PAIRS.filter(
			([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
		),
	).toEqual([]);
});

it.each(["dark", "light"])(
	"outlines a text field at a contrast of 3 or more in the %s theme",
	(scheme) => {
		const { colors } = createTheme(scheme, 1);
		expect(getContrastRatio(colors.fieldBorder, colors.background)).toBeGreaterThanOrEqual(3);
	},
);
