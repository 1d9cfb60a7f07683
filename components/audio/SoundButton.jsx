import Button from "../ui/Button";

/** A labelled button that plays a `sound` from `useSound`, and stops it while it plays. */
export default function SoundButton({ sound, icon = "volume-medium", ...props }) {
	const { isReady, playingRate, play, stop } = sound;
	return (
		<Button
			variant="secondary"
			icon={playingRate ? "stop" : icon}
			disabled={!isReady}
			onPress={playingRate ? stop : play}
			{...props}
		/>
	);
}
