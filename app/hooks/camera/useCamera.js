import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { maxShotsInMemory } from "../../services/encoding/encoder";
import { ensureMicrophonePermission } from "../../services/permissions";
import { useCaptureQueue } from "../../stores/library/captureQueue";
import { useIsPro } from "../../stores/entitlement";
import { showNotice } from "../../stores/messages";
import { digitalZoomInfo } from "../../utils/geometry/framing";
import useCameraStatus from "./useCameraStatus";
import useExclusiveTask from "../useExclusiveTask";
import useIsForeground from "../useIsForeground";
import useLocationTracker from "./useLocationTracker";
import usePhotoShutter from "./usePhotoShutter";
import useVideoRecording from "./useVideoRecording";

/** Joins the camera's hooks into what the viewfinder and the shutter need. */
export default function useCamera(session, orientation) {
  const feedRef = useRef(null);
  const isFocused = useIsFocused();
  const isInFront = useIsForeground() && isFocused;
  const isPro = useIsPro();
  const hasRoom = useCaptureQueue(
    (queue) => queue.waiting < maxShotsInMemory(),
  );
  const [videoChoice, setVideoChoice] = useState(null);
  const [sensor, setSensor] = useState(null);
  // Unmounting the camera would drop its picture or its recording.
  const [task, startTask] = useExclusiveTask({ delaysLeaving: true });
  const isBusy = task !== null;
  const recording = useVideoRecording({
    feedRef,
    session,
    orientation,
    startTask,
  });

  const isRecording = recording.startedAt !== null;
  const video = videoChoice !== null && (isPro || isRecording);
  const feed = useCameraStatus(isInFront || isBusy, video ? "video" : "photo");
  const isReady = feed.status === "ready";
  const canRecord = isReady && isInFront;
  const stopRecording = recording.stop;
  useEffect(() => {
    if (!canRecord) stopRecording();
  }, [canRecord, stopRecording]);

  // Only once the camera runs, so that the two prompts come one after the other.
  const locationTracker = useLocationTracker(isReady && !video);
  const { shoot, flash, grabGrey } = usePhotoShutter({
    feedRef,
    session,
    orientation,
    locationTracker,
    startTask,
    restart: feed.retry,
  });

  function mute() {
    showNotice("No microphone access: videos will be silent.");
    setVideoChoice({ hasSound: false });
  }

  async function toggleVideo() {
    if (video) return setVideoChoice(null);
    const hasSound = await ensureMicrophonePermission().catch(() => false);
    if (hasSound) setVideoChoice({ hasSound });
    else mute();
  }

  const muted = !(video && videoChoice.hasSound);
  return {
    feed,
    feedProps: {
      ref: feedRef,
      video,
      muted,
      onReady: feed.onReady,
      onFail: feed.onFail,
      onMuted: mute,
      onSensorSize: setSensor,
    },
    flash,
    video,
    muted,
    // Only a browser tells its sensor's size, and only there is zoom a crop.
    zoomInfo: (zoom) => sensor && digitalZoomInfo(sensor, orientation, zoom),
    canGrabGrey: isReady && !video,
    grabGrey,
    locationTracker,
    isBusy,
    recordingSince: isReady ? recording.startedAt : null,
    isFinishing: recording.isFinishing,
    canPress: isReady && (isRecording || (hasRoom && !isBusy)),
    press: video ? recording.toggle : shoot,
    toggleVideo,
  };
}
