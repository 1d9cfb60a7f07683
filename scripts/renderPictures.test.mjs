import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { afterEach, beforeEach, it } from "node:test";
import sharp from "sharp";

let contentDirectory;

beforeEach(() => {
	contentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "gangway-pictures-"));
});

afterEach(() => fs.rmSync(contentDirectory, { recursive: true }));

function writeContentFile(name, text) {
	fs.mkdirSync(path.join(contentDirectory, path.dirname(name)), { recursive: true });
	fs.writeFileSync(path.join(contentDirectory, name), text);
}

function writeIllustration(color) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><circle r="32" fill="${color}"/></svg>`;
	writeContentFile("illustrations/tray.svg", svg);
}

function renderPictures(...images) {
	writeContentFile(
		"en/bar/lessons/tools.yaml",
		images.map((image) => `- image: ${image}\n`).join(""),
	);
	const scriptPath = path.join(import.meta.dirname, "renderPictures.mjs");
	return spawnSync(process.execPath, [scriptPath, contentDirectory], { encoding: "utf8" });
}

function getPicturePath(image) {
	return path.join(contentDirectory, "pictures", `${image.replace(":", "/")}.webp`);
}

it("renders a picture of each set as a 384 px WebP", async () => {
	const images = [
		"fluent-emoji-flat:peanuts",
		"hugeicons:anchor",
		"game-icons:anchor",
		"illustrations:tray",
	];
	writeIllustration("red");

	renderPictures(...images);

	for (const image of images) {
		const { format, width, height } = await sharp(getPicturePath(image)).metadata();
		assert.deepEqual([format, width, height], ["webp", 384, 384]);
	}
});

it("renders only an edited illustration again", () => {
	writeIllustration("red");
	renderPictures("illustrations:tray", "hugeicons:anchor");
	writeIllustration("blue");

	assert.match(
		renderPictures("illustrations:tray", "hugeicons:anchor").stdout,
		/rendered: 1, unchanged: 1/,
	);
});

it("removes a picture that no seed file names", () => {
	writeContentFile("pictures/hugeicons/anchor.webp", "");

	renderPictures();

	assert.equal(fs.existsSync(getPicturePath("hugeicons:anchor")), false);
});

it("warns about an unknown picture without failing", () => {
	const { status, stderr } = renderPictures("illustrations:absent");

	assert.equal(status, 0);
	assert.match(stderr, /tools\.yaml: cannot render illustrations:absent/);
});
