import { AppError } from "../../src/domain/appError";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";

/** Returns the functions that show a transient message. */
export function useToast() {
	const { translateError } = useLocale();
	const showToast = useAppStore("toast", (state) => state.show);

	function showError(error) {
		if (!(error instanceof AppError)) console.error(error);
		showToast("wrong", translateError(error));
	}

	return { showToast, showError };
}
