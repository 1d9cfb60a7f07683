import { fillGap, parseGapChoices } from "./gaps";

const createGap = (textTarget, answer) => ({ textTarget, exercise: { format: "fill_in", answer } });

it("takes the listed choices out of the prompt", () => {
	expect(parseGapChoices(createGap("That is ___ ice scoop. (a / an)", "an"))).toEqual({
		prompt: "That is ___ ice scoop.",
		choices: ["a", "an"],
	});
});

it("keeps a hint that follows the choices", () => {
	const gap = createGap("Ask ___ comes. (whoever/whomever, formal)", "whoever");
	expect(parseGapChoices(gap).prompt).toBe("Ask ___ comes. (formal)");
});

it("offers no choices when the listed words must be inflected", () => {
	expect(parseGapChoices(createGap("Ich ___ gelernt. (haben/sein, Perfekt)", "habe"))).toBeNull();
});

it("fills a gap and drops its cue", () => {
	expect(fillGap(createGap("Es ___ Nüsse. (enthalten)", "enthält"))).toBe("Es enthält Nüsse.");
});
