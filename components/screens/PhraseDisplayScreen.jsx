import { useLocale } from "../../hooks/app/useLocale";
import LargeText from "../phrases/LargeText";
import PhraseSound from "../phrases/PhraseSound";
import AppText from "../ui/AppText";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

/** One phrase in type that a guest can read from a distance. */
export default function PhraseDisplayScreen({ route }) {
	const { entry } = route.params;
	const { translateField } = useLocale();

	return (
		<Screen header={<ScreenHeader isClosable />}>
			<LargeText text={entry.textTarget} />
			<AppText variant="small" color="secondaryText" align="center">
				{translateField(entry, "explanation")}
			</AppText>
			<PhraseSound entry={entry} />
		</Screen>
	);
}
