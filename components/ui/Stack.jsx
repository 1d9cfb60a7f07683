import { View } from "react-native";
import { SPACING } from "../../constants/theme";

/** Lays `children` out in a column. `gap` names a spacing token; `fill` takes a row's free width. */
export default function Stack({ gap = "md", align, fill, style, ...props }) {
	return (
		<View
			style={[{ gap: SPACING[gap], alignItems: align }, fill && { flex: 1 }, style]}
			{...props}
		/>
	);
}
