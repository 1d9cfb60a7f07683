import { joiResolver } from "@hookform/resolvers/joi";
import { useForm } from "react-hook-form";

/**
 * Sets up a form whose rules come from a joi `schema`. When `onSubmit` fails, the typed text stays
 * and the error appears beside the last field.
 *
 * @param {{schema: import("joi").Schema, defaultValues: object, onSubmit: (values: object) => Promise<void>}} options
 */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
	const { control, handleSubmit, setError, clearErrors, reset, formState } = useForm({
		defaultValues,
		resolver: joiResolver(schema),
	});
	const { isSubmitting, isDirty } = formState;

	const validateAndSubmit = handleSubmit(async (values) => {
		try {
			await onSubmit(values);
		} catch ({ code, retrySeconds }) {
			setError(Object.keys(defaultValues).at(-1), { type: "submit", code, retrySeconds });
		}
	});

	function submitForm() {
		if (!isSubmitting) validateAndSubmit();
	}

	return { control, submitForm, resetForm: reset, clearErrors, isSubmitting, isDirty };
}
