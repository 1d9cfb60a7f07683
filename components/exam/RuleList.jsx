import Card from "../ui/Card";
import IconText from "../ui/IconText";

/** A test's rules. `icons` maps the name of each rule to its icon. */
export default function RuleList({ icons, getText }) {
	return (
		<Card>
			{Object.entries(icons).map(([rule, icon]) => (
				<IconText key={rule} icon={icon} color="accent">
					{getText(rule)}
				</IconText>
			))}
		</Card>
	);
}
