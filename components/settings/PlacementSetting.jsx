import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useNow } from "../../hooks/app/useNow";
import { useUser } from "../../hooks/app/useUser";
import ListRow from "../ui/ListRow";

export default function PlacementSetting() {
	const navigation = useNavigation();
	const { t, formatDateTime } = useLocale();
	const { studyLang, currentLevel: level, placementRetryAt } = useUser();
	const retryAt = placementRetryAt[studyLang];
	const isWaiting = Date.parse(retryAt) > useNow().wallMs;

	return (
		<ListRow
			icon="compass"
			title={t("placement.title")}
			subtitle={
				isWaiting
					? t("placement.retakeOn", { level, date: formatDateTime(retryAt) })
					: t("placement.currentLevel", { level })
			}
			onPress={isWaiting ? undefined : () => navigation.navigate("PlacementIntro")}
		/>
	);
}
