import { useAccess } from "../../hooks/courses/useAccess";
import { useAppStore } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import { useNow } from "../../hooks/app/useNow";
import { getEntitlementAt } from "../../src/domain/access";
import RestoreButton from "../paywall/RestoreButton";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconText from "../ui/IconText";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

export default function SubscriptionScreen({ navigation }) {
	const { t, formatDate } = useLocale();
	const cached = useAppStore("entitlement", (state) => state.cached);
	const entitlement = getEntitlementAt(cached.entitlement, useNow().wallMs);
	const isPaid = entitlement.tier !== "free";
	const isUnverified = useAccess().tier === "free" && isPaid;

	const footer = (
		<>
			<Button
				label={t(isPaid ? "subscription.extend" : "common.seePlans")}
				onPress={() => navigation.navigate("Paywall")}
			/>
			<RestoreButton />
		</>
	);
	return (
		<Screen header={<ScreenHeader title={t("subscription.title")} />} footer={footer}>
			<StatusView
				picture="plan"
				title={t(`tiers.${isPaid ? entitlement.tier : "free"}`)}
				message={
					isPaid
						? t("subscription.activeUntil", { date: formatDate(entitlement.periodEnd) })
						: t("subscription.freeSummary")
				}
			>
				{isUnverified && <Notice icon="cloud-offline" message={t("subscription.unverified")} />}
				{cached.entitlement.status === "past_due" && (
					<Notice tone="wrong" message={t("subscription.pastDue")} />
				)}
				{entitlement.upcomingPeriods.map(({ tier, endsAt }) => (
					<Notice
						key={endsAt}
						icon="calendar"
						message={t("subscription.upcoming", {
							tier: t(`tiers.${tier}`),
							date: formatDate(endsAt),
						})}
					/>
				))}
				<Card>
					<IconText icon="card" color="accent">
						{t("paywall.prepaid")}
					</IconText>
					<IconText icon="add-circle" color="accent">
						{t("subscription.extensionRule")}
					</IconText>
				</Card>
			</StatusView>
		</Screen>
	);
}
