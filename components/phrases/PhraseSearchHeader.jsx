import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import IconButton from "../ui/IconButton";
import PageTitle from "../ui/PageTitle";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";
import TextField, { VERBATIM_INPUT_PROPS } from "../ui/TextField";

const FILTERS = ["all", "favorites", "own"];

export default function PhraseSearchHeader({ phrases: { query, setQuery, filter, setFilter } }) {
	const navigation = useNavigation();
	const { t } = useLocale();

	return (
		<Stack style={styles.header}>
			<Row justify="space-between">
				<PageTitle title={t("tabs.Phrases")} />
				<IconButton
					isFilled
					icon="add"
					color="accent"
					label={t("phrases.add")}
					onPress={() => navigation.navigate("PhraseEditor")}
				/>
			</Row>
			<TextField
				{...VERBATIM_INPUT_PROPS}
				icon="search"
				label={t("phrases.search")}
				placeholder={t("phrases.search")}
				returnKeyType="search"
				value={query}
				onChangeText={setQuery}
			>
				{query !== "" && (
					<IconButton
						icon="close-circle"
						size={20}
						color="secondaryText"
						label={t("phrases.clearSearch")}
						onPress={() => setQuery("")}
					/>
				)}
			</TextField>
			<SegmentedControl
				label={t("phrases.filter")}
				values={FILTERS}
				getLabel={(value) => t(`phrases.filters.${value}`)}
				selectedValue={filter}
				onChange={setFilter}
			/>
		</Stack>
	);
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md, paddingBottom: SPACING.xs } });
