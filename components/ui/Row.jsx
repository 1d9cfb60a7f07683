import Stack from "./Stack";

/** Lays `children` out in a row, centred vertically. */
export default function Row({ justify, wrap, style, ...props }) {
	const rowStyle = {
		flexDirection: "row",
		justifyContent: justify,
		flexWrap: wrap ? "wrap" : "nowrap",
	};
	return <Stack align="center" style={[rowStyle, style]} {...props} />;
}
