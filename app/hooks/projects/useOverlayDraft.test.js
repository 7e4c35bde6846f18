import { act, renderHook } from "@testing-library/react-native";
import phone from "../../../test/fakes/phone";
import { oldPhoto } from "../../../test/pictures";
import { pngOf } from "../../../test/scans";
import { sleep } from "../../utils/timeout";
import useOverlayDraft from "./useOverlayDraft";

const picking = (bytes) => async () => ({
  uri: phone.putInCache("bin", bytes),
});

test("a pick that is refused at once leaves the one before, and no progress sign", async () => {
  const { result } = renderHook(useOverlayDraft);
  await act(async () => result.current.choose(picking(await oldPhoto())));
  await act(() => result.current.choose(picking([])).then(() => sleep(30)));
  expect(result.current).toMatchObject({
    draft: { width: 90 },
    error: { title: "The file is empty" },
    isImporting: false,
  });
});

test("leaving the form stops an import, and leaves no file", async () => {
  const { result, unmount } = renderHook(useOverlayDraft);
  const choosing = result.current.choose(picking(await pngOf("colour")));
  unmount();
  await choosing;
  expect([phone.steps.includes("decode"), phone.files.size]).toEqual([
    false,
    0,
  ]);
});
