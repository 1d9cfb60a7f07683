import { useLocale } from "../../hooks/app/useLocale";
import { usePaywall } from "../../hooks/paywall/usePaywall";
import { PAID_TIERS } from "../../src/domain/options";
import WebSheet from "../modals/WebSheet";
import PlanChoices from "../paywall/PlanChoices";
import RestoreButton from "../paywall/RestoreButton";
import TierComparison from "../paywall/TierComparison";
import Button from "../ui/Button";
import LoadingScreen from "../ui/LoadingScreen";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SegmentedControl from "../ui/SegmentedControl";

export default function PaywallScreen() {
	const { t } = useLocale();
	const { priceList, selection, changeSelection, startCheckout, isCheckingOut } = usePaywall();
	if (!priceList.data) return <LoadingScreen resource={priceList} />;

	const { purchasesAvailable } = priceList.data;
	const checkoutLabel = t("paywall.checkout", {
		tier: t(`tiers.${selection.tier}`),
		duration: t("paywall.months", { count: selection.planMonths }),
	});
	return (
		<Screen
			header={<ScreenHeader isClosable />}
			footer={
				purchasesAvailable && (
					<Button label={checkoutLabel} isPending={isCheckingOut} onPress={startCheckout} />
				)
			}
		>
			<PageTitle title={t("paywall.title")} subtitle={t("paywall.prepaid")} />
			<SegmentedControl
				label={t("paywall.tier")}
				values={PAID_TIERS}
				getLabel={(tier) => t(`tiers.${tier}`)}
				selectedValue={selection.tier}
				onChange={(tier) => changeSelection({ tier })}
			/>
			<PlanChoices priceList={priceList.data} selection={selection} onChange={changeSelection} />
			<TierComparison selectedTier={selection.tier} />
			<RestoreButton />
			<WebSheet />
		</Screen>
	);
}
