import { Asset } from "expo-asset";
import { PICTURES } from "../../constants/pictures";
import { createFakeReminders } from "../fakeReminders";
import { createBrowserAssets } from "./browserAssets";
import { createBrowserFiles } from "./browserFiles";
import { useBrowserRecorder } from "./useBrowserRecorder";

const SESSION_KEY = "session";
const SIGNED_OUT_TOKENS_KEY = "signedOutTokens";

/** Creates stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices({ links }) {
	// The app draws its own focus border around a text box.
	document.head.insertAdjacentHTML("beforeend", "<style>input, textarea { outline: none }</style>");
	// A phone build contains the pictures. A browser must load them before it goes offline.
	for (const picture of Object.values(PICTURES))
		document.body.append(
			Object.assign(document.createElement("img"), {
				src: Asset.fromModule(picture).uri,
				hidden: true,
			}),
		);

	return {
		appearance: {
			setThemeMode: (themeMode) =>
				document.body.style.setProperty(
					"color-scheme",
					themeMode === "system" ? "light dark" : themeMode,
				),
		},
		bundledAssets: createBrowserAssets(),
		files: createBrowserFiles(),
		reminders: createFakeReminders(),
		useRecorder: useBrowserRecorder,
		credentials: {
			read: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
			write: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
			remove: async () => localStorage.removeItem(SESSION_KEY),
			readSignedOutTokens: async () =>
				JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? [],
			writeSignedOutTokens: async (tokens) =>
				localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
		},
		links: {
			...links,
			shareJsonFile: (uri) =>
				Object.assign(document.createElement("a"), { href: uri, download: "gangway.json" }).click(),
			shareText: (message) => navigator.clipboard.writeText(message),
			openSystemSettings: () =>
				window.alert("Change the permission in the browser's site settings."),
		},
		pdf: {
			getFontUrl: async (fontModule) =>
				new URL(Asset.fromModule(fontModule).uri, window.location).href,
			// Opens the printable page in a new tab.
			share: async ({ html }) =>
				window.open(URL.createObjectURL(new Blob([html], { type: "text/html" }))),
		},
	};
}
