import { useAppContext } from "../app/useAppContext";
import { useAction } from "../ui/useAction";

// The file is in the learner's own storage, so that deleting the account erases it.
const EXPORT_PATH = "gangway-data.json";

/**
 * Returns the action that hands the learner's data to the share sheet, and whether it is pending.
 *
 * @returns {[() => Promise<void>, boolean]}
 */
export function useDataExport() {
	const { services, stores, learner } = useAppContext();
	return useAction(async () => {
		// The export must include the work that is still queued on this phone.
		await stores.progress.getState().sync();
		const data = await learner.api.account.exportData();
		await learner.storage.writeFile(EXPORT_PATH, JSON.stringify(data, null, "\t"));
		await services.links.shareJsonFile(learner.storage.findFileUri(EXPORT_PATH));
	});
}
