import { useCourses } from "../../hooks/courses/useCourses";
import { useLocale } from "../../hooks/app/useLocale";
import CourseSections from "../courses/CourseSections";
import LoadingView from "../ui/LoadingView";
import PageTitle from "../ui/PageTitle";
import Screen from "../ui/Screen";

export default function CoursesScreen() {
	const { t } = useLocale();
	const catalog = useCourses();

	return (
		<Screen>
			<PageTitle title={t("tabs.Courses")} />
			{catalog.courses ? <CourseSections {...catalog} /> : <LoadingView resource={catalog} />}
		</Screen>
	);
}
