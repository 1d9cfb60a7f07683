import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/ui/useTheme";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent, behind the parent's other children, with the theme's gradient `name`. */
export default function Gradient({ name }) {
	const { gradients } = useTheme();
	return (
		<LinearGradient
			colors={gradients[name]}
			start={TOP_LEFT}
			end={BOTTOM_RIGHT}
			style={StyleSheet.absoluteFill}
		/>
	);
}
