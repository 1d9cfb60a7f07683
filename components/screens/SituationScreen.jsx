import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import PhraseRow from "../phrases/PhraseRow";
import PhraseSheet from "../phrases/PhraseSheet";
import CardList from "../ui/CardList";
import MediaTile from "../ui/MediaTile";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function SituationScreen({ route }) {
	const { situation } = route.params;
	const { translateField } = useLocale();
	const isCompact = useIsCompact();
	const [selectedEntry, setSelectedEntry] = useState(null);

	const title = (
		<Row style={styles.title}>
			{!isCompact && <MediaTile url={situation.imageUrl} size={56} />}
			<PageTitle
				title={translateField(situation, "explanation")}
				reservedWidth={isCompact ? 40 : 108}
			/>
		</Row>
	);
	return (
		<Screen hasOwnScroll header={<ScreenHeader />}>
			<CardList
				data={situation.phrases}
				renderItem={({ item }) => <PhraseRow entry={item} onSelect={setSelectedEntry} />}
				ListHeaderComponent={title}
			/>
			{selectedEntry && (
				<PhraseSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ title: { paddingBottom: SPACING.sm } });
