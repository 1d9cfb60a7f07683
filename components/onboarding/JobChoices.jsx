import { StyleSheet } from "react-native";
import { PICTURES } from "../../constants/pictures";
import { SPACING } from "../../constants/theme";
import { useLocale } from "../../hooks/app/useLocale";
import { useTheme } from "../../hooks/ui/useTheme";
import { POSITIONS, TRACKS } from "../../src/domain/options";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Row from "../ui/Row";
import Section from "../ui/Section";

const VALUES_BY_FIELD = { track: TRACKS, position: POSITIONS };

export default function JobChoices({ choices, onChange }) {
	const { t } = useLocale();
	const { textScale } = useTheme();

	return Object.entries(VALUES_BY_FIELD).map(([field, values]) => (
		<Section key={field} title={t(`settings.${field}`)}>
			<Row wrap gap="sm" align="stretch" role="radiogroup">
				{values.map((value) => (
					<Card
						key={value}
						role="radio"
						aria-checked={choices[field] === value}
						tone={choices[field] === value ? "accent" : undefined}
						onPress={() => onChange({ [field]: value })}
						style={[styles.choice, { flexBasis: 100 * textScale }]}
					>
						<PictureTile source={PICTURES[value]} />
						<AppText variant="smallStrong" align="center">
							{t(`${field}s.${value}`)}
						</AppText>
					</Card>
				))}
			</Row>
		</Section>
	));
}

const styles = StyleSheet.create({
	choice: {
		flexGrow: 1,
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xs,
		paddingVertical: SPACING.md,
	},
});
