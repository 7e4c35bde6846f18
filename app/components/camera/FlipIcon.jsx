import Svg, { G, Path } from "react-native-svg";

/** A shape and its mirror image, which Ionicons lacks. `name` is "flipH" or "flipV". */
export default function FlipIcon({ name, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20" aria-hidden>
      <G
        transform={`rotate(${name === "flipV" ? 90 : 0} 10 10)`}
        stroke={color}
        strokeWidth={1.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M10 1.5v17" strokeDasharray="1.4 2.5" />
        <Path d="M7 4.5v11H1.5z" fill={color} />
        <Path d="M13 4.5v11h5.5z" fill="none" />
      </G>
    </Svg>
  );
}
