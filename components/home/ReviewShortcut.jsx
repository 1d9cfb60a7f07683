import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useNextReviewText } from "../../hooks/review/useDueCards";
import { useLocale } from "../../hooks/app/useLocale";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

const CARDS_PER_MINUTE = 4;

export default function ReviewShortcut({ dueCount }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const nextReviewText = useNextReviewText();
	const minutes = Math.ceil(dueCount / CARDS_PER_MINUTE);

	return (
		<LinkCard
			leading={<PictureTile source={PICTURES.review} />}
			title={t("review.title")}
			subtitle={
				dueCount > 0 ? t("review.dueSummary", { count: dueCount, minutes }) : nextReviewText
			}
			onPress={() => navigation.navigate("Review")}
		/>
	);
}
