import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { createRef, useImperativeHandle } from "react";
import phone, { isIOS } from "../../../test/fakes/phone";
import { CASES, expectContract, sceneOf } from "../../../test/feedContract";
import { addProject, relaunch } from "../../../test/library";
import { storedPixels } from "../../../test/pictures";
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

const ready = () => until(() => expect(camera.current.canGrabGrey).toBe(true));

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

describe("a grey picture", () => {
  test.each(
    CASES.flatMap((each) =>
      [0, 90, 270].map((gravityDeg) => ({ ...each, gravityDeg })),
    ),
  )(
    "of $name, held at $gravityDeg°, keeps the contract, is silent and leaves nothing",
    async ({ gravityDeg, ...each }) => {
      Object.assign(phone, {
        screenDeg: each.isLandscape ? 90 : 0,
        gravityDeg,
      });
      phone.sensor.scene = await storedPixels(await sceneOf(each));
      const projectId = await mountCamera();
      phone.decodes = [];
      await expectContract(expect, each, (maxSide, { isCancelled }) => {
        const control = new AbortController();
        if (isCancelled) control.abort();
        return camera.current.grabGrey(maxSide, control);
      });
      expect(phone.camera.exposures).toEqual(["silent"]);
      expect(phone.decodes).toEqual([320]);
      expect([
        recordOf(projectId).captures,
        phone.pathsUnder("Caches"),
        phone.nativeObjects.size,
      ]).toEqual([[], [], 0]);
    },
  );

  test("puts off the shutter's blink for as long as it puts off its exposure", async () => {
    const projectId = await mountCamera();
    let expose;
    phone.camera.gate = new Promise((resolve) => (expose = resolve));
    const grey = camera.current.grabGrey(64);
    await act(async () => camera.current.press());
    await pass(200);
    expect([phone.camera.exposures, phone.haptics]).toEqual(
      isIOS ? [["silent"], []] : [["silent", "click"], ["light"]],
    );
    await act(async () => expose());
    await storedCaptures(projectId, 1);
    await grey;
    expect(phone.haptics).toEqual(["light"]);
  });

  test("does not cost a press of the shutter, and leaves nothing when it is cancelled", async () => {
    const projectId = await mountCamera();
    let expose;
    phone.camera.gate = new Promise((resolve) => (expose = resolve));
    const cancelling = new AbortController();
    const preview = () =>
      camera.current.grabGrey(64, cancelling).catch(({ name }) => name);
    const previews = Promise.all([preview(), preview()]);
    await act(async () => camera.current.press());
    cancelling.abort();
    await act(async () => expose());
    await storedCaptures(projectId, 1);
    expect(await previews).toEqual(["AbortError", "AbortError"]);
    expect(phone.camera.exposures).toEqual(
      isIOS ? ["silent", "click"] : ["silent", "silent", "click"],
    );
    await until(() =>
      expect([phone.pathsUnder("Caches"), phone.nativeObjects.size]).toEqual([
        [],
        0,
      ]),
    );
  });

  test("that is never answered restarts the camera, so that the next press works", async () => {
    const projectId = await mountCamera();
    phone.camera.silent = true;
    const preview = camera.current.grabGrey(64).catch(({ title }) => title);
    await pass(10000);
    expect(await preview).toBe("The camera did not answer");
    phone.camera.silent = false;
    await ready();
    await act(async () => camera.current.press());
    await storedCaptures(projectId, 1);
  });
});
