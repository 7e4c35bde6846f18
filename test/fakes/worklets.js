// After runtimes.native.ts and Serializable.cpp: a worklet runs from its own code
// string in a bare engine, and everything that it takes or gives is copied.
import vm from "node:vm";
import phone from "./phone";
import { HostObject } from "./skia";

const { setImmediate } = jest.requireActual("node:timers");
const engine = vm.createContext({ __DEV__: true, global: {} });
// Globals are slow to look up in a context, so a worklet gets them as locals.
const GLOBALS = vm
  .runInContext("Object.getOwnPropertyNames(globalThis)", engine)
  .filter((name) => /^[A-Z]/.test(name));
const unpacked = new WeakMap();

function unpack(worklet) {
  if (!worklet.__workletHash)
    return () => {
      throw new Error(
        `Tried to synchronously call a non-worklet function \`${worklet.name}\``,
      );
    };
  if (!unpacked.has(worklet)) {
    const run = vm.runInContext(
      `((${GLOBALS}) => (${worklet.__initData.code}\n))(${GLOBALS})`,
      engine,
    );
    const self = { __closure: copy(worklet.__closure), _recur: run };
    unpacked.set(worklet, run.bind(self));
  }
  return unpacked.get(worklet);
}

function copy(value) {
  if (typeof value === "function") return unpack(value);
  if (typeof value !== "object" || !value || value instanceof HostObject)
    return value;
  // Skia's objects are host objects on a phone.
  if (value.__typename__) return value;
  const type = value.constructor?.name;
  if (ArrayBuffer.isView(value)) return new globalThis[type](value);
  if (type === "Array") return Array.from(value, copy);
  if (type !== "Object")
    throw new Error(`Cannot copy value of type \`${type}\`.`);
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, copy(each)]),
  );
}

let runtimes = 0;

export const backgroundRuntimes = {
  createWorkletRuntime(options) {
    if (++runtimes > 1) throw new Error("Two runtimes race in Serializable.h");
    return options;
  },

  createSynchronizable: (value) =>
    Object.assign(new HostObject(), {
      getDirty: () => value,
      setBlocking: (next) => (value = next),
    }),

  async runOnRuntimeAsync(_, worklet) {
    const run = unpack(worklet);
    await new Promise((resolve) => setImmediate(resolve));
    phone.step("background");
    return copy(run());
  },
};
