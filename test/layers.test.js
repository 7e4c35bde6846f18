import { Linter } from "eslint";
import config from "../eslint.config";

// Only the project's own rules are tried here.
jest.mock("eslint-config-expo/flat", () => []);

const complaints = (file, source) =>
  new Linter()
    .verify(
      `import "${source}";`,
      config.filter(({ rules }) => rules?.["no-restricted-imports"]),
      `app/${file}.js`,
    )
    .map(({ message }) => message);

test.each([
  ["utils/a", "../services/haptics", "downward"],
  ["utils/geometry/deep/a", "../../../stores/camera/opacity", "downward"],
  ["services/camera/a", "../../stores/settings", "downward"],
  ["stores/library/a", "../../hooks/camera/useCamera", "downward"],
  ["hooks/camera/a", "../../components/ui/Button", "downward"],
  ["components/ui/a", "../../screens/CameraScreen", "downward"],
  ["components/ui/a", "../camera/Viewfinder", "no feature"],
  ["components/ui/a", "../../hooks/projects/useCapture", "no feature"],
  ["hooks/ui/a", "../../stores/library/records", "no feature"],
  ["components/camera/a", "expo-camera", "Only services"],
  ["hooks/compare/a", "@shopify/react-native-skia", "Only services"],
  ["utils/geometry/a", "react-native", "pure"],
])("%s may not import %s", (file, source, reason) =>
  expect(complaints(file, source)).toEqual([expect.stringContaining(reason)]),
);

test.each([
  ["components/camera/a", "../ui/Button"],
  ["components/ui/a", "../../hooks/ui/useNotice"],
  ["services/camera/a", "expo-camera"],
])("%s may import %s", (file, source) =>
  expect(complaints(file, source)).toEqual([]),
);
