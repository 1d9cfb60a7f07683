import { maskText } from "./rehearsal";

const TEXT = "I'm Çağrı from İzmir. I say: „Grüß Gott!“ Then we talk";

function formatMask(text, stage) {
	return maskText(text, stage)
		.map((part) => (part.isHidden ? "_" : part.text))
		.join("");
}

it.each([
	["full", TEXT],
	["half", "I'm Ç_ from İ_. I s_: „Grüß G_!“ Then w_ talk"],
	["initials", "I'm Ç_ f_ İ_. I s_: „Grüß G_!“ Then w_ t_"],
	["none", "_"],
])("masks the stage %s", (stage, expected) => {
	expect(formatMask(TEXT, stage)).toBe(expected);
});

it("shows a text without words", () => {
	expect(formatMask("🙂 …", "half")).toBe("🙂 …");
});
