import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { coversDate, getDefaultSelection } from "../../src/domain/paywall";
import { useAppContext, useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useNow, useToday } from "../app/useNow";
import { useResource } from "../app/useResource";
import { useUser } from "../app/useUser";
import { useAction } from "../ui/useAction";
import { useToast } from "../ui/useToast";
import { useSubscription } from "./useSubscription";

const OUTCOME_TONES = {
	confirmed: "correct",
	unconfirmed: "information",
	canceled: "information",
	failed: "wrong",
};

/**
 * Returns the price list, the selected tier and length, and the checkout action. `target` is the
 * learner's date, if one lies ahead.
 *
 * @param {string} reason Why the learner came: a key of `paywall.reasons` in the locales.
 */
export function usePaywall(reason) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { showToast } = useToast();
	const priceList = useResource(useAppContext().learner.billing.getPriceList);
	const purchaseSubscription = useAppStore("entitlement", (state) => state.purchaseSubscription);
	const entitlement = useAppStore("entitlement", (state) => state.cached.entitlement);
	const ownTier = useSubscription().entitlement.tier;
	const user = useUser();
	const nowMs = useNow().wallMs;
	const targetDate = user.targetDate >= useToday() ? user.targetDate : null;
	const [choices, setChoices] = useState({});
	const selection = {
		...getDefaultSelection({ reason, ownTier, entitlement, targetDate, nowMs }),
		...choices,
	};

	const [startCheckout, isCheckingOut] = useAction(async () => {
		// The defaults follow the entitlement, which can change during the checkout.
		setChoices(selection);
		const outcome = await purchaseSubscription(selection.tier, selection.planMonths);
		showToast(OUTCOME_TONES[outcome], t(`paywall.outcomes.${outcome}`));
		const isPaid = outcome === "confirmed" || outcome === "unconfirmed";
		if (isPaid && navigation.isFocused()) navigation.goBack();
	});

	const purchase = { entitlement, nowMs, monthCount: selection.planMonths, localDate: targetDate };
	return {
		priceList,
		selection,
		target: targetDate && { kind: user.targetKind, targetDate, isCovered: coversDate(purchase) },
		changeSelection: (changes) => setChoices({ ...choices, ...changes }),
		startCheckout,
		isCheckingOut,
	};
}
