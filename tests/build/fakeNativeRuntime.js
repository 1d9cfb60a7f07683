// The globals that React Native's and Expo's native code install before a bundle runs. This
// script runs in the bundle's context, since libraries refuse the objects of another one.
/* global appConfig, onError, onText */

const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const SAFE_AREA = {
	insets: { top: 24, right: 0, bottom: 16, left: 0 },
	frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
};

// Libraries look for these optional modules, which a release build of the app lacks.
const UNLINKED_MODULES = [
	"EXDevLauncher",
	"ExpoAppMetrics",
	"ExpoGo",
	"ExpoObserve",
	"ExpoUpdates",
	"PlatformLocalStorage",
	"RNC_AsyncSQLiteDBStorage",
];

class FakeEventEmitter {
	addListener() {
		return { remove() {} };
	}
}

/** Creates a native module whose members, other than `members`, are functions or classes without effect. */
function createFakeModule(members = {}) {
	const target = Object.assign(new FakeEventEmitter(), { getConstants: () => ({}) }, members);
	return new Proxy(target, {
		get(_, name) {
			if (name in target || typeof name === "symbol") return target[name];
			if (name.endsWith("Async")) return async () => {};
			return (target[name] = function () {
				return new.target ? createFakeModule() : {};
			});
		},
	});
}

function createRegistry(membersByName) {
	const modules = {};
	return new Proxy(modules, {
		get: (_, name) =>
			UNLINKED_MODULES.includes(name)
				? null
				: (modules[name] ??= createFakeModule(membersByName[name])),
	});
}

function createTurboModules() {
	const withConstants = (constants) => ({ getConstants: () => constants });
	return createRegistry({
		AppState: withConstants({ initialAppState: "active" }),
		DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
		ExceptionsManager: { reportException: ({ message }) => onError(new Error(message)) },
		NativeMicrotasksCxx: { queueMicrotask },
		NativePerformanceCxx: { now: Date.now },
		PlatformConstants: withConstants({ Version: 34, osVersion: "27", reactNativeVersion: {} }),
		RNCAsyncStorage: { multiGet: (_keys, callback) => callback(null, []) },
		RNCNetInfo: { getCurrentState: async () => ({ type: "none", isConnected: false }) },
	});
}

function createExpoModules() {
	class FakePath {
		exists = false;
		constructor(uri) {
			this.uri = uri;
		}
		validatePath() {}
	}
	return createRegistry({
		ExpoAsset: { downloadAsync: async (url) => url },
		ExpoFontLoader: { getLoadedFonts: () => [] },
		ExpoLocalization: {
			getLocales: () => [{ languageCode: "tr" }],
			getCalendars: () => [{ timeZone: "Europe/Istanbul" }],
		},
		ExponentConstants: { manifest: appConfig },
		ExpoSecureStore: { getValueWithKeyAsync: async () => null },
		FileSystem: {
			documentDirectory: "file:///documents/",
			cacheDirectory: "file:///cache/",
			FileSystemFile: FakePath,
			FileSystemDirectory: FakePath,
		},
	});
}

function createRenderer() {
	let dispatchEvent;
	const cloneNode = (node) => ({ ...node });
	return createFakeModule({
		registerEventHandler: (handler) => (dispatchEvent = handler),
		createNode(_tag, viewName, _rootTag, props, instanceHandle) {
			if (viewName === "RCTRawText") onText(props.text);
			if (viewName === "RNCSafeAreaProvider") {
				setTimeout(() => dispatchEvent(instanceHandle, "topInsetsChange", SAFE_AREA));
			}
			return {};
		},
		cloneNodeWithNewChildren: cloneNode,
		cloneNodeWithNewProps: cloneNode,
		cloneNodeWithNewChildrenAndProps: cloneNode,
	});
}

// ESLint keeps what Hermes lacks out of the app's own code. Deleting it checks the libraries too.
delete Array.prototype.toSorted;
delete Object.groupBy;
for (const name of ["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"])
	delete Intl[name];

Object.assign(globalThis, {
	requestAnimationFrame: (callback) => setTimeout(callback, 16),
	cancelAnimationFrame: clearTimeout,
	HermesInternal: { hasPromise: () => true },
	RN$Bridgeless: true,
	RN$LegacyInterop_UIManager_getConstants: () => ({}),
	RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
	RN$registerCallableModule() {},
	RN$handleException: onError,
	__nativeComponentRegistry__hasComponent: () => true,
	__workletsModuleProxy: createFakeModule(),
	__reanimatedModuleProxy: createFakeModule(),
	nativeFabricUIManager: createRenderer(),
	nativeModuleProxy: createTurboModules(),
	expo: {
		EventEmitter: FakeEventEmitter,
		NativeModule: FakeEventEmitter,
		SharedObject: FakeEventEmitter,
		SharedRef: FakeEventEmitter,
		getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
		modules: createExpoModules(),
	},
});
