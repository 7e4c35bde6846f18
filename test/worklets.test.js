// The React Compiler lifts a callback that captures nothing out to a plain `_temp` function.
// A worklet that calls one throws on a phone, though it runs in a browser and under Jest.
import { transformSync } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

const ROOT = path.join(__dirname, "..");
const APP = path.join(ROOT, "app");

function liftedOutOfWorklets(source, filename) {
  const { code } = transformSync(source, {
    cwd: ROOT,
    filename,
    caller: {
      name: "metro",
      platform: Platform.OS,
      engine: "hermes",
      isDev: false,
      supportsReactCompiler: true,
    },
  });
  return code.match(/__closure\s*=\s*\{[^}]*\b_temp\d*/g) ?? [];
}

test("a callback that the compiler lifts out of a worklet is noticed", () => {
  const source = `
    import { useDerivedValue } from "react-native-reanimated";
    export default function useLefts(points) {
      const lefts = useDerivedValue(() => points.get().map(({ x }) => x));
      return { lefts };
    }`;
  expect(liftedOutOfWorklets(source, __filename)).toHaveLength(1);
});

test("no worklet of a component or hook loses a callback to the compiler", () => {
  const faulty = readdirSync(APP, { recursive: true })
    .filter((file) => /(^hooks.*\.js|\.jsx)$/.test(file))
    .filter((file) => !/\.(test|web)\./.test(file))
    .map((file) => path.join(APP, file))
    .filter((file) => {
      const source = readFileSync(file, "utf8");
      return (
        /"worklet"|Gesture\.|react-native-(reanimated|worklets)/.test(source) &&
        liftedOutOfWorklets(source, file).length > 0
      );
    });
  expect(faulty).toEqual([]);
});
