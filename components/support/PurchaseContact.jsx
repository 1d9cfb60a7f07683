import { useLocale } from "../../hooks/app/useLocale";
import { usePublicPage } from "../../hooks/support/usePublicPage";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/**
 * The Paywall's main action where the server has no payment provider.
 *
 * @param {{supportEmail: string}} props
 */
export default function PurchaseContact({ supportEmail }) {
	const { t } = useLocale();
	const openPage = usePublicPage();

	return (
		<>
			<AppText selectable variant="caption" color="secondaryText" align="center">
				{t("support.purchaseHint", { email: supportEmail })}
			</AppText>
			<Button icon="mail" label={t("support.contact")} onPress={() => openPage("support")} />
		</>
	);
}
