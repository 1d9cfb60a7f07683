import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { hasSubscription } from "../../src/domain/access";
import ConfirmSheet from "../modals/ConfirmSheet";
import IconText from "../ui/IconText";
import ListRow from "../ui/ListRow";

export default function DeleteAccountRow() {
	const { t, formatDate } = useLocale();
	const deleteAccount = useAppStore("session", (state) => state.deleteAccount);
	const { entitlement, refreshedAtMs } = useAppStore("entitlement", (state) => state.cached);
	const certificateCount = useAppStore(
		"certificates",
		({ list }) => list?.certificates.length ?? 0,
	);
	const sheet = useSheet();

	const paidPeriods = hasSubscription(entitlement, refreshedAtMs)
		? [{ tier: entitlement.tier, endsAt: entitlement.periodEnd }, ...entitlement.upcomingPeriods]
		: [];
	const losses = [
		t("account.losses.progress"),
		...paidPeriods.map(({ tier, endsAt }) =>
			t("account.losses.plan", { tier: t(`tiers.${tier}`), date: formatDate(endsAt) }),
		),
		certificateCount > 0 && t("account.losses.certificates", { count: certificateCount }),
	].filter(Boolean);

	return (
		<>
			<ListRow icon="trash" iconColor="wrong" title={t("account.delete")} onPress={sheet.open} />
			{sheet.isOpen && (
				<ConfirmSheet
					isDestructive
					title={t("account.deleteTitle")}
					message={t("account.deleteMessage")}
					confirmLabel={t("account.deleteConfirm")}
					onConfirm={deleteAccount}
					onClose={sheet.close}
				>
					{losses.map((loss) => (
						<IconText key={loss} icon="close-circle" color="wrong">
							{loss}
						</IconText>
					))}
				</ConfirmSheet>
			)}
		</>
	);
}
