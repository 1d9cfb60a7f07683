import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import OfferChoices from "./OfferChoices";

/** The lengths of the selected tier with their prices, and what the selected length covers. */
export default function LengthChoices({ priceList, selection, target, onChange }) {
	const { t, formatDate, formatPrice } = useLocale();
	const isCompact = useIsCompact();
	const pricesByMonths = new Map(
		priceList.plans
			.filter(({ tier }) => tier === selection.tier)
			.map(({ planMonths, priceMinorUnits }) => [planMonths, priceMinorUnits]),
	);

	function renderLength(monthCount, isSelected) {
		const price = pricesByMonths.get(monthCount);
		const texts = (
			<>
				<AppText variant="label" color={isSelected ? "accent" : "secondaryText"}>
					{t("paywall.months", { count: monthCount })}
				</AppText>
				<AppText variant="smallStrong">{formatPrice(price, priceList.currency)}</AppText>
				<AppText variant="caption" color="secondaryText">
					{t("paywall.perMonth", { price: formatPrice(price / monthCount, priceList.currency) })}
				</AppText>
			</>
		);
		return isCompact ? (
			<Row wrap gap="sm" justify="space-between">
				{texts}
			</Row>
		) : (
			texts
		);
	}

	function describeCoverage() {
		if (!target) return t("paywall.visaWait");
		return t(target.isCovered ? "paywall.covers" : "paywall.endsBefore", {
			context: target.kind,
			date: formatDate(target.targetDate),
		});
	}

	return (
		<Stack gap="sm">
			<OfferChoices
				label={t("paywall.length")}
				values={[...pricesByMonths.keys()]}
				selectedValue={selection.planMonths}
				onChange={onChange}
				renderValue={renderLength}
			/>
			<AppText variant="label" color={target?.isCovered ? "correct" : "accent"}>
				{describeCoverage()}
			</AppText>
		</Stack>
	);
}
