// Renders the icons, the splash image and the bundled pictures into assets/.
import { mkdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { getIconData, iconToHTML, iconToSVG } from "@iconify/utils";
import sharp from "sharp";

const PAPER_COLOR = "#FFF7E8";
const PICTURE_SIZE = 256;
const EMOJI_BY_PICTURE_NAME = {
	ocean: "passenger-ship",
	river: "ferry",
	hotel: "hotel",
	restaurant: "fork-and-knife-with-plate",
	bar: "cocktail-glass",
	galley: "cooking",
	reception: "bellhop-bell",
	cabin: "bed",
	review: "card-index-dividers",
	applause: "clapping-hands",
	success: "party-popper",
	certificate: "graduation-cap",
	placement: "compass",
	exam: "stopwatch",
	plan: "crown",
	dialogue: "studio-microphone",
	download: "package",
	search: "magnifying-glass-tilted-left",
	offline: "satellite-antenna",
	error: "ring-buoy",
	strengthen: "flexed-biceps",
	mistakes: "bullseye",
	listening: "headphone",
	grammar: "bookmark-tabs",
	lesson: "open-book",
	handshake: "handshake",
	luggage: "luggage",
};

const icons = createRequire(import.meta.url)("@iconify-json/fluent-emoji-flat/icons.json");
const logo = await readFile("assets/logo.svg", "utf8");

/** Centres the logo in a square of 100 units, on an optional tile. */
function composeLogo({ logoSize, tileRadius }) {
	const offset = (100 - logoSize) / 2;
	const position = `x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}"`;
	const tile =
		tileRadius === undefined
			? ""
			: `<rect width="100" height="100" rx="${tileRadius}" fill="${PAPER_COLOR}"/>`;
	const body = tile + logo.replace("<svg", `<svg ${position}`);
	return iconToHTML(body, { viewBox: "0 0 100 100" });
}

function rasterizeSvg(svg, size) {
	return sharp(Buffer.from(svg)).resize(size, size);
}

const squareLogo = composeLogo({ logoSize: 78, tileRadius: 0 });
const roundedLogo = composeLogo({ logoSize: 78, tileRadius: 24 });
const whiteLogo = composeLogo({ logoSize: 96 }).replace(/#[0-9A-F]{6}/g, "#FFFFFF");

await mkdir("assets/pictures", { recursive: true });
await rasterizeSvg(squareLogo, 1024).removeAlpha().toFile("assets/icon.png");
await rasterizeSvg(composeLogo({ logoSize: 50 }), 1024).toFile("assets/adaptive-icon.png");
await rasterizeSvg(whiteLogo, 96).toFile("assets/notification-icon.png");
await rasterizeSvg(roundedLogo, 1024).toFile("assets/splash.png");
await rasterizeSvg(logo, 384).toFile("assets/pictures/logo.webp");

for (const [pictureName, emojiName] of Object.entries(EMOJI_BY_PICTURE_NAME)) {
	const { body, attributes } = iconToSVG(getIconData(icons, emojiName), { height: PICTURE_SIZE });
	const svg = iconToHTML(body, attributes);
	await rasterizeSvg(svg, PICTURE_SIZE).toFile(`assets/pictures/${pictureName}.webp`);
}
