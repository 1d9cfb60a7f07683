import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { DICTATION_TOPICS } from "../../src/domain/practice/dictation";
import Sheet from "../modals/Sheet";
import Button from "../ui/Button";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";

const TOPIC_ICONS = { cabin: "key", price: "cash", time: "time", name: "text" };

/** Starts a dictation on one topic or on all of them. */
export default function DictationSheet({ onClose }) {
	const navigation = useNavigation();
	const { t } = useLocale();

	function startRound(topic) {
		onClose();
		navigation.navigate("PracticeRound", { kind: "numbers", topic });
	}

	return (
		<Sheet
			title={t("practice.numbers.title")}
			footer={<Button label={t("practice.numbers.topics.all")} onPress={() => startRound()} />}
			onClose={onClose}
		>
			<ListGroup>
				{DICTATION_TOPICS.map((topic) => (
					<ListRow
						key={topic}
						icon={TOPIC_ICONS[topic]}
						title={t(`practice.numbers.topics.${topic}`)}
						onPress={() => startRound(topic)}
					/>
				))}
			</ListGroup>
		</Sheet>
	);
}
