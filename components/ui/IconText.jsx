import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

/** A line of small text after an icon. */
export default function IconText({ icon, color, children }) {
	return (
		<Row gap="sm" align="flex-start">
			<Icon name={icon} size={20} color={color} />
			<AppText variant="small">{children}</AppText>
		</Row>
	);
}
