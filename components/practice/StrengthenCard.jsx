import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { RADIUS, SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStrengthenOffer } from "../../hooks/practice/useStrengthenOffer";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Gradient from "../ui/Gradient";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Stack from "../ui/Stack";

const QUESTIONS_PER_MINUTE = 5;

/** Starts a round. With nothing to ask, it leads to the review or to the courses. */
export default function StrengthenCard() {
	const navigation = useNavigation();
	const { t } = useLocale();
	const isCompact = useIsCompact();
	const { summary, questionCount, reviewCount } = useStrengthenOffer();

	function getAction() {
		if (questionCount > 0) {
			const minutes = Math.ceil(questionCount / QUESTIONS_PER_MINUTE);
			return {
				icon: "play",
				label: t("practice.strengthen.start", { count: questionCount, minutes }),
				onPress: () => navigation.navigate("PracticeRound", { kind: "strengthen" }),
			};
		}
		return reviewCount > 0
			? { label: t("practice.strengthen.openReview"), onPress: () => navigation.navigate("Review") }
			: { label: t("common.browseCourses"), onPress: () => navigation.navigate("Courses") };
	}

	return (
		<Stack gap="lg" style={styles.card}>
			<Gradient name="highlight" />
			<Row>
				<Stack fill gap="xs">
					<AppText role="heading" variant="cardTitle" color="onPrimary">
						{t("practice.strengthen.title")}
					</AppText>
					<AppText variant="small" color="onPrimary">
						{summary}
					</AppText>
				</Stack>
				{!isCompact && <PictureTile source={PICTURES.strengthen} size={56} />}
			</Row>
			<Button variant="dark" {...getAction()} />
		</Stack>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACING.xl, borderRadius: RADIUS.xl, overflow: "hidden" },
});
