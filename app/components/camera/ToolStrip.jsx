import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { withHaptic } from "../../services/haptics";
import { colors } from "../../theme";
import IconButton from "../ui/IconButton";
import styles from "./ToolStrip.styles";
import HeaderBackButton from "../ui/HeaderBackButton";

export default function ToolStrip({ session, upright }) {
  const [grid, flipH, flipV, fine, canUndo] = useStore(
    session,
    useShallow(({ alignment, fine, history }) => [
      alignment.grid,
      alignment.flipH,
      alignment.flipV,
      fine,
      history.length > 0,
    ]),
  );
  const { nextGrid, flip, toggleFine, undo, reset } = session.getInitialState();
  return (
    <View style={upright ? styles.column : styles.row}>
      <HeaderBackButton />
      <IconButton
        icon={grid === "fine" ? "apps-outline" : "grid-outline"}
        color={grid === "off" ? colors.text : colors.accent}
        label={`Grid: ${grid}`}
        repeatable
        onPress={withHaptic(nextGrid)}
      />
      <IconButton
        icon="swap-horizontal-outline"
        label="Flip horizontal"
        on={flipH}
        onPress={withHaptic(() => flip("flipH"))}
      />
      <IconButton
        icon="swap-vertical-outline"
        label="Flip vertical"
        on={flipV}
        onPress={withHaptic(() => flip("flipV"))}
      />
      <IconButton
        icon="move-outline"
        label="Fine adjust"
        on={fine}
        onPress={withHaptic(toggleFine)}
      />
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        repeatable
        onPress={withHaptic(undo)}
      />
      <IconButton
        testID="reset-alignment"
        icon="refresh-outline"
        label="Reset alignment"
        onPress={withHaptic(reset)}
      />
    </View>
  );
}
