import { encode } from "uqr";

const QUIET_ZONE_MODULES = 2;

/**
 * Encodes `text` as one SVG path in a square of `size` modules.
 *
 * @param {string} text
 */
export function createQrPath(text) {
	const { data: rows, size } = encode(text, { ecc: "M", border: QUIET_ZONE_MODULES });
	const squares = rows.flatMap((row, y) =>
		row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
	);
	return { path: squares.join(""), size };
}
