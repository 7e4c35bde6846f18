// The smaller libraries.
import { useEffect } from "react";
import phone, { isIOS } from "./phone";

async function pick(extension) {
  const { nextPick } = phone;
  if (nextPick instanceof Error) throw nextPick;
  return nextPick
    ? {
        canceled: false,
        assets: [{ uri: phone.putInCache(extension, nextPick) }],
      }
    : { canceled: true, assets: null };
}

// Android names every format that it does not know ".jpeg".
export const imagePicker = { launchImageLibraryAsync: () => pick("jpeg") };

/** Uncopied, Android gives the user's own file, and iOS a copy in the app's inbox. */
function lend() {
  const uri = isIOS
    ? `file://${phone.container}/tmp/Inbox/picked`
    : "content://documents/Download/picked";
  phone.files.set(phone.pathOf(uri), new Uint8Array(phone.nextPick));
  return { canceled: false, assets: [{ uri }] };
}

export const documentPicker = {
  getDocumentAsync: async ({ copyToCacheDirectory }) =>
    copyToCacheDirectory || !phone.nextPick ? pick("JPG") : lend(),
};

const handedOver = (uri) => ({
  name: phone.pathOf(uri).split("/").at(-1),
  bytes: phone.read(uri),
});

export const sharing = {
  async shareAsync(uri, options) {
    if (!uri.startsWith("file://"))
      throw new Error("Only local file URLs are supported");
    phone.shared.push({ ...handedOver(uri), ...options });
  },
};

export const mediaLibrary = {
  requestPermissionsAsync: (writeOnly, granular) =>
    phone.permission(
      writeOnly && granular.length === 0 ? "addPhotos" : "readPhotos",
    )[1](),
  Asset: {
    async create(uri) {
      phone.step("gallery");
      // MimeType.kt asks MimeTypeMap, which finds no extension in a name with other characters.
      if (!isIOS && !/\/[\w.\-()%]+$/.test(uri))
        throw new Error("Primary directory DCIM not allowed for a plain file");
      phone.gallery.push(handedOver(uri));
    },
  },
};

export const haptics = {
  ImpactFeedbackStyle: { Light: "light", Heavy: "heavy" },
  impactAsync: async (style) => phone.haptics.push(style),
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      phone.awake += 1;
      return () => void (phone.awake -= 1);
    }, []);
  },
};

const Orientation = {
  UNKNOWN: 0,
  PORTRAIT_UP: 1,
  PORTRAIT_DOWN: 2,
  LANDSCAPE_LEFT: 3,
  LANDSCAPE_RIGHT: 4,
};

export const screenOrientation = {
  Orientation,
  OrientationLock: Object.fromEntries(
    ["DEFAULT", ...Object.keys(Orientation)].map((name) => [name, name]),
  ),
  // A phone turned clockwise has Surface.ROTATION_270, or UIInterfaceOrientation.landscapeLeft.
  getOrientationAsync: async () =>
    Orientation[
      {
        0: "PORTRAIT_UP",
        90: "LANDSCAPE_LEFT",
        180: "PORTRAIT_DOWN",
        270: "LANDSCAPE_RIGHT",
      }[phone.screenDeg]
    ],
  lockAsync: async (lock) => phone.locks.push(lock),
};

/** Android's accelerometer reads +1 on the axis that points up; iOS's reads −1. */
function acceleration() {
  const up = isIOS ? -1 : 1;
  if (phone.gravityDeg === null) return { x: 0.05, y: -0.1, z: up };
  const radians = (phone.gravityDeg * Math.PI) / 180;
  return { x: -up * Math.sin(radians), y: up * Math.cos(radians), z: 0 };
}

export const sensors = {
  Accelerometer: {
    setUpdateInterval() {},
    addListener(listener) {
      setTimeout(() => listener(acceleration()), 0);
      return phone.listen("gravity", () => listener(acceleration()));
    },
  },
};
