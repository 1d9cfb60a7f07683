import { useLocale } from "../../hooks/app/useLocale";
import { usePaywall } from "../../hooks/paywall/usePaywall";
import WebSheet from "../modals/WebSheet";
import LengthChoices from "../paywall/LengthChoices";
import PaywallReason from "../paywall/PaywallReason";
import RestoreButton from "../paywall/RestoreButton";
import SubscriptionNotices from "../paywall/SubscriptionNotices";
import TierChoices from "../paywall/TierChoices";
import PageLinks from "../support/PageLinks";
import PurchaseContact from "../support/PurchaseContact";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Skeleton from "../ui/Skeleton";
import Stack from "../ui/Stack";

/**
 * The route says why the learner came: with the `courseId` of a locked course or lesson, or with a
 * `reason` that is a key of `paywall.reasons` in the locales.
 */
export default function PaywallScreen({ route }) {
	const { t, translateError, formatPrice } = useLocale();
	const { reason = "general", courseId } = route.params ?? {};
	const { priceList, selection, target, changeSelection, startCheckout, isCheckingOut } =
		usePaywall(reason);

	const checkoutLabel = t("paywall.checkout", {
		tier: t(`tiers.${selection.tier}`),
		duration: t("paywall.months", { count: selection.planMonths }),
	});
	const hasNoProvider = priceList.data?.purchasesAvailable === false;
	const selectedPrice = priceList.data?.plans.find(
		({ tier, planMonths }) => tier === selection.tier && planMonths === selection.planMonths,
	);
	const checkoutControls = selectedPrice && (
		<>
			<Button label={checkoutLabel} isPending={isCheckingOut} onPress={startCheckout} />
			<AppText variant="caption" color="secondaryText" align="center">
				{t("paywall.total", {
					price: formatPrice(selectedPrice.priceMinorUnits, priceList.data.currency),
				})}
			</AppText>
		</>
	);
	const footer = hasNoProvider ? (
		<PurchaseContact supportEmail={priceList.data.supportEmail} />
	) : (
		checkoutControls
	);
	return (
		<Screen showsOverflow header={<ScreenHeader isClosable />} footer={footer}>
			<Stack>
				<PaywallReason reason={reason} courseId={courseId}>
					<SubscriptionNotices />
					{hasNoProvider ? (
						<TierChoices />
					) : (
						<TierChoices
							selectedTier={selection.tier}
							onChange={(tier) => changeSelection({ tier })}
						/>
					)}
					{priceList.isLoading && <Skeleton heights={[92]} />}
					{priceList.error && (
						<Notice icon="cloud-offline" message={translateError(priceList.error)}>
							<Button variant="link" label={t("common.retry")} onPress={priceList.reload} />
						</Notice>
					)}
					{priceList.data?.purchasesAvailable && (
						<LengthChoices
							priceList={priceList.data}
							selection={selection}
							target={target}
							onChange={(planMonths) => changeSelection({ planMonths })}
						/>
					)}
				</PaywallReason>
				<AppText variant="caption" color="secondaryText">
					{t("paywall.certificateCondition")}
				</AppText>
				{!hasNoProvider && <RestoreButton />}
				<PageLinks />
			</Stack>
			<WebSheet />
		</Screen>
	);
}
