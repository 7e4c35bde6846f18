import { act, renderHook } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import { addProject, addRecording, relaunch } from "../../test/library";
import { useCaptureQueue } from "../stores/library/captureQueue";
import { recordOf } from "../stores/library/records";
import useFileUri from "./useFileUri";

test("Saved does not wait for the thumbnail, and a view of the thumbnail waits for its file", async () => {
  await relaunch();
  const id = await addProject();
  let finishThumbnail;
  const saving = addRecording(
    id,
    new Promise((resolve) => (finishThumbnail = resolve)),
  );
  await new Promise(setImmediate);
  const [capture] = recordOf(id).captures;
  expect(useCaptureQueue.getState().stored.id).toBe(capture.id);

  const { result } = renderHook(() => useFileUri(capture.thumbUri));
  expect(result.current).toEqual({});
  await act(async () => {
    finishThumbnail({ uri: phone.putInCache("jpg", [7]) });
    await saving;
  });
  expect([...phone.read(result.current.uri)]).toEqual([7]);
});
