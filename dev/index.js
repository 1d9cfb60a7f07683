import Constants from "expo-constants";
import { Platform } from "react-native";
import { registerApp } from "../app/registerApp";
import { createServices } from "../services/createServices";
import { readAppConfig } from "../src/config/appConfig";
import { createBrowserServices } from "./browser/browserServices";
import { createFakeBilling } from "./fakeBilling";
import { createFakeGoogleSignIn } from "./fakeGoogleSignIn";

// On a phone, localhost is the phone itself. The API runs on the machine that serves the bundle.
const apiHost = Constants.expoConfig.hostUri?.split(":")[0] ?? "localhost";
const config = readAppConfig();
const apiUrl = config.apiUrl ?? `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const outcome = process.env.EXPO_PUBLIC_CHECKOUT_OUTCOME ?? "completed";
const services = createServices({ ...config, apiUrl });

registerApp({
	...services,
	createBilling: (api) => createFakeBilling({ api, apiUrl, outcome }),
	googleSignIn: createFakeGoogleSignIn("free@example.com"),
	...(Platform.OS === "web" && createBrowserServices(services)),
});
