import { installNativeModules } from "../../tests/support/nativeModules";
import { files } from "./files";

const SESSION = { token: "token", user: { id: "user" } };

const keychain = new Map();
installNativeModules({
	ExpoSecureStore: {
		getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
		setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
		deleteValueWithKeyAsync: async (key) => keychain.delete(key),
	},
});
const { credentials } = require("./credentials");

const uninstallApp = () => files.removeDirectory("v1");

beforeEach(async () => {
	keychain.clear();
	await uninstallApp();
});

it("reads the session that it wrote", async () => {
	await credentials.write(SESSION);

	expect(await credentials.read()).toEqual(SESSION);
});

it("reads the session of an installation that was upgraded from 1.0", async () => {
	keychain.set("v1.session", JSON.stringify(SESSION));
	await files.write("v1/user/snapshot.json", "{}");

	expect(await credentials.read()).toEqual(SESSION);
});

it("signs out a session that has outlived a reinstall", async () => {
	await credentials.write(SESSION);
	await uninstallApp();

	expect(await credentials.read()).toBeNull();
	expect(await credentials.readSignedOutTokens()).toEqual(["token"]);
});
