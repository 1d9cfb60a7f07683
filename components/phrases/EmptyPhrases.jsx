import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import BrowseCoursesButton from "../courses/BrowseCoursesButton";
import Button from "../ui/Button";
import StatusView from "../ui/StatusView";

/** @param {{view: "shift" | "lessons" | "favorites" | "own" | "search"}} props */
export default function EmptyPhrases({ view }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	return (
		<StatusView
			picture={view === "search" ? "search" : "dialogue"}
			title={t(`phrases.empty.${view}.title`)}
			message={t(`phrases.empty.${view}.message`)}
		>
			{view === "lessons" && <BrowseCoursesButton />}
			{view === "own" && (
				<Button
					variant="secondary"
					icon="clipboard-outline"
					label={t("wordList.title")}
					onPress={() => navigation.navigate("WordList")}
				/>
			)}
		</StatusView>
	);
}
