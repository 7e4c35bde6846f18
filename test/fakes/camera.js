// After the Swift in expo-camera/ios/Current, and ExpoCameraView.kt.
// `phone.camera` sets faults: mountError, neverReady, silent, `gate`, a promise that holds each shot,
// and `finishMs`, the time from a recording's stop to its file.
import { Component } from "react";
import { Platform, View } from "react-native";
import { edit, quarters, rawOf, turned } from "../pictures";
import { imageRef } from "./images";
import phone, { isIOS } from "./phone";

const NEVER = new Promise(() => {});
// CameraX's Recorder fails a recording with less than this free.
const ANDROID_SPACE_FLOOR = 50 * 2 ** 20;
const IOS_WORDS = {
  0: "portrait",
  90: "landscapeRight",
  180: "portraitUpsideDown",
  270: "landscapeLeft",
};

const [getCameraPermissionsAsync, requestCameraPermissionsAsync] =
  phone.permission("camera");
const [getMicrophonePermissionsAsync, requestMicrophonePermissionsAsync] =
  phone.permission("microphone");
export const Camera = {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync,
  getMicrophonePermissionsAsync,
  requestMicrophonePermissionsAsync,
};

/** The sensor's picture as the screen would show it, uncropped. Zoom is already in it. A test may set its own `scene`. */
function onScreen() {
  const { width, height, scene } = phone.sensor;
  if (scene) return scene;
  return phone.screenDeg % 180
    ? quarters(width, height)
    : quarters(height, width);
}

function croppedTo(picture, view) {
  const fit = Math.min(
    picture.width / view.width,
    picture.height / view.height,
  );
  const [width, height] = [
    Math.round(view.width * fit),
    Math.round(view.height * fit),
  ];
  return rawOf(
    edit(picture).extract({
      left: (picture.width - width) >> 1,
      top: (picture.height - height) >> 1,
      width,
      height,
    }),
  );
}

/** A file as the sensor lies, with a tag. Only iOS tells the upright size. */
async function stillOf(upright) {
  const raw = await turned(upright, -90);
  const { width, height } = isIOS ? upright : raw;
  if (phone.freeBytes === 0) {
    if (isIOS) return { width, height };
    throw new Error("An unknown I/O exception has occurred.");
  }
  const bytes = await edit(raw)
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  return { uri: phone.putInCache("jpg", bytes), width, height };
}

export class CameraView extends Component {
  heldDeg = isIOS ? 0 : phone.screenDeg;
  pending = new Set();

  componentDidMount() {
    this.gravity = phone.listen("gravity", () => this.feel());
    this.starting = setTimeout(() => {
      const { mountError, neverReady } = phone.camera;
      this.feel();
      if (mountError) this.props.onMountError({ message: mountError });
      // Android fixes a video's turn here. iOS changes its format, and does not zoom the new one.
      this.boundDeg = phone.screenDeg;
      phone.camera.zoom = isIOS && this.isVideo() ? 0 : this.props.zoom;
      this.isBound = phone.grants.camera && !mountError && !neverReady;
      if (this.isBound || (isIOS && !neverReady)) this.props.onCameraReady();
    }, 0);
  }

  componentDidUpdate(before) {
    if (before.zoom !== this.props.zoom) phone.camera.zoom = this.props.zoom;
  }

  componentWillUnmount() {
    this.gravity.remove();
    clearTimeout(this.starting);
    this.pending.forEach((reject) => reject(new Error("Camera unmounted")));
  }

  isVideo = () => this.props.mode === "video";

  async resumePreview() {
    if (isIOS) return;
    this.starting = setTimeout(() => {
      this.boundDeg = phone.screenDeg;
      this.props.onCameraReady();
    }, 0);
  }

  /** How many points of the view the sensor's long side spans. iOS fills the view; Android fits. */
  sceneLength() {
    const { style, ratio } = this.props;
    const isWide = isIOS ? this.isVideo() : ratio === "16:9";
    return (isIOS ? Math.max : Math.min)(
      Math.max(style.width, style.height),
      Math.min(style.width, style.height) * (isWide ? 16 / 9 : 4 / 3),
    );
  }

  /** Lying flat, both keep the last value. iOS 16 first takes the screen's, and tells nobody. */
  feel() {
    if (isIOS && parseInt(Platform.Version) < 17)
      this.heldDeg = phone.screenDeg;
    if (phone.gravityDeg === null) return;
    const quarter = (Math.round(phone.gravityDeg / 90) * 90) % 360;
    const isSure =
      !isIOS ||
      Math.cos(((phone.gravityDeg - quarter) * Math.PI) / 180) >= 0.75;
    if (!isSure || quarter === this.heldDeg) return;
    this.heldDeg = quarter;
    if (isIOS && this.props.responsiveOrientationWhenOrientationLocked)
      this.props.onResponsiveOrientationChanged({
        orientation: IOS_WORDS[quarter],
      });
  }

  whileMounted(promise) {
    return new Promise((resolve, reject) => {
      this.pending.add(reject);
      promise.then(resolve, reject).finally(() => this.pending.delete(reject));
    });
  }

  async expose(pictureRef) {
    await phone.camera.gate;
    const seen = isIOS
      ? await croppedTo(onScreen(), this.props.style)
      : onScreen();
    const upright = await turned(seen, this.heldDeg - phone.screenDeg);
    return pictureRef ? imageRef(upright) : stillOf(upright);
  }

  async takePictureAsync({
    pictureRef,
    exif,
    skipProcessing,
    shutterSound = true,
  }) {
    if (exif || !pictureRef === !skipProcessing)
      throw new Error(
        "Only a picture by reference or an unprocessed file is modelled",
      );
    if (isIOS && this.pending.size > 0)
      throw new Error("Camera is not ready yet");
    (phone.camera.exposures ??= []).push(shutterSound ? "click" : "silent");
    return this.whileMounted(
      phone.camera.silent || !this.isBound ? NEVER : this.expose(pictureRef),
    );
  }

  async recordAsync({ maxFileSize }) {
    if (!this.isVideo() || !this.isBound)
      throw new Error("Camera is not ready yet");
    if (!this.props.mute && !phone.grants.microphone)
      throw new Error("Missing permissions: RECORD_AUDIO");
    if (!isIOS && maxFileSize > 2 ** 31 - 1)
      throw new Error("maxFileSize is not an Int");
    return this.whileMounted(
      new Promise((resolve, reject) => {
        const end = () =>
          resolve({
            uri: phone.putInCache(isIOS ? "mov" : "mp4", [1, 2, 3, 4]),
          });
        function runToLimit() {
          phone.freeBytes -= maxFileSize;
          if (isIOS || phone.freeBytes >= ANDROID_SPACE_FLOOR) end();
          else reject(new Error("Insufficient storage space"));
        }
        const turnDeg =
          (isIOS ? this.heldDeg : this.boundDeg) - phone.screenDeg;
        const begin = () =>
          (phone.camera.recording = { turnDeg, runToLimit, end, fail: reject });
        // iOS starts on another queue, and a stop before that does nothing.
        if (isIOS) setTimeout(begin, 20);
        else begin();
      }),
    );
  }

  stopRecording() {
    const { recording, finishMs } = phone.camera;
    if (recording && finishMs) setTimeout(recording.end, finishMs);
    else recording?.end();
    phone.camera.recording = null;
  }

  render() {
    phone.camera.renders = (phone.camera.renders ?? 0) + 1;
    phone.camera.sceneLength = this.sceneLength();
    return <View testID="native-camera" {...this.props} />;
  }
}
