import { useAppStore } from "../../hooks/app/useAppContext";
import AppText from "./AppText";

/** Text in the study language. */
export default function StudyText(props) {
	const studyLang = useAppStore("progress", (state) => state.progress.user.studyLang);
	return <AppText language={studyLang} {...props} />;
}
