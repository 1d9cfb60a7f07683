// Generates the native projects in a copy of the app, which needs no phone SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

const COPIED_PATHS = ["app.config.js", "package.json", "assets", "plugins", "src/locales"];
const INFO_PLIST = "ios/Gangway/Info.plist";
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";

const directory = mkdtempSync(path.join(tmpdir(), "gangway-prebuild-"));
const readOutput = (file) => readFileSync(path.join(directory, file), "utf8");

before(() => {
	for (const name of COPIED_PATHS) cpSync(name, path.join(directory, name), { recursive: true });
	symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));
	execFileSync("npx", ["expo", "prebuild", "--no-install"], {
		cwd: directory,
		env: { ...process.env, CI: "1", BUILD_NUMBER: "42" },
	});
});
after(() => rmSync(directory, { recursive: true }));

test("iOS uses the scene life cycle", () => {
	assert.match(readOutput(INFO_PLIST), /<key>UIApplicationSceneManifest<\/key>/);
});

test("iOS explains the microphone in English and Turkish", () => {
	assert.match(readOutput(INFO_PLIST), /NSMicrophoneUsageDescription<\/key>\s*<string>Gangway/);
	assert.match(
		readOutput("ios/Gangway/Supporting/tr.lproj/InfoPlist.strings"),
		/NSMicrophoneUsageDescription/,
	);
});

test("iOS declares no background mode", () => {
	assert.doesNotMatch(readOutput(INFO_PLIST), /UIBackgroundModes/);
});

test("both platforms take their build number from BUILD_NUMBER", () => {
	assert.match(readOutput(INFO_PLIST), /CFBundleVersion<\/key>\s*<string>42</);
	assert.match(readOutput("android/app/build.gradle"), /versionCode 42\b/);
});

test("Android sets the HTTP ping before React Native loads", () => {
	assert.match(
		readOutput("android/app/src/main/java/app/gangway/mobile/MainApplication.kt"),
		/setOkHttpClientFactory.*pingInterval.*loadReactNative\(this\)/s,
	);
});

test("Android's manifest requests only the permissions that the app uses", () => {
	const tags = readOutput(ANDROID_MANIFEST).match(/<uses-permission [^>]*>/g);

	const actual = tags
		.filter((tag) => !tag.includes('tools:node="remove"'))
		.map((tag) => tag.match(/permission\.(\w+)/)[1]);

	assert.deepEqual(actual, ["INTERNET", "MODIFY_AUDIO_SETTINGS", "RECORD_AUDIO", "VIBRATE"]);
});

test("Android backs up no app data", () => {
	assert.match(readOutput(ANDROID_MANIFEST), /android:allowBackup="false"/);
});
