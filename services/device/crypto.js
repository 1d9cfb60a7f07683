import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";

export const crypto = {
	createUuid: randomUUID,

	/** Resolves to the hexadecimal digest of `bytes`. */
	async computeSha256(bytes) {
		const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
		return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
	},
};
