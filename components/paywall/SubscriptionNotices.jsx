import { useLocale } from "../../hooks/app/useLocale";
import { useSubscription } from "../../hooks/paywall/useSubscription";
import Notice from "../ui/Notice";

/** Tells a learner who has paid why content is locked. It shows nothing otherwise. */
export default function SubscriptionNotices() {
	const { t } = useLocale();
	const { isUnverified, isPastDue, endedAt, formatEnd } = useSubscription();
	return (
		<>
			{endedAt && (
				<Notice icon="calendar" message={t("subscription.ended", { date: formatEnd(endedAt) })} />
			)}
			{isUnverified && <Notice icon="cloud-offline" message={t("subscription.unverified")} />}
			{isPastDue && <Notice tone="wrong" message={t("subscription.pastDue")} />}
		</>
	);
}
