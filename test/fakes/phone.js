// The state of one pretend phone, which all the fakes share.
import { Platform } from "react-native";

export const isIOS = Platform.OS === "ios";

const phone = {
  reset() {
    Object.assign(phone, {
      container: "/app-1",
      files: new Map(),
      folders: new Set(),
      modified: new Map(),
      freeBytes: 8e9,
      records: new Map(),
      // Whether a write to this path or key fails.
      isRefused: () => false,
      // What each permission is, and what the user answers when asked.
      grants: {},
      answers: {},
      prompts: [],
      locationServices: true,
      appState: "active",
      // Clockwise turns of the screen and of the phone itself; null is lying flat.
      screenDeg: 0,
      gravityDeg: 0,
      sensor: { width: 160, height: 120 },
      camera: {},
      nextPick: null,
      shared: [],
      gallery: [],
      haptics: [],
      locks: [],
      encodes: [],
      decodes: [],
      awake: 0,
      listeners: {},
    });
    phone.restart();
  },

  /** What a new process starts with. */
  restart() {
    Object.assign(phone, {
      recordCache: new Map(),
      nativeObjects: new Set(),
      steps: [],
      fault: null,
      isDead: false,
    });
  },

  /** Gives a function that puts the disk back as it is now. */
  snapshot() {
    const copyOf = ({ files, folders, records }) => ({
      files: new Map(files),
      folders: new Set(folders),
      records: new Map(records),
    });
    const disk = copyOf(phone);
    return () => Object.assign(phone, copyOf(disk));
  },

  /**
   * Every call that can fail passes here. With `fault` set to `{ at, kind }`, that
   * step throws ("error"), finds the disk full ("full"), or ends the process ("kill").
   * Returns true when the disk is full, for the fake to act as its library does.
   */
  step(name) {
    const { at, kind } = phone.fault ?? {};
    const isNow = phone.steps.push(name) - 1 === at || name === at;
    if (isNow && kind === "kill") phone.isDead = true;
    if (phone.isDead) throw new Error("The process is dead");
    if (isNow && kind === "error") throw new Error(`${name} failed`);
    if (isNow && kind === "full") phone.freeBytes = 0;
    return phone.freeBytes === 0;
  },

  listen(topic, listener) {
    const listeners = (phone.listeners[topic] ??= new Set());
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  emit: (topic, event) =>
    [...(phone.listeners[topic] ?? [])].forEach((listener) => listener(event)),
  listening: (topic) => phone.listeners[topic]?.size ?? 0,

  setAppState(state) {
    phone.appState = state;
    phone.emit("appState", state);
  },

  tilt(degrees) {
    phone.gravityDeg = degrees;
    phone.emit("gravity");
  },

  /** The check and request functions of a permission. */
  permission(name) {
    const check = async () => ({
      granted: phone.grants[name] === true,
      canAskAgain: phone.grants[name] !== false,
    });
    async function request() {
      if (phone.grants[name] === undefined) {
        phone.prompts.push(name);
        // The prompt pauses the app on Android.
        phone.setAppState(isIOS ? "inactive" : "background");
        await new Promise((resolve) => setTimeout(resolve, 5));
        phone.grants[name] = phone.answers[name] ?? true;
        phone.setAppState("active");
      }
      return check();
    }
    return [check, request];
  },

  /** A native object that must be released, and not used after that. */
  nativeObject(fields) {
    const object = {
      ...fields,
      release: () => phone.nativeObjects.delete(object),
    };
    phone.nativeObjects.add(object);
    return object;
  },

  pathOf: (uri) => decodeURIComponent(new URL(uri).pathname).replace(/\/$/, ""),
  read: (uri) => phone.files.get(phone.pathOf(uri)),
  stored: (path) => phone.files.get(`${phone.container}/Documents/${path}`),
  pathsUnder: (folder) =>
    [...phone.files.keys()].filter((path) =>
      path.startsWith(`${phone.container}/${folder}/`),
    ),

  putInCache(extension, bytes) {
    const path = `${phone.container}/Caches/${crypto.randomUUID()}.${extension}`;
    phone.files.set(path, new Uint8Array(bytes));
    return `file://${path}`;
  },
};

export const diskFullError = () =>
  // iOS words it in the user's language.
  new Error(
    isIOS
      ? "Das Volume ist voll."
      : "write failed: ENOSPC (No space left on device)",
  );

phone.reset();
export default phone;
