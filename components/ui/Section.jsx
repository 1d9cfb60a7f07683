import { Children } from "react";
import Label from "./Label";
import Stack from "./Stack";

export default function Section({ title, children }) {
	if (Children.count(children) === 0) return null;
	return (
		<Stack gap="sm">
			<Label role="heading">{title}</Label>
			{children}
		</Stack>
	);
}
