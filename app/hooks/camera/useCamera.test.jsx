import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";
import phone, { isIOS } from "../../../test/fakes/phone";
import { addProject, relaunch } from "../../../test/library";
import { cornersOf, storedPixels, UPRIGHT } from "../../../test/pictures";
import { pass, storedCaptures, until } from "../../../test/screens";
import CameraFeed from "../../services/camera/CameraFeed";
import { createAlignSession } from "../../stores/camera/alignSession";
import { recordOf } from "../../stores/library/records";
import { saveSettings } from "../../stores/settings";
import { frameOf } from "../../utils/geometry/alignment";
import useCamera from "./useCamera";

const Stack = createNativeStackNavigator();
const camera = createRef();

function Feed({ session, orientation }) {
  const result = useCamera(session, orientation);
  useImperativeHandle(camera, () => result);
  return (
    result.feed.status !== "off" && (
      <CameraFeed
        key={result.feed.feedKey}
        frame={frameOf(orientation, 300)}
        zoom={0}
        {...result.feedProps}
      />
    )
  );
}

const ready = () =>
  until(() => expect(camera.current.canGrabPreview).toBe(true));

async function mountCamera() {
  phone.grants.camera = true;
  await relaunch();
  await saveSettings({ embedLocation: false });
  const projectId = await addProject();
  const session = createAlignSession(recordOf(projectId).alignment);
  const orientation = phone.screenDeg ? "landscape" : "portrait";
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Camera">
          {() => <Feed session={session} orientation={orientation} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await ready();
  return projectId;
}

describe("a preview", () => {
  test.each([
    [0, 0, { width: 48, height: 64 }],
    [0, 90, { width: 48, height: 64 }],
    [90, 270, { width: 64, height: 48 }],
  ])(
    "with the screen at %i° and the phone at %i° is small, silent, framed as a shot and never stored",
    async (screenDeg, gravityDeg, size) => {
      Object.assign(phone, {
        screenDeg,
        gravityDeg,
        sensor: { width: 240, height: 120 },
      });
      const projectId = await mountCamera();
      const { uri } = await camera.current.grabPreview(64);
      const pixels = await storedPixels(phone.read(uri));
      expect(pixels).toMatchObject(size);
      expect(cornersOf(pixels)).toEqual(UPRIGHT);
      expect(phone.camera.exposures).toEqual(["silent"]);
      expect([recordOf(projectId).captures, phone.nativeObjects.size]).toEqual([
        [],
        0,
      ]);
    },
  );

  test("does not cost a press of the shutter, and leaves nothing when it is cancelled", async () => {
    const projectId = await mountCamera();
    let expose;
    phone.camera.gate = new Promise((resolve) => (expose = resolve));
    const cancelling = new AbortController();
    const preview = () =>
      camera.current.grabPreview(64, cancelling).catch(({ name }) => name);
    const previews = Promise.all([preview(), preview()]);
    await act(async () => camera.current.press());
    cancelling.abort();
    await act(async () => expose());
    await storedCaptures(projectId, 1);
    expect(await previews).toEqual(["AbortError", "AbortError"]);
    expect(phone.camera.exposures).toEqual(
      isIOS ? ["silent", "click"] : ["silent", "silent", "click"],
    );
    expect([phone.pathsUnder("Caches"), phone.nativeObjects.size]).toEqual([
      [],
      0,
    ]);
  });

  test("that is never answered restarts the camera, so that the next press works", async () => {
    const projectId = await mountCamera();
    phone.camera.silent = true;
    const preview = camera.current.grabPreview(64).catch(({ title }) => title);
    await pass(10000);
    expect(await preview).toBe("The camera did not answer");
    phone.camera.silent = false;
    await ready();
    await act(async () => camera.current.press());
    await storedCaptures(projectId, 1);
  });
});
