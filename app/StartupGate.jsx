import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useCallback, useEffect } from "react";
import ErrorView from "../components/ui/ErrorView";
import Screen from "../components/ui/Screen";
import { FONTS } from "../constants/fonts";
import { useAppContext } from "../hooks/app/useAppContext";
import { useResource } from "../hooks/app/useResource";

/** Renders `children` once the fonts and the device's data are loaded. It makes no request. */
export default function StartupGate({ children }) {
	const { settings, session, signIn } = useAppContext().stores;
	const loadDeviceData = useCallback(
		() =>
			Promise.all([
				loadAsync({ ...FONTS, ...Ionicons.font }),
				settings.getState().load(),
				session.getState().restore(),
				signIn.getState().load(),
			]),
		[settings, session, signIn],
	);
	const { isLoading, error, reload } = useResource(loadDeviceData);

	useEffect(() => {
		if (!isLoading) hideSplashScreen();
	}, [isLoading]);

	if (isLoading) return null;
	if (!error) return children;
	return (
		<Screen>
			<ErrorView error={error} onRetry={reload} />
		</Screen>
	);
}
