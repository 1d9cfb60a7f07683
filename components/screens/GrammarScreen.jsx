import { useLocale } from "../../hooks/app/useLocale";
import { useGrammarCards } from "../../hooks/practice/useGrammarCards";
import BrowseCoursesButton from "../courses/BrowseCoursesButton";
import GrammarRoundButton from "../practice/GrammarRoundButton";
import CardList from "../ui/CardList";
import LinkCard from "../ui/LinkCard";
import LoadingView from "../ui/LoadingView";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SearchField from "../ui/SearchField";
import StatusView from "../ui/StatusView";

export default function GrammarScreen({ navigation }) {
	const { t, language } = useLocale();
	const { search, hasCards, query, setQuery, results } = useGrammarCards();
	const header = <ScreenHeader title={t("practice.grammar.title")} />;

	if (!hasCards) {
		return (
			<Screen header={header} footer={<BrowseCoursesButton />}>
				<StatusView
					picture="grammar"
					title={t("practice.grammar.emptyTitle")}
					message={t("practice.grammar.emptyHint")}
				/>
			</Screen>
		);
	}

	function renderCard({ item: card }) {
		const title = card.item?.grammar.title;
		return (
			<LinkCard
				title={title?.text ?? card.lesson.title}
				subtitle={title ? (title[language] ?? card.lesson.title) : t("practice.grammar.notOnPhone")}
				icon={title ? undefined : "cloud-outline"}
				onPress={() => navigation.navigate("GrammarCard", { lessonId: card.lesson.id })}
			/>
		);
	}

	const emptyView = search.data ? (
		<StatusView
			picture="search"
			title={t("practice.grammar.noMatch")}
			message={t("practice.grammar.noMatchHint")}
		/>
	) : (
		<LoadingView resource={search} heights={[72, 72, 72]} />
	);
	return (
		<Screen hasOwnScroll header={header} footer={query === "" && <GrammarRoundButton />}>
			<CardList
				data={results}
				keyExtractor={({ lesson }) => lesson.id}
				renderItem={renderCard}
				ListHeaderComponent={
					<SearchField label={t("practice.grammar.search")} value={query} onChange={setQuery} />
				}
				ListEmptyComponent={emptyView}
			/>
		</Screen>
	);
}
