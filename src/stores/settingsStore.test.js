import { createFakeKeyValue } from "../../tests/support/fakeKeyValue";
import { BEST_VOICE_ID } from "../domain/voices";
import { createSettingsStore } from "./settingsStore";

async function loadSettings(keyValue) {
	const store = createSettingsStore({ keyValue, deviceLanguage: "tr" });
	await store.getState().load();
	return store.getState();
}

async function createVersion1Storage(voice) {
	const keyValue = createFakeKeyValue();
	await keyValue.setItem("v1:settings", JSON.stringify({ textScale: 1.15, voice }));
	return keyValue;
}

it.each([
	["phone", { en: BEST_VOICE_ID, de: BEST_VOICE_ID }],
	["clips", {}],
])("carries the voice setting %j of version 1.0 over", async (voice, expected) => {
	const { values } = await loadSettings(await createVersion1Storage(voice));
	expect(values.voiceIds).toEqual(expected);
});

it("keeps a voice that is chosen after the upgrade", async () => {
	const keyValue = await createVersion1Storage("phone");
	await (await loadSettings(keyValue)).update({ voiceIds: { de: "anna" } });
	expect((await loadSettings(keyValue)).values.voiceIds).toEqual({ de: "anna" });
});
