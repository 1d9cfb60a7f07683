import { useLocale } from "../../hooks/app/useLocale";
import IconButton from "./IconButton";
import TextField, { VERBATIM_INPUT_PROPS } from "./TextField";

/** A search box with a button that clears it. `label` is also its placeholder. */
export default function SearchField({ label, value, onChange, ...inputProps }) {
	const { t } = useLocale();
	return (
		<TextField
			{...VERBATIM_INPUT_PROPS}
			icon="search"
			label={label}
			placeholder={label}
			returnKeyType="search"
			value={value}
			onChangeText={onChange}
			{...inputProps}
		>
			{value !== "" && (
				<IconButton
					icon="close-circle"
					size={20}
					color="secondaryText"
					label={t("phrases.clearSearch")}
					onPress={() => onChange("")}
				/>
			)}
		</TextField>
	);
}
