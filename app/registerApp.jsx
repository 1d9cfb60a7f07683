import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./App";

/** Starts the app on `services`. The splash screen stays until the device's data is loaded. */
export function registerApp(services) {
	preventAutoHideAsync();
	registerRootComponent(function Root() {
		return <App services={services} />;
	});
}
