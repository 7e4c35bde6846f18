import { act, renderHook } from "@testing-library/react-native";
import phone from "../../../test/fakes/phone";
import { addProject, relaunch } from "../../../test/library";
import { remove } from "../../services/storage/files";
import { ensureOutline } from "../../stores/library/outlines";
import { recordOf } from "../../stores/library/records";
import { overlayOutline } from "../../utils/library/paths";
import { overlayOf } from "../../utils/library/projectRecord";
import useOutline from "./useOutline";

const NOT_READY = { file: null, error: null };
const ready = ({ uri }) => ({ file: overlayOutline(uri), error: null });
const addOverlay = async () => overlayOf(recordOf(await addProject()).project);
const settled = (overlay) => act(() => ensureOutline(overlay).catch(() => {}));
const render = (initialProps) =>
  renderHook((props) => useOutline(...props), { initialProps });

let overlay;
beforeEach(async () => {
  await relaunch();
  overlay = await addOverlay();
});

test("nothing is drawn until it is wanted, and then it stays ready", async () => {
  phone.steps = [];
  const { result, rerender } = render([overlay, false]);
  await act(async () => {});
  expect(phone.steps).toEqual([]);
  rerender([overlay, true]);
  expect(result.current).toEqual(NOT_READY);
  await settled(overlay);
  expect(result.current).toEqual(ready(overlay));
  rerender([overlay, false]);
  expect(result.current).toEqual(ready(overlay));
});

test("one overlay's outline is never given for another", async () => {
  const other = await addOverlay();
  const { result, rerender } = render([other, true]);
  await settled(other);
  rerender([overlay, true]);
  expect(result.current).toEqual(NOT_READY);
  rerender([other, true]);
  await settled(overlay);
  expect(result.current).toEqual(ready(other));
});

test("a file lost while the screen is open is withheld until it is back", async () => {
  const files = [];
  const { rerender } = renderHook(
    (wanted) => files.push(useOutline(overlay, wanted).file),
    { initialProps: true },
  );
  await settled(overlay);
  rerender(false);
  await remove(overlayOutline(overlay.uri));
  rerender(true);
  await act(async () => {});
  await settled(overlay);
  expect(files.slice(-2)).toEqual([null, overlayOutline(overlay.uri)]);
});

test.each([
  ["a full disk", { at: "write", kind: "full" }, /Not enough space/],
  [
    "another fault",
    { at: "background", kind: "error" },
    /outline could not be drawn.*system reported a fault/,
  ],
])("%s is named, and asking again tries again", async (_, fault, words) => {
  phone.fault = fault;
  const { result, rerender } = render([overlay, true]);
  await settled(overlay);
  const { file, error } = result.current;
  expect(file).toBeNull();
  expect(`${error.title} ${error.message}`).toMatch(words);
  Object.assign(phone, { fault: null, freeBytes: 8e9 });
  rerender([overlay, false]);
  rerender([overlay, true]);
  expect(result.current).toEqual(NOT_READY);
  await settled(overlay);
  expect(result.current).toEqual(ready(overlay));
});
