import { shuffleOptions } from "./shuffle";

it("never starts the tiles in the order of the answer", () => {
	const keepOrder = () => 0.999;
	expect(
		shuffleOptions({ options: ["a", "cold", "drink"], answer: "a cold drink" }, keepOrder),
	).toEqual(["drink", "cold", "a"]);
});
