import { useAction } from "../../hooks/ui/useAction";
import { useAppContext } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useToast } from "../../hooks/ui/useToast";
import { hasSubscription } from "../../src/domain/access";
import Button from "../ui/Button";

export default function RestoreButton() {
	const { t } = useLocale();
	const { showToast } = useToast();
	const { entitlement } = useAppContext().stores;
	const [restorePurchases, isPending] = useAction(async () => {
		await entitlement.getState().restore();
		const { cached } = entitlement.getState();
		if (hasSubscription(cached.entitlement, cached.refreshedAtMs))
			showToast("correct", t("paywall.outcomes.confirmed"));
		else showToast("information", t("paywall.nothingToRestore"));
	});

	return (
		<Button
			variant="link"
			label={t("paywall.restore")}
			isPending={isPending}
			onPress={restorePurchases}
		/>
	);
}
