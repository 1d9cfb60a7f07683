const { version } = require("./package.json");

const APPLICATION_ID = "app.gangway.mobile";
const BACKGROUND_COLOR = "#0C0F17";

// The stores need a higher number for each upload. The default for version 1.2.3 is 10203000.
const [major, minor, patch] = version.split(".").map(Number);
const buildNumber = Number(process.env.BUILD_NUMBER ?? major * 1e7 + minor * 1e5 + patch * 1e3);
if (!Number.isInteger(buildNumber) || buildNumber < 1) {
	throw new Error(`BUILD_NUMBER is "${process.env.BUILD_NUMBER}"; expected a positive integer`);
}

module.exports = {
	name: "Gangway",
	slug: "gangway",
	version,
	platforms: ["ios", "android"],
	// Google redirects to the application id after sign-in.
	scheme: ["gangway", APPLICATION_ID],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	backgroundColor: BACKGROUND_COLOR,
	icon: "./assets/icon.png",
	locales: { tr: "./src/locales/native.tr.json" },
	ios: {
		bundleIdentifier: APPLICATION_ID,
		buildNumber: String(buildNumber),
		config: { usesNonExemptEncryption: false },
		infoPlist: { CFBundleAllowMixedLocalizations: true },
	},
	android: {
		package: APPLICATION_ID,
		versionCode: buildNumber,
		// The account is on the server, and downloads would exceed the backup quota.
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#FFF7E8" },
		blockedPermissions: [
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.WRITE_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	plugins: [
		"./plugins/withHttpPing",
		// iOS 27 does not launch an app without the scene life cycle.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		[
			"expo-splash-screen",
			{ image: "./assets/splash.png", imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
		],
		[
			"expo-audio",
			{
				microphonePermission:
					"Gangway records your voice so that you can compare it with the model. Recordings stay on your phone.",
				enableBackgroundPlayback: false,
				enableBackgroundRecording: false,
			},
		],
		[
			"expo-speech-recognition",
			{
				// The App Store requires this text of every app that links the Speech framework.
				speechRecognitionPermission:
					"Gangway shows which of your words your phone heard. Your speech stays on your phone.",
			},
		],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: "#F59E0B" }],
		["expo-secure-store", { faceIDPermission: false }],
		["expo-localization", { supportedLocales: ["tr", "en"] }],
	],
	extra: {
		apiUrl: process.env.API_URL,
		applicationId: APPLICATION_ID,
		googleClientIds: {
			ios: process.env.GOOGLE_IOS_CLIENT_ID,
			android: process.env.GOOGLE_ANDROID_CLIENT_ID,
		},
	},
};
