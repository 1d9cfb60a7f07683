import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { PAID_TIERS } from "../../src/domain/options";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";
import OfferChoices from "./OfferChoices";
import TierFeatures from "./TierFeatures";

/**
 * The two tiers, each with what it gives. Without `onChange` they are only compared. Under large
 * text two cards exceed the screen, so a switch shows one at a time.
 */
export default function TierChoices({ selectedTier, onChange }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();

	function renderTier(tier, isSelected) {
		return (
			<>
				<Row gap="xs" justify="space-between">
					<AppText variant="smallTitle">{t(`tiers.${tier}`)}</AppText>
					{onChange && (
						<Icon
							name={isSelected ? "checkmark-circle" : "ellipse-outline"}
							color={isSelected ? "accent" : "secondaryText"}
						/>
					)}
				</Row>
				<TierFeatures tier={tier} />
			</>
		);
	}

	if (isCompact && onChange) {
		return (
			<Stack gap="sm">
				<SegmentedControl
					label={t("paywall.tier")}
					values={PAID_TIERS}
					getLabel={(tier) => t(`tiers.${tier}`)}
					selectedValue={selectedTier}
					onChange={onChange}
				/>
				<Card>
					<TierFeatures tier={selectedTier} />
				</Card>
			</Stack>
		);
	}
	return (
		<OfferChoices
			label={t("paywall.tier")}
			values={PAID_TIERS}
			selectedValue={selectedTier}
			onChange={onChange}
			renderValue={renderTier}
		/>
	);
}
