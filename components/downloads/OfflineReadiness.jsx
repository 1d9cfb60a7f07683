import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { sumBytes } from "../../src/domain/downloadQueue";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Notice from "../ui/Notice";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Skeleton from "../ui/Skeleton";
import Stack from "../ui/Stack";

/** Whether the learner's job works offline, for a `readiness` from `useOfflineReadiness`. */
export default function OfflineReadiness({ readiness }) {
	const navigation = useNavigation();
	const { t, translateError } = useLocale();
	const { track } = useUser();
	const isCompact = useIsCompact();
	const { status, error, parts, lockedCount } = readiness;

	if (status === "unknown" && !error) return <Skeleton heights={[220]} />;
	if (status === "unknown")
		return (
			<Notice message={translateError(error)}>
				<Button variant="link" label={t("common.retry")} onPress={readiness.reload} />
			</Notice>
		);

	const isReady = status === "ready";
	return (
		<>
			<Card tone={isReady ? "correct" : undefined}>
				<Row>
					{!isCompact && <PictureTile source={PICTURES[track]} size={56} />}
					<Stack fill gap="xs">
						<AppText role="heading" variant="smallTitle">
							{t(`readiness.titles.${status}`, { context: track })}
						</AppText>
						<AppText variant="small" color="secondaryText">
							{t(`readiness.messages.${status}`, { context: lockedCount > 0 ? "free" : undefined })}
						</AppText>
					</Stack>
				</Row>
				{!isReady && parts.map((part) => <PartRow key={part.course?.id ?? "cards"} {...part} />)}
			</Card>
			{lockedCount > 0 && (
				<Notice icon="lock-closed" message={t("readiness.locked")}>
					<Button
						variant="link"
						label={t("common.seePlans")}
						onPress={() => navigation.navigate("Paywall")}
					/>
				</Notice>
			)}
		</>
	);
}

function PartRow({ course, jobs }) {
	const { t, translateField, formatBytes } = useLocale();
	const isComplete = jobs.length === 0;
	return (
		<Row accessible gap="sm">
			<Icon
				name={isComplete ? "checkmark-circle" : "cloud-download-outline"}
				size={20}
				color={isComplete ? "correct" : "secondaryText"}
			/>
			<Stack fill>
				<AppText variant="small">
					{course ? translateField(course, "title") : t("downloads.cardMedia")}
				</AppText>
			</Stack>
			<AppText variant="small" color="secondaryText">
				{isComplete ? t("readiness.partComplete") : formatBytes(sumBytes(jobs))}
			</AppText>
		</Row>
	);
}
