import { useLocale } from "../../hooks/app/useLocale";
import { useSubscription } from "../../hooks/paywall/useSubscription";
import RestoreButton from "../paywall/RestoreButton";
import SubscriptionNotices from "../paywall/SubscriptionNotices";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconText from "../ui/IconText";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

export default function SubscriptionScreen({ navigation }) {
	const { t } = useLocale();
	const { entitlement, isPaid, formatEnd } = useSubscription();

	const footer = (
		<>
			<Button
				label={t(isPaid ? "subscription.extend" : "common.seePlans")}
				onPress={() => navigation.navigate("Paywall", { reason: isPaid ? "extend" : "general" })}
			/>
			<RestoreButton />
		</>
	);
	return (
		<Screen header={<ScreenHeader title={t("subscription.title")} />} footer={footer}>
			<StatusView
				picture="plan"
				title={t(`tiers.${entitlement.tier}`)}
				message={
					isPaid
						? t("subscription.activeUntil", { date: formatEnd(entitlement.periodEnd) })
						: t("subscription.freeSummary")
				}
			>
				<SubscriptionNotices />
				{entitlement.upcomingPeriods.map(({ tier, endsAt }) => (
					<Notice
						key={endsAt}
						icon="calendar"
						message={t("subscription.upcoming", {
							tier: t(`tiers.${tier}`),
							date: formatEnd(endsAt),
						})}
					/>
				))}
				{isPaid && (
					<Card>
						<IconText icon="card" color="accent">
							{t("paywall.prepaid")}
						</IconText>
						<IconText icon="add-circle" color="accent">
							{t("subscription.extensionRule")}
						</IconText>
					</Card>
				)}
			</StatusView>
		</Screen>
	);
}
