import { createHash } from "node:crypto";
import { installNativeModules } from "../../tests/support/nativeModules";

installNativeModules({
	ExpoCrypto: {
		digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
	},
});
const { crypto } = require("./crypto");

it("computes the published SHA-256 of abc", async () => {
	expect(await crypto.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
		"ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
	);
});
