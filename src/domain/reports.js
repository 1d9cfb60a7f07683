/** @import { Item, ReportReason } from "../../services/api/schema" */

/**
 * Returns the reasons for which `item` can be reported.
 *
 * @param {Partial<Item>} item
 * @returns {ReportReason[]}
 */
export function listReportReasons({ exercise, audioUrl, imageUrl }) {
	return [
		exercise && "answer",
		"translation",
		"text",
		audioUrl && "audio",
		imageUrl && "picture",
		"other",
	].filter(Boolean);
}
