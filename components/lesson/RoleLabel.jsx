import { useLocale } from "../../hooks/app/useLocale";
import Label from "../ui/Label";

/** Names the speaker of `line`, and marks the learner's own role. */
export default function RoleLabel({ line: { speaker }, roles, ...props }) {
	const { t, language } = useLocale();
	const role = roles[speaker][language] ?? roles[speaker].text;
	if (speaker !== "learner") return <Label {...props}>{role}</Label>;
	return (
		<Label color="information" {...props}>
			{t("dialogue.ownRole", { role })}
		</Label>
	);
}
