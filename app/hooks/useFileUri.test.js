import { act, renderHook } from "@testing-library/react-native";
import phone from "../../test/fakes/phone";
import {
  addProject,
  addRecordingUpToThumbnail,
  relaunch,
} from "../../test/library";
import { useCaptureQueue } from "../stores/library/captureQueue";
import { recordOf } from "../stores/library/records";
import useFileUri from "./useFileUri";

test("Saved does not wait for the thumbnail, and a view of the thumbnail waits for its file", async () => {
  await relaunch();
  const id = await addProject();
  const finishWith = await addRecordingUpToThumbnail(id);
  const [capture] = recordOf(id).captures;
  expect(useCaptureQueue.getState().stored.id).toBe(capture.id);

  const { result } = renderHook(() => useFileUri(capture.thumbUri));
  expect(result.current).toEqual({});
  await act(() => finishWith([7]));
  expect([...phone.read(result.current.uri)]).toEqual([7]);
});
