import { Profiler } from "react";

/** The names of the profiled screens in which anything has rendered. */
export const renderedScreenNames = new Set();

/** Returns a replacement for the module of the screen `name`, which records its renders. */
export function profileScreen(name) {
	const { default: Screen } = jest.requireActual(`../../components/screens/${name}`);
	const ProfiledScreen = (props) => (
		<Profiler id={name} onRender={() => renderedScreenNames.add(name)}>
			<Screen {...props} />
		</Profiler>
	);
	return { __esModule: true, default: ProfiledScreen };
}
