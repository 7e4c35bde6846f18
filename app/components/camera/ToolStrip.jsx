import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import { colors, TOUCH } from "../../theme";
import IconButton from "../ui/IconButton";
import CameraButton from "./CameraButton";
import ControlText from "./ControlText";
import styles from "./ToolStrip.styles";

/** The tools for now and then: a row above the viewfinder, or `columns` beside it. */
export default function ToolStrip({ session, columns, disabled }) {
  const navigation = useNavigation();
  const grid = useStore(session, (state) => state.alignment.grid);
  const flipH = useStore(session, (state) => state.alignment.flipH);
  const flipV = useStore(session, (state) => state.alignment.flipV);
  const isFine = useStore(session, (state) => state.fine);
  const canUndo = useStore(session, (state) => state.history.length > 0);
  const height = columns && {
    minHeight: Math.min(columns.buttonHeight, 2 * TOUCH),
  };
  const tool = { as: IconButton, session, disabled, size: 22, style: height };

  return (
    <View
      style={columns ? [styles.columns, { width: columns.width }] : styles.row}
    >
      <CameraButton
        {...tool}
        testID="back"
        icon="chevron-back"
        label="Back"
        disabled={false}
        repeatable={false}
        onPress={() => navigation.goBack()}
      />
      <CameraButton
        {...tool}
        icon={grid === "fine" ? "apps-outline" : "grid-outline"}
        color={grid === "off" ? colors.text : colors.accent}
        label={`Grid: ${grid}`}
        onPress={withHaptic(session.nextGrid)}
      />
      <CameraButton
        {...tool}
        icon="swap-horizontal-outline"
        label="Flip horizontal"
        on={flipH}
        onPress={withHaptic(() => session.flip("flipH"))}
      />
      <CameraButton
        {...tool}
        icon="swap-vertical-outline"
        label="Flip vertical"
        on={flipV}
        onPress={withHaptic(() => session.flip("flipV"))}
      />
      <CameraButton
        {...tool}
        icon="move-outline"
        label="Fine adjust"
        on={isFine}
        onPress={withHaptic(session.toggleFine)}
      />
      <CameraButton
        {...tool}
        icon="arrow-undo-outline"
        label="Undo"
        disabled={disabled || !canUndo}
        onPress={withHaptic(session.undo)}
      />
      <CameraButton
        session={session}
        testID="reset-alignment"
        label="Reset alignment"
        disabled={disabled}
        style={[styles.reset, height]}
        onPress={withHaptic(session.reset)}
      >
        <ControlText allowFontScaling={false} style={styles.word}>
          Reset
        </ControlText>
      </CameraButton>
    </View>
  );
}
