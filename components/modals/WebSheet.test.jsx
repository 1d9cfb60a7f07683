import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import LanguageProvider from "../../app/LanguageProvider";
import ThemeProvider from "../../app/ThemeProvider";
import { AppContext } from "../../hooks/app/useAppContext";
import { createStores } from "../../src/stores/createStores";
import { createFakeDevice } from "../../tests/support/fakeDevice";
import WebSheet from "./WebSheet";

const INTENT_URL = "intent://pay#Intent;scheme=bank;package=com.example.bank;end";

function openSheet() {
	const { services } = createFakeDevice({ url: "http://localhost", getNow: () => new Date() });
	const finalUrl = services.webSheet.open({
		url: "https://pay.example.com/1",
		returnUrl: "gangway://checkout",
	});
	render(
		<AppContext value={{ services, stores: createStores(services) }}>
			<ThemeProvider>
				<LanguageProvider>
					<WebSheet />
				</LanguageProvider>
			</ThemeProvider>
		</AppContext>,
	);
	return { finalUrl, openUrl: services.links.openUrl };
}

const getNativeView = () => screen.UNSAFE_getByType("RNCWebView");

/** Resolves to whether the native view was told to load `url`. */
async function requestUrl(url) {
	const nativeEvent = { url, lockIdentifier: 1 };
	await act(async () => fireEvent(getNativeView(), "shouldStartLoadWithRequest", { nativeEvent }));
	return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

it("loads a bank's page in the sheet", async () => {
	openSheet();

	expect(await requestUrl("https://bank.example.com/confirm")).toBe(true);
});

it("opens a pop-up in the same view", () => {
	openSheet();

	expect(getNativeView().props).toMatchObject({
		javaScriptCanOpenWindowsAutomatically: true,
		...Platform.select({ android: { setSupportMultipleWindows: false } }),
	});
});

it("closes at the return URL", async () => {
	const { finalUrl } = openSheet();

	await requestUrl("gangway://checkout?status=completed");

	expect(await finalUrl).toBe("gangway://checkout?status=completed");
});

it("opens a bank's app for its intent URL", async () => {
	const { openUrl } = openSheet();

	await requestUrl(INTENT_URL);

	expect(openUrl.mock.calls).toEqual([["bank://pay"]]);
});

it("opens the store page of a bank's app that is not installed", async () => {
	const { openUrl } = openSheet();
	openUrl.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));

	await requestUrl(INTENT_URL);

	expect(openUrl).toHaveBeenLastCalledWith("market://details?id=com.example.bank");
});

it("says so when no app opens the URL", async () => {
	openSheet().openUrl.mockRejectedValue(new Error("Unable to open URL"));

	await requestUrl("bank://pay");

	expect(screen.getByText(/is not on this phone/)).toBeOnTheScreen();
});
