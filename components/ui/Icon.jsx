import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../hooks/ui/useTheme";

export default function Icon({ name, size = 22, color = "text" }) {
	const { colors } = useTheme();
	return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
