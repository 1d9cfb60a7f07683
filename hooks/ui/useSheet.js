import { useState } from "react";

/** Returns whether a sheet is open, and the functions that open and close it. */
export function useSheet() {
	const [isOpen, setIsOpen] = useState(false);
	return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
