export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { sm: 10, md: 14, lg: 18, xl: 24, round: 999 };
export const TEXT_SCALES = [1, 1.15, 1.35];
export const THEME_MODES = ["dark", "light", "system"];
/** The text variants of titles, largest first. */
export const TITLE_VARIANTS = ["title", "cardTitle", "smallTitle"];

const TOUCH_TARGET = 48;

/** Colours that are the same in both themes. */
export const BRAND_COLORS = {
	primary: "#F59E0B",
	onPrimary: "#0F172A",
	onPrimaryTrack: "rgba(15, 23, 42, 0.2)",
	onGradient: "#FFFFFF",
	onGradientTrack: "rgba(255, 255, 255, 0.25)",
	paper: "#FFF7E8",
	paperEdge: "rgba(180, 83, 9, 0.16)",
	paperText: "#0F172A",
	paperSecondaryText: "#475569",
	paperAccent: "#B45309",
	paperBorder: "#D97706",
	backdrop: "rgba(2, 6, 23, 0.6)",
};

const GRADIENTS = {
	primary: ["#F59E0B", "#D97706"],
	highlight: ["#FBBF24", "#E58A08"],
	life_board: ["#0369A1", "#4338CA"],
	life_hotel: ["#0369A1", "#4338CA"],
	position: ["#B45309", "#9F1239"],
	interview: ["#047857", "#155E75"],
	starter: ["#6D28D9", "#9D174D"],
};

const COLORS = {
	dark: {
		background: "#0C0F17",
		card: "#151923",
		elevated: "#1E2433",
		track: "#222A3B",
		text: "#F8FAFC",
		secondaryText: "#94A3B8",
		placeholder: "#7C8BA1",
		border: "rgba(148, 163, 184, 0.12)",
		fieldBorder: "#5B6A80",
		accent: "#F59E0B",
		correct: "#10B981",
		wrong: "#FB7185",
		information: "#0EA5E9",
		onStatus: "#0F172A",
		accentSurface: "#261E16",
		correctSurface: "#0F2623",
		wrongSurface: "#2A1921",
		informationSurface: "#0D2131",
	},
	light: {
		background: "#F8FAFC",
		card: "#FFFFFF",
		elevated: "#F1F5F9",
		track: "#E2E8F0",
		text: "#0F172A",
		secondaryText: "#475569",
		placeholder: "#64748B",
		border: "rgba(15, 23, 42, 0.13)",
		fieldBorder: "#8190A5",
		accent: "#B45309",
		correct: "#047857",
		wrong: "#BE123C",
		information: "#0369A1",
		onStatus: "#FFFFFF",
		accentSurface: "#FFF5DF",
		correctSurface: "#E3F8EE",
		wrongSurface: "#FFE9EC",
		informationSurface: "#E3F3FD",
	},
};

const TEXT_VARIANTS = {
	brand: { fontFamily: "PlayfairDisplay-Bold", fontSize: 36 },
	title: { fontFamily: "PlayfairDisplay-Bold", fontSize: 30 },
	cardTitle: { fontFamily: "PlayfairDisplay-Bold", fontSize: 24 },
	smallTitle: { fontFamily: "PlayfairDisplay-Bold", fontSize: 20 },
	display: { fontFamily: "Inter-Bold", fontSize: 36 },
	prompt: { fontFamily: "Inter-Bold", fontSize: 24 },
	heading: { fontFamily: "Inter-SemiBold", fontSize: 20 },
	lead: { fontFamily: "Inter-Regular", fontSize: 20 },
	strong: { fontFamily: "Inter-SemiBold", fontSize: 17 },
	body: { fontFamily: "Inter-Regular", fontSize: 17 },
	smallStrong: { fontFamily: "Inter-SemiBold", fontSize: 15 },
	small: { fontFamily: "Inter-Regular", fontSize: 15 },
	label: { fontFamily: "Inter-SemiBold", fontSize: 13 },
	caption: { fontFamily: "Inter-Regular", fontSize: 13 },
};

// Text from this size up is legible already. It grows less, so that a long word keeps to one line.
const LARGE_FONT_SIZE = 24;
const LARGE_FONT_GROWTH = 0.3;

/**
 * Builds the design tokens.
 *
 * @param {"dark" | "light"} scheme
 * @param {number} textScale One of TEXT_SCALES. The system's scale applies on top of it.
 */
export function createTheme(scheme, textScale) {
	const text = Object.entries(TEXT_VARIANTS).map(([name, variant]) => [
		name,
		scaleTextVariant(variant, textScale),
	]);
	return {
		scheme,
		textScale,
		colors: { ...BRAND_COLORS, ...COLORS[scheme] },
		gradients: GRADIENTS,
		spacing: SPACING,
		radius: RADIUS,
		touchTarget: TOUCH_TARGET,
		text: Object.fromEntries(text),
	};
}

function scaleTextVariant({ fontFamily, fontSize: baseSize }, textScale) {
	const isLarge = baseSize >= LARGE_FONT_SIZE;
	const scale = isLarge ? 1 + (textScale - 1) * LARGE_FONT_GROWTH : textScale;
	const fontSize = Math.round(baseSize * scale);
	const lineHeight = Math.round(fontSize * (isLarge ? 1.28 : 1.38));
	// Playfair's default old-style figures make "A1" read as "Aı".
	return { fontFamily, fontSize, lineHeight, fontVariant: ["lining-nums"] };
}
