import { CommonActions, useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useAction } from "../ui/useAction";
import { useLocale } from "../app/useLocale";
import { useIsOnboarded, useUpdateUser, useUser } from "../app/useUser";

const HOME_ROUTE = { name: "Tabs" };
const GOAL_ROUTE = { name: "Tabs", params: { screen: "Home", params: { asksForGoal: true } } };

/** Returns one onboarding step. Each step is a route, so the back button returns to the last one. */
export function useOnboarding() {
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	const { params } = useRoute();
	const { language: explainLang } = useLocale();
	const user = useUser();
	const isOnboarded = useIsOnboarded();
	const updateUser = useUpdateUser();
	const nextRoutes = useRef([HOME_ROUTE]);
	const { stepIndex, studyLang = user.studyLang, track, position } = params;

	// A sync can also complete onboarding, when another phone has done it.
	useEffect(() => {
		if (isOnboarded && isFocused) navigation.reset({ routes: nextRoutes.current });
	}, [isOnboarded, isFocused, navigation]);

	const [finishOnboarding] = useAction(({ withPlacement }) => {
		nextRoutes.current = [GOAL_ROUTE, ...(withPlacement ? [{ name: "Placement" }] : [])];
		return updateUser({ studyLang, explainLang, track, position });
	});

	/** Stores `choice` in the route of every step, so that it outlives going back. */
	function setChoice(choice) {
		for (const { key } of navigation.getState().routes) {
			navigation.dispatch({ ...CommonActions.setParams(choice), source: key });
		}
	}

	return {
		stepIndex,
		choices: { studyLang, explainLang, track, position },
		setChoice,
		openNextStep: () => navigation.push("Onboarding", { ...params, stepIndex: stepIndex + 1 }),
		finishOnboarding,
	};
}
