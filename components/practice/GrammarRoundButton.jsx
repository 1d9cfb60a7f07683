import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";

/** Starts a round on the grammar of `lessonId`, or of every finished lesson. */
export default function GrammarRoundButton({ lessonId }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	return (
		<Button
			label={t("practice.grammar.start")}
			onPress={() => navigation.navigate("PracticeRound", { kind: "grammar", lessonId })}
		/>
	);
}
