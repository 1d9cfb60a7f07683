/**
 * Replaces Expo's native modules. A library that is required afterwards runs its own JavaScript on
 * them.
 *
 * @param {Record<string, object>} membersByModuleName
 * @returns {Record<string, any>} The modules, each with `emit` for its events.
 */
export function installNativeModules(membersByModuleName) {
	const core = jest.requireMock("expo-modules-core");
	const modules = {};
	for (const [name, members] of Object.entries(membersByModuleName)) {
		modules[name] = Object.assign(new core.NativeModule(), members, { __expo_module_name__: name });
	}
	for (const functionName of ["requireNativeModule", "requireOptionalNativeModule"]) {
		const requirePresetModule = core[functionName];
		core[functionName] = (name) => modules[name] ?? requirePresetModule(name);
	}
	return modules;
}
