import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { selectIsOnline } from "../../src/stores/connectionStore";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

const EXPLAINED_CODES = ["plan_required", "phrase_limit_reached", "report_limit_reached"];

/** A quiet indicator of the offline state and of unsynced work. It shows nothing when all is well. */
export default function SyncStatus() {
	const { t } = useLocale();
	const isOnline = useAppStore("connection", selectIsOnline);
	const { isLoaded, pendingCount, rejectionCodes, clearRejections } = useAppStore("progress");
	const rejectionSentences = [
		t("sync.rejected", { count: rejectionCodes.length }),
		...EXPLAINED_CODES.filter((code) => rejectionCodes.includes(code)).map((code) =>
			t(`errors.${code}`),
		),
	];
	const parts = [!isOnline && t("sync.offline"), pendingCount > 0 && t("sync.pending")].filter(
		Boolean,
	);

	return (
		<>
			{parts.length > 0 && (
				<Row>
					<Pill
						tone="information"
						icon={isOnline ? "cloud-upload-outline" : "cloud-offline-outline"}
						label={parts.join(" · ")}
					/>
				</Row>
			)}
			{!isLoaded && <Notice icon="cloud-download-outline" message={t("sync.notLoaded")} />}
			{rejectionCodes.length > 0 && (
				<Notice tone="wrong" message={rejectionSentences.join(" ")}>
					<Button variant="link" label={t("common.dismiss")} onPress={clearRejections} />
				</Notice>
			)}
		</>
	);
}
