import sharp from "sharp";
import { edit, quarters } from "../../../test/pictures";
import { copyColourProfile } from "./colourProfile";
import { withProfile } from "./jpeg";

const picture = () => edit(quarters(90, 60));
const plain = () => picture().jpeg().toBuffer();
const profiled = (name, format = "jpeg") =>
  picture().withIccProfile(name).toFormat(format).toBuffer();
const metadataOf = (bytes) => sharp(Buffer.from(bytes)).metadata();
const profileOf = async (bytes) => (await metadataOf(bytes)).icc;

test.each(["jpeg", "png"])(
  "the RGB profile of a %s is carried into a JPEG, in place of its own",
  async (format) => {
    const source = await profiled("p3", format);
    for (const target of [await plain(), await profiled("srgb")])
      expect(await profileOf(copyColourProfile(source, target))).toEqual(
        await profileOf(source),
      );
  },
);

test("a scanner's profile that fills several segments arrives whole, and EXIF stays first", async () => {
  const large = Buffer.concat([await profileOf(await profiled("p3"))], 150000);
  const target = await picture()
    .withMetadata({ orientation: 3 })
    .jpeg()
    .toBuffer();
  const copy = copyColourProfile(withProfile(await plain(), large), target);
  const { icc, orientation } = await metadataOf(copy);
  expect([icc.equals(large), orientation, copy[3]]).toEqual([true, 3, 0xe1]);
});

test("a source with no RGB profile leaves the JPEG as it is", async () => {
  const target = await plain();
  for (const source of [
    target,
    await profiled("cmyk"),
    await picture().png().toBuffer(),
    await picture().gif().toBuffer(),
  ])
    expect(copyColourProfile(source, target)).toBe(target);
});
