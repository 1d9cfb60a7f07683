import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CoursesScreen from "../components/screens/CoursesScreen";
import HomeScreen from "../components/screens/HomeScreen";
import PhrasesScreen from "../components/screens/PhrasesScreen";
import PracticeScreen from "../components/screens/PracticeScreen";
import ProfileScreen from "../components/screens/ProfileScreen";
import TabBar from "../components/ui/TabBar";
import { useReminderTaps } from "../hooks/settings/useReminderTaps";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
	useReminderTaps();

	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false, freezeOnBlur: true }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tabs.Screen name="Home" component={HomeScreen} />
			<Tabs.Screen name="Courses" component={CoursesScreen} />
			<Tabs.Screen name="Practice" component={PracticeScreen} />
			<Tabs.Screen name="Phrases" component={PhrasesScreen} />
			<Tabs.Screen name="Profile" component={ProfileScreen} />
		</Tabs.Navigator>
	);
}
