import { useLocale } from "../../hooks/app/useLocale";
import { useNow } from "../../hooks/app/useNow";
import Notice from "../ui/Notice";

/**
 * Says why the last request may have sent no code, and what to do.
 *
 * @param {{codeRequest: import("../../src/stores/signInStore").CodeRequest}} props
 */
export default function CodeRequestNotice({ codeRequest }) {
	const { t } = useLocale();
	const { outcome, retryAtMs } = codeRequest;
	if (outcome === "rate_limited") return <WaitNotice key={retryAtMs} retryAtMs={retryAtMs} />;
	if (outcome === "unconfirmed") {
		return <Notice tone="accent" icon="cloud-offline" message={t("welcome.unconfirmedHint")} />;
	}
	return null;
}

function WaitNotice({ retryAtMs }) {
	const { t, formatWait } = useLocale();
	const remainingSeconds = (retryAtMs - useNow(1000).wallMs) / 1000;
	const message =
		remainingSeconds > 0
			? t("welcome.waitHint", { wait: formatWait(remainingSeconds) })
			: t("welcome.waitOverHint");
	return <Notice tone="accent" icon="time" message={message} />;
}
