import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import CardList from "../ui/CardList";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import WordListLayout from "./WordListLayout";

/** The second step of pasting a list, for `wordList` from `useWordListImport`. Bad rows come first. */
export default function WordListPreview({ wordList }) {
	const { t } = useLocale();
	const { phrases, badRows } = wordList.preview;

	function renderRow({ item: { number, reason, cells, textTarget, explanation } }) {
		return (
			<Card tone={reason && "wrong"} style={styles.row}>
				{reason ? (
					<AppText variant="smallStrong">{t(`wordList.reasons.${reason}`, { number })}</AppText>
				) : (
					<AppText variant="strong" language={wordList.studyLang}>
						{textTarget}
					</AppText>
				)}
				<AppText variant="small" color="secondaryText" numberOfLines={2}>
					{reason ? cells.filter(Boolean).join(" | ") : explanation}
				</AppText>
			</Card>
		);
	}

	const footer = (
		<Row gap="sm">
			<IconButton
				isFilled
				icon="create-outline"
				label={t("wordList.edit")}
				onPress={wordList.closePreview}
			/>
			<Button
				fill
				label={t("wordList.save", { count: phrases.length })}
				disabled={phrases.length === 0}
				isPending={wordList.isSaving}
				onPress={wordList.savePhrases}
			/>
		</Row>
	);
	return (
		<ScreenBody hasOwnScroll footer={footer}>
			<CardList
				data={[...badRows, ...phrases]}
				renderItem={renderRow}
				ListHeaderComponent={<WordListLayout wordList={wordList} />}
			/>
		</ScreenBody>
	);
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs, paddingVertical: SPACING.md } });
