import { useAction } from "../../hooks/ui/useAction";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { selectIsOnline } from "../../src/stores/connectionStore";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import TitledText from "../ui/TitledText";

/** The running download: its progress, or why it is paused. */
export default function DownloadProgress({ installedBytes, queuedBytes, onCancel }) {
	const { t, formatBytes, translateError } = useLocale();
	const isOnline = useAppStore("connection", selectIsOnline);
	const { error, retry } = useAppStore("downloads");
	const [retryDownload] = useAction(retry);
	const status = isOnline ? "downloads.inProgress" : "downloads.waiting";

	return (
		<Card>
			<Row>
				<TitledText
					title={t(error ? "downloads.paused" : status)}
					subtitle={t("downloads.remaining", { size: formatBytes(queuedBytes) })}
				/>
				<IconButton
					icon="close-circle"
					color="secondaryText"
					label={t("downloads.cancel")}
					onPress={onCancel}
				/>
			</Row>
			<Row>
				<ProgressBar value={installedBytes} max={installedBytes + queuedBytes} />
			</Row>
			{error && (
				<Notice tone="wrong" message={translateError(error)}>
					<Button variant="link" label={t("common.retry")} onPress={retryDownload} />
				</Notice>
			)}
		</Card>
	);
}
