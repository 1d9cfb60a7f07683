import { useLocale } from "../../hooks/app/useLocale";
import AppText from "../ui/AppText";
import Stack from "../ui/Stack";
import FittedText from "./FittedText";

/** A dialogue line over its meaning. */
export default function LineText({ line }) {
	const { translateField } = useLocale();
	return (
		<Stack gap="xs">
			<FittedText text={line.textTarget} maxVariant="strong" />
			<AppText variant="small" color="secondaryText">
				{translateField(line, "explanation")}
			</AppText>
		</Stack>
	);
}
