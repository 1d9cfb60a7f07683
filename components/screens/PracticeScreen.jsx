import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useFinishedLessons } from "../../hooks/practice/useGrammarCards";
import { useMistakeCount } from "../../hooks/practice/useMistakeCount";
import { useSheet } from "../../hooks/ui/useSheet";
import InterviewCard from "../interview/InterviewCard";
import ScreeningRow from "../practice/ScreeningRow";
import DictationSheet from "../practice/DictationSheet";
import StrengthenCard from "../practice/StrengthenCard";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";
import Section from "../ui/Section";

export default function PracticeScreen({ navigation }) {
	const { t } = useLocale();
	const { track } = useUser();
	const mistakeCount = useMistakeCount();
	const grammarCount = useFinishedLessons().length;
	const dictationSheet = useSheet();

	return (
		<Screen>
			<PageTitle title={t("tabs.Practice")} />
			<StrengthenCard />
			<ListGroup>
				<ListRow
					picture="mistakes"
					title={t("practice.mistakes.title")}
					subtitle={t("practice.mistakes.count", { count: mistakeCount })}
					onPress={() => navigation.navigate("PracticeRound", { kind: "mistakes" })}
				/>
				<ListRow
					picture="listening"
					title={t("practice.numbers.title")}
					subtitle={t("practice.numbers.subtitle", { context: track })}
					onPress={dictationSheet.open}
				/>
				<ListRow
					picture="grammar"
					title={t("practice.grammar.title")}
					subtitle={t("practice.grammar.count", { count: grammarCount })}
					onPress={() => navigation.navigate("Grammar")}
				/>
			</ListGroup>
			<Section title={t("courses.getHired")}>
				<InterviewCard />
				<ScreeningRow />
			</Section>
			{dictationSheet.isOpen && <DictationSheet onClose={dictationSheet.close} />}
		</Screen>
	);
}
