import * as fc from "fast-check";
import { orientationOf } from "./alignment";
import { cameraLayout } from "./layout";

const layoutOf = (width, height) =>
  cameraLayout({ width, height }, orientationOf({ width, height }));

test.each([
  [320, 568, 225, 300],
  [568, 320, 336, 252],
  [390, 844, 384, 512],
  [844, 390, 520, 390],
  [430, 932, 423, 564],
  [932, 430, 572, 429],
  [430, 839, 423, 564],
  [814, 409, 544, 408],
  [667, 280, 372, 279],
])(
  "a safe area of %i × %i has a viewfinder of %i × %i",
  (across, down, width, height) => {
    expect(layoutOf(across, down).frame).toEqual({ width, height });
  },
);

test("in any landscape window, the tools and four buttons abreast fit beside the frame", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 568, max: 1400 }),
      fc.integer({ min: 250, max: 560 }),
      (width, height) => {
        const { frame, columns, panel } = layoutOf(width, height);
        expect(columns.width + frame.width + panel.width).toBeLessThanOrEqual(
          width,
        );
        expect(panel.width - 2 * panel.margin).toBeGreaterThanOrEqual(4 * 44);
        expect(
          (columns.width / 44) * Math.floor(height / columns.buttonHeight),
        ).toBeGreaterThanOrEqual(7);
      },
    ),
  );
});
