import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import ChoiceCard from "../ui/ChoiceCard";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";

const VISA_WAIT_MONTHS = 6;

export default function PlanChoices({
	priceList: { purchasesAvailable, plans, currency },
	selection,
	onChange,
}) {
	const { t, formatPrice } = useLocale();
	if (!purchasesAvailable) return <Notice message={t("errors.purchases_unavailable")} />;

	return (
		<Stack gap="sm" role="radiogroup">
			{plans
				.filter(({ tier }) => tier === selection.tier)
				.map(({ planMonths, priceMinorUnits }) => (
					<ChoiceCard
						key={planMonths}
						title={`${t("paywall.months", { count: planMonths })} · ${formatPrice(priceMinorUnits, currency)}`}
						subtitle={
							planMonths > 1 &&
							t("paywall.perMonth", { price: formatPrice(priceMinorUnits / planMonths, currency) })
						}
						isSelected={planMonths === selection.planMonths}
						onPress={() => onChange({ planMonths })}
					>
						{planMonths === VISA_WAIT_MONTHS && (
							<AppText variant="label" color="accent">
								{t("paywall.visaWait")}
							</AppText>
						)}
					</ChoiceCard>
				))}
		</Stack>
	);
}
