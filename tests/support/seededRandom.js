import { createHash } from "node:crypto";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a `Math.random` that gives the same sequence for the same `seed` text (MINSTD). */
export function createSeededRandom(seed) {
	let state = (createHash("sha256").update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
	return () => {
		state = (state * MULTIPLIER) % MODULUS;
		return state / MODULUS;
	};
}
