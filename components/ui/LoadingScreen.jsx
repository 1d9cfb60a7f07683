import LoadingView from "./LoadingView";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

export default function LoadingScreen({ resource }) {
	return (
		<Screen header={<ScreenHeader />}>
			<LoadingView resource={resource} />
		</Screen>
	);
}
