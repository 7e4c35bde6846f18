// Zips as other programs make and spoil them.
const fs = require("node:fs");
const path = require("node:path");
const { unzipSync, zipSync } = require("fflate");

/** The project of format 3's sample, as the app exported it. It never changes. */
const SAMPLE_PATH = path.join(__dirname, "fixtures/project.zip");
const sampleZip = () => new Uint8Array(fs.readFileSync(SAMPLE_PATH));

/** By name: a JSON file's value, or any other file in base64. */
const contentsOf = (zip) =>
  Object.fromEntries(
    Object.entries(unzipSync(new Uint8Array(zip))).map(([name, bytes]) => [
      name,
      name.endsWith(".json")
        ? JSON.parse(Buffer.from(bytes))
        : Buffer.from(bytes).toString("base64"),
    ]),
  );

/** The sample, deflated, after `change` has edited its contents in place. */
function editedZip(change, rename = (name) => name) {
  const contents = contentsOf(sampleZip());
  change(contents);
  const bytesOf = (value) =>
    typeof value === "string"
      ? Buffer.from(value, "base64")
      : Buffer.from(JSON.stringify(value));
  return zipSync(
    Object.fromEntries(
      Object.entries(contents).map(([name, value]) => [
        rename(name),
        new Uint8Array(bytesOf(value)),
      ]),
    ),
  );
}

/** The zip with another unpacked size claimed for each entry whose name has this `ending`. */
function claimingSize(zip, ending, size) {
  const bytes = Buffer.from(zip);
  for (let at = 0; (at = bytes.indexOf("PK\x01\x02", at)) >= 0; at += 46) {
    const end = at + 46 + bytes.readUInt16LE(at + 28);
    if (bytes.toString("latin1", at + 46, end).endsWith(ending))
      bytes.writeUInt32LE(size, at + 24);
  }
  return bytes;
}

module.exports = {
  SAMPLE_PATH,
  sampleZip,
  contentsOf,
  editedZip,
  claimingSize,
};
