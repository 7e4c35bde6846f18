import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { useStore } from "zustand";
import { shortSide } from "../../utils/geometry/alignment";
import styles from "./GridLines.styles";

const cuts = (length, cells) =>
  Array.from(
    { length: cells - 1 },
    (_, at) => Math.floor((length * (at + 1)) / cells) + 0.5,
  );

function linesOf(grid, frame) {
  const { width, height } = frame;
  // The fine grid has square cells, and keeps the thirds among its lines.
  const cells = (length) =>
    grid === "thirds" ? 3 : Math.round((9 * length) / shortSide(frame));
  return [
    ...cuts(width, cells(width)).map((x) => ({
      x1: x,
      y1: 0,
      x2: x,
      y2: height,
    })),
    ...cuts(height, cells(height)).map((y) => ({
      x1: 0,
      y1: y,
      x2: width,
      y2: y,
    })),
  ];
}

/** White lines in a dark halo, to show on sky and in shadow. */
export default function GridLines({ session, frame }) {
  const grid = useStore(session, (state) => state.alignment.grid);
  if (grid === "off") return null;
  const lines = linesOf(grid, frame);
  return (
    <View style={styles.layer}>
      <Svg {...frame}>
        <Path
          d={lines
            .map(({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`)
            .join("")}
          stroke="#000"
          strokeOpacity={0.35}
          strokeWidth={3}
        />
        {lines.map((line) => (
          <Line
            key={`${line.x1},${line.y1}`}
            testID="grid-line"
            {...line}
            stroke="#fff"
            strokeOpacity={0.85}
          />
        ))}
      </Svg>
    </View>
  );
}
