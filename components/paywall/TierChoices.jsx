import { useLocale } from "../../hooks/app/useLocale";
import { PAID_TIERS } from "../../src/domain/options";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import OfferChoices from "./OfferChoices";

const INCLUDED = { name: "checkmark", color: "correct" };
const ADDED = { name: "add", color: "accent" };
const FEATURE_ICONS = {
	premium: { courses: INCLUDED, interview: INCLUDED, certificates: INCLUDED },
	gold: { premium: INCLUDED, pdf: ADDED, retries: ADDED },
};

/** The two tiers, each with what it gives. Without `onChange` they are only compared. */
export default function TierChoices({ selectedTier, onChange }) {
	const { t } = useLocale();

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
				{Object.entries(FEATURE_ICONS[tier]).map(([feature, icon]) => (
					<Row key={feature} gap="xs" align="flex-start">
						<Icon size={16} {...icon} />
						<AppText variant="caption">{t(`paywall.features.${feature}`)}</AppText>
					</Row>
				))}
			</>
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
