import ScreenBody from "./ScreenBody";
import ScreenFrame from "./ScreenFrame";

/** Every screen: a fixed `header` over a ScreenBody, which takes the other props. */
export default function Screen({ header, ...bodyProps }) {
	return (
		<ScreenFrame header={header}>
			<ScreenBody isHeaderless={!header} {...bodyProps} />
		</ScreenFrame>
	);
}
