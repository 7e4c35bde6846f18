import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useRef } from "react";
import EmptyState from "../components/ui/EmptyState";
import Screen from "../components/ui/Screen";
import useCapture from "../hooks/projects/useCapture";
import useFileUri from "../hooks/useFileUri";
import { describeError } from "../utils/errors";
import { formatDateTime } from "../utils/text";
import styles from "./VideoScreen.styles";

const Unplayable = ({ reason }) => (
  <EmptyState title="The video cannot be played" text={reason} />
);

function Player({ uri }) {
  const player = useVideoPlayer(uri);
  const { status, error } = useEvent(player, "statusChange", {
    status: player.status,
  });
  const hasStarted = useRef(false);
  // In a browser, playing a damaged file throws where nothing can catch it.
  useEffect(() => {
    if (status !== "readyToPlay" || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status]);
  return error ? (
    <Unplayable reason="Its file is damaged or missing, or in a format that this device cannot play." />
  ) : (
    <VideoView testID="video-player" player={player} style={styles.video} />
  );
}

export default function VideoScreen({ route }) {
  const { capture } = useCapture(route.params);
  const { uri, error } = useFileUri(capture?.fileUri);
  return (
    <Screen
      title={
        capture ? formatDateTime(capture.takenAt) : "This video was deleted"
      }
    >
      {uri && <Player uri={uri} />}
      {error && <Unplayable reason={describeError(error)} />}
    </Screen>
  );
}
