import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import AboutScreen from "../components/screens/AboutScreen";
import CertificateScreen from "../components/screens/CertificateScreen";
import CertificatesScreen from "../components/screens/CertificatesScreen";
import CourseScreen from "../components/screens/CourseScreen";
import DownloadsScreen from "../components/screens/DownloadsScreen";
import ExamIntroScreen from "../components/screens/ExamIntroScreen";
import ExamResultScreen from "../components/screens/ExamResultScreen";
import ExamScreen from "../components/screens/ExamScreen";
import GrammarCardScreen from "../components/screens/GrammarCardScreen";
import GrammarScreen from "../components/screens/GrammarScreen";
import InterviewAnswerEditorScreen from "../components/screens/InterviewAnswerEditorScreen";
import InterviewQuestionScreen from "../components/screens/InterviewQuestionScreen";
import InterviewRehearsalScreen from "../components/screens/InterviewRehearsalScreen";
import LessonScreen from "../components/screens/LessonScreen";
import MockInterviewScreen from "../components/screens/MockInterviewScreen";
import MyInterviewScreen from "../components/screens/MyInterviewScreen";
import OnboardingScreen from "../components/screens/OnboardingScreen";
import PaywallScreen from "../components/screens/PaywallScreen";
import PhraseDisplayScreen from "../components/screens/PhraseDisplayScreen";
import PhraseEditorScreen from "../components/screens/PhraseEditorScreen";
import PlacementIntroScreen from "../components/screens/PlacementIntroScreen";
import PlacementScreen from "../components/screens/PlacementScreen";
import PracticeRoundScreen from "../components/screens/PracticeRoundScreen";
import ProgressLoadingScreen from "../components/screens/ProgressLoadingScreen";
import ReviewScreen from "../components/screens/ReviewScreen";
import RolePlayScreen from "../components/screens/RolePlayScreen";
import SettingsScreen from "../components/screens/SettingsScreen";
import SituationScreen from "../components/screens/SituationScreen";
import StudyPlanScreen from "../components/screens/StudyPlanScreen";
import SubscriptionScreen from "../components/screens/SubscriptionScreen";
import WordListScreen from "../components/screens/WordListScreen";
import { useAccountLanguage } from "../hooks/app/useAccountLanguage";
import { useAppStore } from "../hooks/app/useAppContext";
import { useBackgroundSync } from "../hooks/app/useBackgroundSync";
import { usePlaybackLifecycle } from "../hooks/audio/usePlaybackLifecycle";
import { useReminderSchedule } from "../hooks/settings/useReminderSchedule";
import { useIsOnboarded } from "../hooks/app/useUser";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
const SESSION_OPTIONS = { animation: "fade_from_bottom", gestureEnabled: false };

export default function LearnerNavigator() {
	const isOnboarded = useIsOnboarded();
	const isProgressLoaded = useAppStore("progress", (state) => state.isLoaded);
	const [isLoadingSkipped, setIsLoadingSkipped] = useState(false);
	useAccountLanguage();
	useBackgroundSync();
	useReminderSchedule();
	usePlaybackLifecycle();

	if (!isProgressLoaded && !isLoadingSkipped) {
		return <ProgressLoadingScreen onSkip={() => setIsLoadingSkipped(true)} />;
	}
	return (
		<Stack.Navigator
			initialRouteName={isOnboarded ? "Tabs" : "Onboarding"}
			screenOptions={SCREEN_OPTIONS}
		>
			<Stack.Screen
				name="Onboarding"
				component={OnboardingScreen}
				initialParams={{ stepIndex: 0 }}
			/>
			<Stack.Screen name="Tabs" component={TabNavigator} />
			<Stack.Screen name="Course" component={CourseScreen} />
			<Stack.Screen name="Grammar" component={GrammarScreen} />
			<Stack.Screen name="GrammarCard" component={GrammarCardScreen} />
			<Stack.Screen name="MyInterview" component={MyInterviewScreen} />
			<Stack.Screen name="InterviewQuestion" component={InterviewQuestionScreen} />
			<Stack.Screen name="InterviewAnswerEditor" component={InterviewAnswerEditorScreen} />
			<Stack.Screen name="PlacementIntro" component={PlacementIntroScreen} />
			<Stack.Screen name="ExamIntro" component={ExamIntroScreen} />
			<Stack.Screen name="ExamResult" component={ExamResultScreen} />
			<Stack.Screen name="Certificates" component={CertificatesScreen} />
			<Stack.Screen name="Certificate" component={CertificateScreen} />
			<Stack.Screen name="Situation" component={SituationScreen} />
			<Stack.Screen name="PhraseDisplay" component={PhraseDisplayScreen} />
			<Stack.Screen name="PhraseEditor" component={PhraseEditorScreen} />
			<Stack.Screen name="WordList" component={WordListScreen} />
			<Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
			<Stack.Screen name="Downloads" component={DownloadsScreen} />
			<Stack.Screen name="Subscription" component={SubscriptionScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="About" component={AboutScreen} />
			<Stack.Group screenOptions={SESSION_OPTIONS}>
				<Stack.Screen name="Lesson" component={LessonScreen} />
				<Stack.Screen name="RolePlay" component={RolePlayScreen} />
				<Stack.Screen name="Review" component={ReviewScreen} />
				<Stack.Screen name="PracticeRound" component={PracticeRoundScreen} />
				<Stack.Screen name="InterviewRehearsal" component={InterviewRehearsalScreen} />
				<Stack.Screen name="MockInterview" component={MockInterviewScreen} />
				<Stack.Screen name="Placement" component={PlacementScreen} />
				<Stack.Screen name="Exam" component={ExamScreen} />
				<Stack.Screen name="Paywall" component={PaywallScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
}
