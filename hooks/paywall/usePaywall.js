import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useAction } from "../ui/useAction";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useResource } from "../app/useResource";
import { useToast } from "../ui/useToast";

const DEFAULT_SELECTION = { tier: "premium", planMonths: 6 };
const OUTCOME_TONES = {
	confirmed: "correct",
	unconfirmed: "information",
	canceled: "information",
	failed: "wrong",
};

/** Returns the price list, the selected plan and the checkout action. */
export function usePaywall() {
	const navigation = useNavigation();
	const { params } = useRoute();
	const { t } = useLocale();
	const { showToast } = useToast();
	const priceList = useResource(useAppContext().learner.billing.getPlans);
	const purchasePlan = useAppStore("entitlement", (state) => state.purchasePlan);
	const [selection, setSelection] = useState({ ...DEFAULT_SELECTION, ...params });

	const [startCheckout, isCheckingOut] = useAction(async () => {
		const outcome = await purchasePlan(selection.tier, selection.planMonths);
		showToast(OUTCOME_TONES[outcome], t(`paywall.outcomes.${outcome}`));
		const isPaid = outcome === "confirmed" || outcome === "unconfirmed";
		if (isPaid && navigation.isFocused()) navigation.goBack();
	});

	return {
		priceList,
		selection,
		changeSelection: (changes) => setSelection({ ...selection, ...changes }),
		startCheckout,
		isCheckingOut,
	};
}
