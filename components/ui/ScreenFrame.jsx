import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../hooks/ui/useTheme";

/**
 * A fixed header below the status bar, over `children` that stay clear of the keyboard. A session
 * keeps one frame while each of its steps renders its own ScreenBody.
 */
export default function ScreenFrame({ header, children }) {
	const { colors } = useTheme();
	const { top } = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView
			behavior="padding"
			style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}
		>
			{header}
			{children}
		</KeyboardAvoidingView>
	);
}
