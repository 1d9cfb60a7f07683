import { useNavigation } from "@react-navigation/native";
import { PICTURES } from "../../constants/pictures";
import { useLocale } from "../../hooks/app/useLocale";
import { useStrengthenOffer } from "../../hooks/practice/useStrengthenOffer";
import { useNextReviewText } from "../../hooks/review/useDueCards";
import EndScreen from "../ui/EndScreen";
import LinkCard from "../ui/LinkCard";
import PictureTile from "../ui/PictureTile";

/** An EndScreen that says when the next cards come, and offers those that today could not hold. */
export default function ReviewEnd({ children, ...props }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const { overflowCount, summary } = useStrengthenOffer();

	return (
		<EndScreen message={useNextReviewText()} {...props}>
			{children}
			{overflowCount > 0 && (
				<LinkCard
					tone="accent"
					leading={<PictureTile source={PICTURES.strengthen} />}
					title={t("practice.strengthen.title")}
					subtitle={summary}
					onPress={() => navigation.replace("PracticeRound", { kind: "strengthen" })}
				/>
			)}
		</EndScreen>
	);
}
