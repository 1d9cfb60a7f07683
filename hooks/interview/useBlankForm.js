import { useLayoutEffect, useRef } from "react";
import { blankSchema } from "../../src/domain/formSchemas";
import { useAction } from "../ui/useAction";
import { useDoubleTapGuard } from "../ui/useDoubleTapGuard";
import { useValidatedForm } from "../ui/useValidatedForm";

/**
 * Returns the form of the selected blank. One form serves every blank, so that the sheet stays open
 * from one to the next.
 *
 * @param {ReturnType<typeof import("./useFrameEditor").useFrameEditor>} editor
 */
export function useBlankForm({ answer, selectedBlank, selectBlank, saveSelectedBlank }) {
	const value = answer.blankValues[selectedBlank.id] ?? "";
	const typedValue = selectedBlank.choices.some(({ text }) => text === value) ? "" : value;
	const { isBlocked, blockTaps } = useDoubleTapGuard();
	const selectsNext = useRef(true);

	const { control, submitForm, resetForm, isDirty } = useValidatedForm({
		schema: blankSchema,
		defaultValues: { value: typedValue },
		onSubmit: (values) => saveSelectedBlank(values.value, { selectsNext: selectsNext.current }),
	});
	useLayoutEffect(() => resetForm({ value: typedValue }), [resetForm, selectedBlank, typedValue]);

	function submitValue(options) {
		selectsNext.current = options.selectsNext;
		submitForm();
	}

	const [saveChoice] = useAction(async (text) => {
		if (isBlocked) return;
		blockTaps();
		await saveSelectedBlank(text, { selectsNext: true });
	});

	return {
		control,
		isDirty,
		saveChoice,
		submitForm: () => submitValue({ selectsNext: true }),
		saveAndClose: () => (isDirty ? submitValue({ selectsNext: false }) : selectBlank(undefined)),
	};
}
