import { useState } from "react";
import { reportSchema } from "../../src/domain/formSchemas";
import { selectIsOnline } from "../../src/stores/connectionStore";
import { useAppStore } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useToast } from "../ui/useToast";
import { useValidatedForm } from "../ui/useValidatedForm";

/**
 * Holds the reason and the note of a report. Submitting queues it, so it works offline.
 *
 * @param {string | undefined} itemId
 * @param {() => void} onQueued
 */
export function useReportForm(itemId, onQueued) {
	const { t } = useLocale();
	const { showToast } = useToast();
	const recordEvent = useAppStore("progress", (state) => state.recordEvent);
	const isOnline = useAppStore("connection", selectIsOnline);
	const [reason, setReason] = useState();

	const form = useValidatedForm({
		schema: reportSchema,
		defaultValues: { note: "" },
		async onSubmit({ note }) {
			await recordEvent("problem_reported", { itemId, reason, note });
			showToast("correct", t(isOnline ? "report.sent" : "report.queued"));
			onQueued();
		},
	});
	return { ...form, reason, setReason };
}
