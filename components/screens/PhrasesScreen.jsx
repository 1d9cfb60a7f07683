import { useState } from "react";
import { usePhrasebooks } from "../../hooks/phrases/usePhrasebooks";
import { usePhraseLists } from "../../hooks/phrases/usePhraseLists";
import { usePhrases } from "../../hooks/phrases/usePhrases";
import EmptyPhrases from "../phrases/EmptyPhrases";
import PhraseRow from "../phrases/PhraseRow";
import PhraseSearchHeader from "../phrases/PhraseSearchHeader";
import PhraseSheet from "../phrases/PhraseSheet";
import ShiftOverview from "../phrases/ShiftOverview";
import CardList from "../ui/CardList";
import ErrorView from "../ui/ErrorView";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

export default function PhrasesScreen() {
	const phrasebookState = usePhrasebooks();
	const { situations, entries, error, reload } = usePhraseLists(phrasebookState.phrasebookIds);
	const phrases = usePhrases(entries);
	const [selectedEntry, setSelectedEntry] = useState(null);

	function renderContentWithoutRows() {
		if (error) return <ErrorView error={error} onRetry={reload} />;
		if (phrases.view === "shift" && situations)
			return (
				<ShiftOverview
					situations={situations}
					phrasebookState={phrasebookState}
					onSelect={setSelectedEntry}
				/>
			);
		return entries ? <EmptyPhrases view={phrases.view} /> : <Skeleton heights={[72, 72, 72]} />;
	}

	return (
		<Screen hasOwnScroll>
			<CardList
				data={phrases.results}
				renderItem={({ item }) => <PhraseRow entry={item} onSelect={setSelectedEntry} />}
				ListHeaderComponent={<PhraseSearchHeader phrases={phrases} />}
				ListEmptyComponent={renderContentWithoutRows()}
			/>
			{selectedEntry && (
				<PhraseSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
			)}
		</Screen>
	);
}
