import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import ErrorBoundary from "../components/ui/ErrorBoundary";
import Toast from "../components/ui/Toast";
import { AppContext } from "../hooks/app/useAppContext";
import { createStores } from "../src/stores/createStores";
import LanguageProvider from "./LanguageProvider";
import RootNavigator from "./RootNavigator";
import StartupGate from "./StartupGate";
import ThemeProvider from "./ThemeProvider";

export default function App({ services }) {
	const [deviceStores] = useState(() => createStores(services));
	const learner = useStore(deviceStores.session, (state) => state.learner);
	const stores = { ...deviceStores, ...learner?.stores };

	useEffect(() => deviceStores.connection.getState().watchDevice(), [deviceStores]);
	useEffect(() => deviceStores.session.getState().startRevocations(), [deviceStores]);

	return (
		<AppContext value={{ services, stores, learner }}>
			<SafeAreaProvider>
				<ThemeProvider>
					<LanguageProvider>
						<ErrorBoundary>
							<StartupGate>
								<RootNavigator />
							</StartupGate>
						</ErrorBoundary>
						<Toast />
					</LanguageProvider>
				</ThemeProvider>
			</SafeAreaProvider>
		</AppContext>
	);
}
