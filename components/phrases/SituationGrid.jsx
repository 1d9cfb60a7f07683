import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import MediaTile from "../ui/MediaTile";
import Row from "../ui/Row";
import Section from "../ui/Section";

/** Two columns of situations, or one under large text. */
export default function SituationGrid({ title, situations }) {
	const navigation = useNavigation();
	const { translateField } = useLocale();
	const isCompact = useIsCompact();
	if (situations.length === 0) return null;

	const fillsRow = (index) => isCompact || (index === situations.length - 1 && index % 2 === 0);
	return (
		<Section title={title}>
			<Row wrap gap="sm" align="stretch">
				{situations.map((situation, index) => (
					<Card
						key={situation.id}
						onPress={() => navigation.navigate("Situation", { situation })}
						style={[styles.tile, fillsRow(index) && styles.wideTile]}
					>
						<MediaTile url={situation.imageUrl} fallback={PICTURES.dialogue} size={40} />
						<AppText variant="smallStrong">{translateField(situation, "explanation")}</AppText>
					</Card>
				))}
			</Row>
		</Section>
	);
}

const styles = StyleSheet.create({
	tile: { flexGrow: 1, flexBasis: "40%", gap: SPACING.sm, padding: SPACING.md },
	wideTile: { flexBasis: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
