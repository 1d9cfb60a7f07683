const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Gives tests what the sandbox hides: Node's real fetch, and control of the process's time zone. */
module.exports = class Environment extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		this.global.nodeFetchGlobals = { fetch, Request, Response, Headers, AbortController };
		this.global.setTimeZone = (timeZone) => {
			process.env.TZ = timeZone;
		};
	}
};
