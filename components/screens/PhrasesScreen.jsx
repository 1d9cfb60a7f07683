import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { usePhrases } from "../../hooks/phrases/usePhrases";
import SpeakSheet from "../audio/SpeakSheet";
import PhraseRow from "../phrases/PhraseRow";
import PhraseSearchHeader from "../phrases/PhraseSearchHeader";
import CardList from "../ui/CardList";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import StatusView from "../ui/StatusView";

export default function PhrasesScreen() {
	const { t } = useLocale();
	const phrases = usePhrases();
	const { query, filter, results, isLoading, favoriteIds, toggleFavorite } = phrases;
	const [selectedEntry, setSelectedEntry] = useState(null);
	const emptyKey = `phrases.empty.${query.trim() === "" ? filter : "search"}`;

	function renderEntry({ item: entry }) {
		return (
			<PhraseRow
				entry={entry}
				isFavorite={favoriteIds.has(entry.id)}
				onToggleFavorite={() => toggleFavorite(entry.id)}
				onPress={() => setSelectedEntry(entry)}
			/>
		);
	}

	return (
		<Screen hasOwnScroll>
			<CardList
				data={results}
				renderItem={renderEntry}
				ListHeaderComponent={<PhraseSearchHeader phrases={phrases} />}
				ListEmptyComponent={
					isLoading ? (
						<Skeleton heights={[72, 72, 72]} />
					) : (
						<StatusView
							picture="search"
							title={t(`${emptyKey}.title`)}
							message={t(`${emptyKey}.message`)}
						/>
					)
				}
			/>
			{selectedEntry && <SpeakSheet item={selectedEntry} onClose={() => setSelectedEntry(null)} />}
		</Screen>
	);
}
