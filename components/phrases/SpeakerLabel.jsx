import { useLocale } from "../../hooks/app/useLocale";
import Label from "../ui/Label";

/** Marks a line that the learner hears, and does not say. */
export default function SpeakerLabel({ entry: { speaker, role } }) {
	const { t, language } = useLocale();
	if (speaker !== "partner") return null;
	return (
		<Label color="information">
			{t("phrases.speaker", { role: role?.[language] ?? role?.text ?? t("phrases.partner") })}
		</Label>
	);
}
