import { usePlacementTest } from "../../hooks/exam/usePlacement";
import PlacementTest from "../exam/PlacementTest";
import LoadingScreen from "../ui/LoadingScreen";

export default function PlacementScreen() {
	const placement = usePlacementTest();
	return placement.data ? (
		<PlacementTest placement={placement.data} />
	) : (
		<LoadingScreen resource={placement} />
	);
}
