import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import ConfirmSheet from "../modals/ConfirmSheet";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";

export default function SignOutRow() {
	const { t } = useLocale();
	const signOut = useAppStore("session", (state) => state.signOut);
	const hasUnsyncedWork = useAppStore("progress", (state) => state.pendingCount > 0);
	const sheet = useSheet();

	return (
		<>
			<ListRow icon="log-out" title={t("account.signOut")} onPress={sheet.open} />
			{sheet.isOpen && (
				<ConfirmSheet
					title={t("account.signOutTitle")}
					message={t("account.signOutMessage")}
					confirmLabel={t("account.signOutConfirm")}
					isDestructive={hasUnsyncedWork}
					onConfirm={signOut}
					onClose={sheet.close}
				>
					{hasUnsyncedWork && <Notice tone="wrong" message={t("account.unsyncedWarning")} />}
				</ConfirmSheet>
			)}
		</>
	);
}
