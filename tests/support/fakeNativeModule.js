/**
 * Replaces the native side of the Expo module `moduleName`. Call it before the library's own
 * JavaScript is loaded.
 *
 * @returns The module, whose `emit` sends a native event.
 */
export function installFakeNativeModule(moduleName, members) {
	const core = jest.requireMock("expo-modules-core");
	const nativeModule = members && Object.assign(new core.NativeModule(), members);
	for (const loaderName of ["requireNativeModule", "requireOptionalNativeModule"]) {
		const loadModule = core[loaderName];
		core[loaderName] = (name) => (name === moduleName ? nativeModule : loadModule(name));
	}
	return nativeModule;
}
