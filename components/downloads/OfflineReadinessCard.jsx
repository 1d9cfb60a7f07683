import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useToday } from "../../hooks/app/useNow";
import { useUser } from "../../hooks/app/useUser";
import { useOfflineReadiness } from "../../hooks/downloads/useOfflineReadiness";
import { isJoiningSoon } from "../../src/domain/offlineReadiness";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

/** Home's offer to download everything. It appears only in the week before a joining date. */
export default function OfflineReadinessCard() {
	const user = useUser();
	return isJoiningSoon(user, useToday()) && <ReadinessLink track={user.track} />;
}

function ReadinessLink({ track }) {
	const navigation = useNavigation();
	const { t, formatBytes } = useLocale();
	const { status, unrequestedBytes } = useOfflineReadiness();
	if (status === "unknown") return null;

	return (
		<LinkCard
			tone={status === "ready" ? "correct" : "information"}
			icon={status === "ready" ? "checkmark-circle" : "chevron-forward"}
			leading={<PictureTile source={PICTURES[track]} size={44} />}
			title={t(`readiness.titles.${status}`, { context: track })}
			subtitle={t(`readiness.offers.${status}`, { size: formatBytes(unrequestedBytes) })}
			onPress={() => navigation.navigate("Downloads")}
		/>
	);
}
