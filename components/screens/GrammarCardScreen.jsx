import { useLesson } from "../../hooks/lesson/useLesson";
import { findGrammarItem } from "../../src/domain/lessonItems";
import GrammarCard from "../lesson/GrammarCard";
import GrammarRoundButton from "../practice/GrammarRoundButton";
import ReportButton from "../report/ReportButton";
import HeaderActions from "../ui/HeaderActions";
import LoadingScreen from "../ui/LoadingScreen";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";

export default function GrammarCardScreen({ route }) {
	const { lessonId } = route.params;
	const lesson = useLesson(lessonId);
	if (!lesson.data) return <LoadingScreen resource={lesson} />;

	const card = findGrammarItem(lesson.data);
	return (
		<Screen
			showsOverflow
			header={
				<ScreenHeader>
					<HeaderActions>
						<ReportButton items={[card]} />
					</HeaderActions>
				</ScreenHeader>
			}
			footer={<GrammarRoundButton lessonId={lessonId} />}
		>
			<GrammarCard item={card} lessonItems={lesson.data.items} />
		</Screen>
	);
}
