import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useStore } from "zustand";
import { withHaptic } from "../../services/haptics";
import { isBlinking } from "../../stores/camera/overlayDisplay";
import IconButton from "../ui/IconButton";
import AidButton from "./AidButton";
import CameraButton from "./CameraButton";
import NoteButton from "./NoteButton";
import ToolsInForce from "./ToolsInForce";
import styles from "./ToolStrip.styles";

/** The tools that stay at hand during Fine adjust, which takes the others' place. */
function StripTools({ session, ...tool }) {
  const blinking = useStore(session, isBlinking);
  const isFine = useStore(session, (state) => state.fine);
  return (
    <>
      <AidButton
        {...tool}
        icon="pulse-outline"
        word="Blink"
        on={blinking}
        onPress={withHaptic(() => session.changeDisplay("blink"))}
      />
      <AidButton
        {...tool}
        icon="move-outline"
        word="Fine"
        label="Fine adjust"
        on={isFine}
        onPress={withHaptic(session.toggleFine)}
      />
      <AidButton
        {...tool}
        testID="reset-alignment"
        icon="refresh-outline"
        word="Reset"
        label="Reset alignment"
        onPress={withHaptic(session.reset)}
      />
    </>
  );
}

/** A row above the viewfinder, or `columns` beside it. Its two ends stay put as the tools open. */
export default function ToolStrip({
  projectId,
  session,
  columns,
  zoomInfo,
  isOpen,
  onToggle,
  disabled,
}) {
  const navigation = useNavigation();
  const canUndo = useStore(session, (state) => state.history.length > 0);
  const tool = { style: columns && { minHeight: columns.buttonHeight } };
  const group = columns ? styles.wrapping : styles.end;

  return (
    <View
      style={columns ? [styles.columns, { width: columns.width }] : styles.row}
    >
      <View style={group}>
        <CameraButton
          {...tool}
          as={IconButton}
          testID="back"
          icon="chevron-back"
          label="Back"
          repeatable={false}
          onPress={() => navigation.goBack()}
        />
        <NoteButton {...tool} projectId={projectId} />
      </View>
      <View style={columns ? styles.wrapping : styles.middle}>
        {isOpen ? (
          <StripTools {...tool} session={session} disabled={disabled} />
        ) : (
          <ToolsInForce session={session} zoomInfo={zoomInfo} />
        )}
      </View>
      <View style={group}>
        <AidButton
          {...tool}
          icon="arrow-undo-outline"
          word="Undo"
          disabled={disabled || !canUndo}
          onPress={withHaptic(session.undo)}
        />
        <AidButton
          {...tool}
          testID="camera-tools"
          icon={isOpen ? "close" : "options-outline"}
          word="Tools"
          isLit={isOpen}
          aria-expanded={isOpen}
          disabled={disabled && !isOpen}
          onPress={withHaptic(onToggle)}
        />
      </View>
    </View>
  );
}
