import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { isIOS } from "./fakes/phone";

const root = path.join(__dirname, "..");
const read = (...parts) => fs.readFileSync(path.join(root, ...parts), "utf8");
const manifest = JSON.parse(read("package.json"));
const { packages } = JSON.parse(read("package-lock.json"));

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    { cwd: root, maxBuffer: 2 ** 26 },
  ),
);
const { ios, android } = config._internal.modResults;

test("it is dark, turns both ways, and names no hosted service", () => {
  expect(config).toMatchObject({
    orientation: "default",
    userInterfaceStyle: "dark",
  });
  expect([config.extra?.eas, config.updates]).toEqual([undefined, undefined]);
});

test("npm may run each install script, without which Skia has no native libraries", () => {
  const scripted = Object.entries(packages)
    .filter(([, each]) => each.hasInstallScript && !each.optional)
    .map(([folder]) => folder.split("node_modules/").at(-1));
  expect(scripted).toContain("@shopify/react-native-skia");
  expect(scripted.filter((name) => !manifest.allowScripts[name])).toEqual([]);
});

if (isIOS) {
  test("iOS adopts the scene life cycle, without which iOS 27 ends it at launch", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({
        UISceneDelegateClassName: "EXExpoAppSceneDelegate",
      }),
    ]);
  });

  // App Store Connect rejects a binary that names one of these and lacks its sentence, used or not.
  const GUARDED_CALLS = {
    BluetoothAlways: /CB(Central|Peripheral)Manager/,
    Calendars: /EKEventStore/,
    Camera: /AVCaptureDevice\b/,
    Contacts: /CNContactStore/,
    FaceID: /\bLAContext/,
    LocationAlwaysAndWhenInUse: /requestAlwaysAuthorization/,
    LocationWhenInUse: /CLLocationManager/,
    Microphone: /requestRecordPermission|AVCaptureDevice.*\.audio/,
    Motion: /CM(Motion(Activity)?Manager|Pedometer|Altimeter)/,
    PhotoLibrary: /PHPhotoLibrary/,
    PhotoLibraryAdd: /PHAssetChangeRequest|UIImageWriteToSavedPhotosAlbum/,
    SpeechRecognition: /SFSpeechRecognizer/,
    UserTracking: /ATTrackingManager/,
  };

  const appleSources = Object.entries(packages)
    .filter(([folder, { dev }]) => folder && !dev)
    .flatMap(([folder]) => [`${folder}/ios`, `${folder}/apple`])
    .filter((folder) => fs.existsSync(path.join(root, folder)))
    .flatMap((folder) =>
      fs
        .readdirSync(path.join(root, folder), { recursive: true })
        .filter((file) => /\.(swift|mm?)$/.test(file))
        .map((file) => read(folder, file)),
    );

  test("iOS has a sentence of our own for just what the linked libraries can reach", () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(
      texts.map(([key]) => key.replace(/^NS|UsageDescription$/g, "")).sort(),
    ).toEqual(
      Object.keys(GUARDED_CALLS).filter((key) =>
        appleSources.some((source) => GUARDED_CALLS[key].test(source)),
      ),
    );
    expect(texts.filter(([, text]) => text.startsWith("Allow"))).toEqual([]);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("iOS restores records with the photos, and leaves the barcode scanner out", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(ios.podfileProperties["expo.camera.barcode-scanner-enabled"]).toBe(
      "false",
    );
  });
} else {
  const { "uses-permission": own, application } = android.manifest.manifest;

  // Gradle merges these into the app's own manifest.
  const ofLibraries = Object.keys(manifest.dependencies)
    .map((name) =>
      path.join("node_modules", name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((file) => fs.existsSync(path.join(root, file)))
    .flatMap((file) =>
      [
        ...read(file).matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
      ].map((match) => match[1]),
    );

  test("Android asks only for what is used", () => {
    const removed = own
      .filter(({ $ }) => $["tools:node"] === "remove")
      .map(({ $ }) => $["android:name"]);
    const merged = new Set(
      [...own.map(({ $ }) => $["android:name"]), ...ofLibraries].filter(
        (name) => !removed.includes(name),
      ),
    );
    expect([...merged].map((name) => name.split(".").at(-1)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("Android has no cloud backup and no barcode scanner, and has room for the records", () => {
    const properties = Object.fromEntries(
      android.gradleProperties.map(({ key, value }) => [key, value]),
    );
    expect(application[0].$["android:allowBackup"]).toBe("false");
    expect(properties).toMatchObject({
      "expo.camera.barcode-scanner-enabled": "false",
      AsyncStorage_db_size_in_MB: "64",
    });
    expect(manifest.expo.autolinking.android.buildFromSource).toContain(
      "expo-camera",
    );
  });
}
