import LinkCard from "./LinkCard";

/** One option of a single choice. */
export default function ChoiceCard({ isSelected, ...props }) {
	return (
		<LinkCard
			role="radio"
			aria-checked={isSelected}
			tone={isSelected ? "accent" : undefined}
			icon={isSelected ? "checkmark-circle" : "ellipse-outline"}
			{...props}
		/>
	);
}
