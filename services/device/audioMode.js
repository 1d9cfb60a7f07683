import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

/**
 * Lets iOS play in silent mode, and record while `allowsRecording`. Android does both by default,
 * and setting any mode there turns the speakerphone on.
 *
 * @param {{allowsRecording: boolean}} mode
 */
export async function setAudioMode({ allowsRecording }) {
	if (Platform.OS === "ios") await setAudioModeAsync({ playsInSilentMode: true, allowsRecording });
}
