import { File } from "expo-file-system";

/** @param {string} uri */
export function deleteRecording(uri) {
	const file = new File(uri);
	if (file.exists) file.delete();
}
