import { useMediaUri } from "../../hooks/downloads/useMediaUri";
import PictureTile from "./PictureTile";

/** A PictureTile of a media `url`. Without the file it shows `fallback`, or nothing. */
export default function MediaTile({ url, fallback, ...props }) {
	const { uri, isUnavailable } = useMediaUri(url);
	if (isUnavailable) return fallback ? <PictureTile source={fallback} {...props} /> : null;
	return <PictureTile source={uri && { uri }} {...props} />;
}
