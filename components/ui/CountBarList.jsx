import AppText from "./AppText";
import Card from "./Card";
import CountBar from "./CountBar";
import Stack from "./Stack";

/** A card of named progress bars, from `rows` of `{label, value, max}`. */
export default function CountBarList({ rows }) {
	return (
		<Card>
			{rows.map(({ label, value, max }, index) => (
				<Stack key={index} gap="xs">
					<AppText variant="smallStrong">{label}</AppText>
					<CountBar value={value} max={max} />
				</Stack>
			))}
		</Card>
	);
}
