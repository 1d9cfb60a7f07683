import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { PlayfairDisplay_700Bold } from "@expo-google-fonts/playfair-display/700Bold";

export const FONTS = {
	"Inter-Regular": Inter_400Regular,
	"Inter-SemiBold": Inter_600SemiBold,
	"Inter-Bold": Inter_700Bold,
	"PlayfairDisplay-Bold": PlayfairDisplay_700Bold,
};
