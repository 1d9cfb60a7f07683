import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useStudyLang } from "../../hooks/app/useStudyLang";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { MAX_QUERY_LENGTH } from "../../src/domain/phraseSearch";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";
import AddPhraseButton from "./AddPhraseButton";
import MissingVoiceNotice from "./MissingVoiceNotice";

const FILTERS = ["shift", "lessons", "favorites", "own"];

/** The title, search field and filters of Phrases, for `phrases` from `usePhrases`. */
export default function PhraseSearchHeader({ phrases }) {
	const { t } = useLocale();
	const studyLang = useStudyLang();
	const isCompact = useIsCompact();
	const { query, setQuery, filter, setFilter, view, results } = phrases;

	function showOwnPhrases() {
		setQuery("");
		setFilter("own");
	}

	return (
		<Stack style={styles.header}>
			<Row justify="space-between">
				<PageTitle title={t("tabs.Phrases")} />
				<AddPhraseButton onChoose={showOwnPhrases} />
			</Row>
			<SearchField
				label={t("phrases.search")}
				placeholder={t(isCompact ? "phrases.search" : `phrases.searchHints.${studyLang}`)}
				maxLength={MAX_QUERY_LENGTH}
				value={query}
				onChange={setQuery}
			/>
			{view !== "search" && (
				<SegmentedControl
					label={t("phrases.filter")}
					values={FILTERS}
					getLabel={(value) => t(`phrases.filters.${value}`)}
					selectedValue={filter}
					onChange={setFilter}
				/>
			)}
			{view === "own" && results.length > 0 && <MissingVoiceNotice entry={results[0]} />}
		</Stack>
	);
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
