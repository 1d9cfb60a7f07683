import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

const INCLUDED = { name: "checkmark", color: "correct" };
const ADDED = { name: "add", color: "accent" };
const FEATURE_ICONS = {
	premium: { courses: INCLUDED, interview: INCLUDED, certificates: INCLUDED },
	gold: { premium: INCLUDED, pdf: ADDED, retries: ADDED },
};

export default function TierFeatures({ tier }) {
	const { t } = useLocale();
	return (
		<Stack gap="xs">
			{Object.entries(FEATURE_ICONS[tier]).map(([feature, icon]) => (
				<Row key={feature} gap="xs" align="flex-start">
					<Icon size={16} {...icon} />
					<AppText variant="caption">{t(`paywall.features.${feature}`)}</AppText>
				</Row>
			))}
		</Stack>
	);
}
