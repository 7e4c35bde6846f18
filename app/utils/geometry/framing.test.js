import * as fc from "fast-check";
import { turnToScreen, viewfinderCrop } from "./framing";
import { magnificationAt, ZOOM_CURVES, zoomCamera } from "./cameraZoom";

test("the crop is the largest centred one of exactly 4:3, inside the picture", () => {
  const side = fc.integer({ min: 200, max: 9000 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.integer({ min: 1, max: 8 }),
      (width, height, magnification) => {
        const crop = viewfinderCrop(
          { width, height },
          "landscape",
          magnification,
        );
        expect(crop.width * 3).toBe(crop.height * 4);
        expect([0, 1]).toContain(width - 2 * crop.originX - crop.width);
        expect([0, 1]).toContain(height - 2 * crop.originY - crop.height);
        expect(
          crop.width * magnification <= width &&
            crop.height * magnification <= height,
        ).toBe(true);
        expect(
          (crop.width + 4) * magnification > width ||
            (crop.height + 3) * magnification > height,
        ).toBe(true);
      },
    ),
  );
});

const WIDE = { width: 4, height: 3 };
const TALL = { width: 3, height: 4 };

test.each([
  [
    "a tablet that is landscape by nature",
    WIDE,
    { tiltDeg: 0, screenDeg: 270, orientation: "landscape" },
  ],
  [
    "that tablet stood on end",
    TALL,
    { tiltDeg: 90, screenDeg: 0, orientation: "portrait" },
  ],
  [
    "an unknown screen orientation",
    WIDE,
    { tiltDeg: 270, screenDeg: undefined, orientation: "landscape" },
  ],
  [
    "a stale screen orientation",
    WIDE,
    { tiltDeg: 270, screenDeg: 0, orientation: "landscape" },
  ],
])("an upright picture is left alone on %s", (_, picture, hold) => {
  expect(turnToScreen(picture, hold)).toBe(0);
});

test.each(Object.entries(ZOOM_CURVES))(
  "on %s a pinch multiplies the magnification, within 0–1",
  (_, curve) => {
    fc.assert(
      fc.property(
        fc.array(fc.double({ min: 0.05, max: 20, noNaN: true })),
        (factors) => {
          let alignment = { cameraZoom: 0 };
          for (const factor of factors) {
            const wanted = Math.min(
              curve.max,
              Math.max(
                1,
                magnificationAt(alignment.cameraZoom, curve) * factor,
              ),
            );
            alignment = zoomCamera(alignment, factor, curve);
            expect(magnificationAt(alignment.cameraZoom, curve)).toBeCloseTo(
              wanted,
            );
            expect(alignment.cameraZoom >= 0 && alignment.cameraZoom <= 1).toBe(
              true,
            );
          }
        },
      ),
    );
  },
);
