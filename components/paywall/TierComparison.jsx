import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useTheme } from "../../hooks/ui/useTheme";
import { PAID_TIERS } from "../../src/domain/options";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

const TIERS_BY_FEATURE = {
	positions: PAID_TIERS,
	levels: PAID_TIERS,
	interview: PAID_TIERS,
	certificates: PAID_TIERS,
	pdf: ["gold"],
	retries: ["gold"],
};

/** A table of what each tier includes. Under large text it shows the selected tier's column only. */
export default function TierComparison({ selectedTier }) {
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { textScale } = useTheme();
	const columns = isCompact ? [selectedTier] : PAID_TIERS;
	const columnStyle = !isCompact && { minWidth: 58 * textScale };

	return (
		<Card>
			{!isCompact && (
				<Row gap="xs" justify="flex-end">
					{columns.map((tier) => (
						<AppText
							key={tier}
							variant="label"
							color={tier === selectedTier ? "accent" : "secondaryText"}
							align="center"
							style={columnStyle}
						>
							{t(`tiers.${tier}`)}
						</AppText>
					))}
				</Row>
			)}
			{Object.entries(TIERS_BY_FEATURE).map(([feature, tiers]) => (
				<Row key={feature} gap="xs">
					<Stack fill>
						<AppText variant="small">{t(`paywall.features.${feature}`)}</AppText>
					</Stack>
					{columns.map((tier) => {
						const isIncluded = tiers.includes(tier);
						return (
							<Stack
								key={tier}
								align="center"
								accessible
								aria-label={t(isIncluded ? "paywall.included" : "paywall.excluded", {
									tier: t(`tiers.${tier}`),
								})}
								style={columnStyle}
							>
								<Icon
									name={isIncluded ? "checkmark-circle" : "remove"}
									size={20}
									color={isIncluded ? "correct" : "secondaryText"}
								/>
							</Stack>
						);
					})}
				</Row>
			))}
		</Card>
	);
}
