import { useController } from "react-hook-form";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useLocale } from "../../hooks/app/useLocale";
import AppText from "./AppText";
import Label from "./Label";
import Stack from "./Stack";
import TextField from "./TextField";

/** A labelled field of a form from `useValidatedForm`, with its error beneath it. */
export default function FormField({ control, name, label, ...inputProps }) {
	const { t, translateError } = useLocale();
	const { field, fieldState } = useController({ control, name });
	const { error } = fieldState;
	const errorText = error && (error.type === "submit" ? translateError(error) : t(error.message));
	useAnnouncement(errorText);

	return (
		<Stack gap="sm">
			<Label>{label}</Label>
			<TextField
				label={label}
				value={field.value}
				onChangeText={field.onChange}
				tone={error && "wrong"}
				{...inputProps}
			/>
			{error && (
				<AppText role="alert" variant="small" color="wrong">
					{errorText}
				</AppText>
			)}
		</Stack>
	);
}
