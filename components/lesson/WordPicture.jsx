import { StyleSheet, useWindowDimensions } from "react-native";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import MediaTile from "../ui/MediaTile";

const COMPACT_HEIGHT = 112;

/** A word's picture across the screen. `heightShare` is its share of the window's height. */
export default function WordPicture({ url, heightShare }) {
	const { height } = useWindowDimensions();
	const size = useIsCompact() ? COMPACT_HEIGHT : height * heightShare;
	return <MediaTile url={url} size={size} style={styles.picture} />;
}

const styles = StyleSheet.create({ picture: { width: "100%" } });
