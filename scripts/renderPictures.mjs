// Renders each picture that a seed file names to <content directory>/pictures/<set>/<name>.webp.
// Usage: node scripts/renderPictures.mjs [content directory]
import { createHash } from "node:crypto";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { getIconData, iconToHTML, iconToSVG } from "@iconify/utils";
import sharp from "sharp";

const require = createRequire(import.meta.url);

const LANGUAGES = ["en", "de"];
const ICON_SETS = ["fluent-emoji-flat", "hugeicons", "game-icons"];
const RENDER_SETTINGS = {
	size: 384,
	monochromeColor: "#B45309",
	webp: { quality: 70, alphaQuality: 60, smartSubsample: true },
};
// Parsing all the YAML would take seconds. `content validate` reports any picture that this misses.
const IMAGE_PATTERN = /\bimage:\s*["']?([a-z-]+):([a-z0-9-]+)/g;

const contentDirectory = process.argv[2] ?? path.join(import.meta.dirname, "..", "content");
const outputDirectory = path.join(contentDirectory, "pictures");
const cachePath = path.join(outputDirectory, "cache.json");

function listFiles(directory, extension) {
	const names = fs.existsSync(directory) ? fs.readdirSync(directory, { recursive: true }) : [];
	return names.filter((name) => name.endsWith(extension)).map((name) => path.join(directory, name));
}

/** Returns the pictures of all seed files, drafts included, by output path. */
function findPictures() {
	const pictures = new Map();
	for (const language of LANGUAGES) {
		for (const seedPath of listFiles(path.join(contentDirectory, language), ".yaml")) {
			for (const [, set, name] of fs.readFileSync(seedPath, "utf8").matchAll(IMAGE_PATTERN)) {
				const outputPath = path.join(outputDirectory, set, `${name}.webp`);
				pictures.set(outputPath, { id: `${set}:${name}`, set, name, seedPath, outputPath });
			}
		}
	}
	return pictures;
}

/** Returns the picture's SVG text, or null when its set does not have it. */
function readSvg({ set, name }) {
	if (set === "illustrations") {
		const svgPath = path.join(contentDirectory, "illustrations", `${name}.svg`);
		return fs.existsSync(svgPath) ? fs.readFileSync(svgPath, "utf8") : null;
	}
	const icon =
		ICON_SETS.includes(set) && getIconData(require(`@iconify-json/${set}/icons.json`), name);
	if (!icon) {
		return null;
	}
	const { body, attributes } = iconToSVG(icon, { height: "auto" });
	return iconToHTML(body, attributes).replaceAll("currentColor", RENDER_SETTINGS.monochromeColor);
}

function computeCacheKey(picture) {
	// A set's version stands for its icons, which are megabytes of JSON.
	const source = ICON_SETS.includes(picture.set)
		? require(`@iconify-json/${picture.set}/package.json`).version
		: readSvg(picture);
	return createHash("sha256")
		.update(JSON.stringify([RENDER_SETTINGS, source]))
		.digest("hex");
}

// The dev server or a second run may read the file while this one writes it.
function writeFileAtomically(filePath, data) {
	const temporaryPath = `${filePath}.${process.pid}.tmp`;
	fs.mkdirSync(path.dirname(filePath), { recursive: true });
	fs.writeFileSync(temporaryPath, data);
	fs.renameSync(temporaryPath, filePath);
}

async function renderPicture(picture) {
	const svg = readSvg(picture);
	if (svg === null) {
		throw new Error(`the set "${picture.set}" has no picture "${picture.name}"`);
	}
	const { size, webp } = RENDER_SETTINGS;
	const data = await sharp(Buffer.from(svg))
		.resize(size, size, { fit: "contain", background: "transparent" })
		.webp(webp)
		.toBuffer();
	writeFileAtomically(picture.outputPath, data);
}

const pictures = findPictures();
const previousCacheKeys = fs.existsSync(cachePath)
	? JSON.parse(fs.readFileSync(cachePath, "utf8"))
	: {};
const cacheKeys = {};
let renderedCount = 0;

await Promise.all(
	[...pictures.values()].map(async (picture) => {
		const cacheKey = computeCacheKey(picture);
		try {
			if (previousCacheKeys[picture.id] !== cacheKey || !fs.existsSync(picture.outputPath)) {
				await renderPicture(picture);
				renderedCount += 1;
			}
			cacheKeys[picture.id] = cacheKey;
		} catch (error) {
			// A draft must not stop the app from starting. For a published lesson, the missing file is an
			// error of `content validate`.
			console.warn(
				`${path.relative(".", picture.seedPath)}: cannot render ${picture.id}: ${error.message}`,
			);
			fs.rmSync(picture.outputPath, { force: true });
		}
	}),
);

for (const outputPath of listFiles(outputDirectory, ".webp")) {
	if (!pictures.has(outputPath)) {
		fs.rmSync(outputPath, { force: true });
	}
}
writeFileAtomically(cachePath, JSON.stringify(cacheKeys));
console.log(
	`Pictures rendered: ${renderedCount}, unchanged: ${Object.keys(cacheKeys).length - renderedCount}`,
);
