import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import WelcomeScreen from "../components/screens/WelcomeScreen";
import { useAppContext } from "../hooks/app/useAppContext";
import { useTheme } from "../hooks/ui/useTheme";
import LearnerNavigator from "./LearnerNavigator";

export default function RootNavigator() {
	const { learner } = useAppContext();
	const { scheme, colors } = useTheme();
	if (!learner) return <WelcomeScreen />;

	const navigationTheme = {
		...DefaultTheme,
		dark: scheme === "dark",
		colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
	};
	return (
		<NavigationContainer theme={navigationTheme}>
			<LearnerNavigator />
		</NavigationContainer>
	);
}
