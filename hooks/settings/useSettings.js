import { useAction } from "../ui/useAction";
import { useAppStore } from "../app/useAppContext";

/** Returns the phone's settings and a function that changes them. */
export function useSettings() {
	const { values, update } = useAppStore("settings");
	const [updateSettings] = useAction(update);
	return { ...values, updateSettings };
}
