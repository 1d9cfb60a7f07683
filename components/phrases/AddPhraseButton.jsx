import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import Sheet from "../modals/Sheet";
import IconButton from "../ui/IconButton";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";

/** Offers the two ways to add own phrases. `onChoose` runs before either opens. */
export default function AddPhraseButton({ onChoose }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const sheet = useSheet();

	function openScreen(routeName) {
		sheet.close();
		onChoose();
		navigation.navigate(routeName);
	}

	return (
		<>
			<IconButton
				isFilled
				icon="add"
				color="accent"
				label={t("phrases.addOwn")}
				onPress={sheet.open}
			/>
			{sheet.isOpen && (
				<Sheet title={t("phrases.addOwn")} onClose={sheet.close}>
					<ListGroup>
						<ListRow
							icon="create-outline"
							title={t("phrases.add")}
							subtitle={t("phrases.addHint")}
							onPress={() => openScreen("PhraseEditor")}
						/>
						<ListRow
							icon="clipboard-outline"
							title={t("wordList.title")}
							subtitle={t("wordList.source")}
							onPress={() => openScreen("WordList")}
						/>
					</ListGroup>
				</Sheet>
			)}
		</>
	);
}
