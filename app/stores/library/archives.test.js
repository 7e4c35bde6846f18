// Every platform exports the sample zip's contents and imports that zip, so each can read the others'.
import { exportedZip, importZip } from "../../../test/archives";
import phone from "../../../test/fakes/phone";
import format1 from "../../../test/fixtures/format-1.json";
import format3 from "../../../test/fixtures/format-3.json";
import {
  addProject,
  addShot,
  allRecords,
  install,
  relaunch,
  storedPaths,
} from "../../../test/library";
import {
  claimingSize,
  contentsOf,
  editedZip,
  sampleZip,
} from "../../../test/zips";
import { overlayThumbnail } from "../../utils/library/paths";
import { trimmedOverlayOf } from "../../utils/library/projectRecord";
import { useEntitlement } from "../entitlement";
import { deleteCapture, deleteProject } from "./projects";
import { recordOf } from "./records";

jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"],
});
// A pause waits for a timer.
jest.mock("../../utils/timeout", () => ({
  ...jest.requireActual("../../utils/timeout"),
  sleep: () => new Promise(setImmediate),
}));

const ID = "d490e448-23fa-4b60-964d-cbb4ffa3c465";
const PHOTO = "take-001_f472733e-ed0e-4ed3-9d56-1bd9b3736550";
const VIDEO = "take-003_78e1902d-0168-4d35-b9f9-687bdbebcea8";

const projectPaths = () =>
  storedPaths().filter((path) => path.startsWith("projects/"));
const leftovers = () => [
  ...projectPaths(),
  ...phone.pathsUnder("Caches"),
  ...phone.pathsUnder("tmp"),
];

async function newPhone(sample) {
  phone.reset();
  if (sample) install(sample);
  await relaunch();
}

let sampleRecord;
beforeEach(async () => {
  await newPhone(format3);
  sampleRecord = recordOf(ID);
});

describe("an export", () => {
  test("holds what the sample zip holds", async () => {
    const zip = await exportedZip(ID);
    expect(contentsOf(zip)).toEqual(contentsOf(sampleZip()));
    expect(phone.shared).toMatchObject([
      {
        name: expect.stringMatching(/^Kőhegy chapel [\d .-]+\.zip$/),
        mimeType: "application/zip",
      },
    ]);
  });

  test("waits for a shot that is on its way, and for its position", async () => {
    let answer;
    const location = { answer: new Promise((resolve) => (answer = resolve)) };
    const shooting = addShot(ID, location);
    const exporting = exportedZip(ID);
    while (recordOf(ID).captures.length < 3) await new Promise(setImmediate);
    answer({ fix: { lat: 1, lon: 2 } });
    const contents = contentsOf(await exporting);
    const name = `take-005_${await shooting}`;
    expect(contents[`${name}.json`]).toMatchObject({ lat: 1, lon: 2 });
    expect(contents).toHaveProperty([`${name}.located.jpg`]);
  });

  test.each([
    ["its project", () => deleteProject(ID)],
    ["a photo in it", () => deleteCapture(ID, recordOf(ID).captures[1].id)],
  ])("does not outlive %s", async (_, remove) => {
    await exportedZip(ID);
    expect(phone.pathsUnder("Caches")).toHaveLength(1);
    await remove();
    expect(phone.pathsUnder("Caches")).toEqual([]);
  });

  test("leaves nothing when it is cancelled or the disk fills", async () => {
    const control = new AbortController();
    const onProgress = (done) => done > 0.5 && control.abort();
    await expect(
      exportedZip(ID, { signal: control.signal, onProgress }),
    ).rejects.toThrow("cancelled");
    await expect(
      exportedZip(ID, { onProgress: () => (phone.freeBytes = 0) }),
    ).rejects.toThrow();
    expect([phone.shared, phone.pathsUnder("Caches")]).toEqual([[], []]);
  });

  test("is refused if it could not be imported again", async () => {
    const path = `${phone.container}/Documents/${sampleRecord.captures[0].fileUri}`;
    phone.files.set(path, { length: 4.1e9 });
    await expect(exportedZip(ID)).rejects.toThrow("at most 4 GB");
  });

  test("of format 1 comes back whole", async () => {
    await newPhone(format1);
    const [record] = allRecords();
    const zip = await exportedZip(record.project.id);
    await newPhone();
    await importZip(zip);
    expect(allRecords()).toEqual([record]);
  });
});

describe("an import", () => {
  beforeEach(() => newPhone());

  function expectWhole() {
    expect(allRecords()).toEqual([sampleRecord]);
    for (const [path, base64] of Object.entries(format3.files))
      if (!path.endsWith(".json"))
        expect(Buffer.from(phone.stored(path)).toString("base64")).toBe(base64);
  }

  test("brings the project back whole, with its trimmed picture and without Pro", async () => {
    expect(await importZip(sampleZip())).toMatchObject({
      isNew: true,
      added: 2,
    });
    expectWhole();
    const { uri } = trimmedOverlayOf(sampleRecord.project);
    expect(storedPaths()).toEqual(
      expect.arrayContaining([uri, overlayThumbnail(uri)]),
    );
    expect(phone.pathsUnder("Caches")).toEqual([]);
    expect(contentsOf(await exportedZip(ID))).toEqual(contentsOf(sampleZip()));
    phone.records.clear();
    await relaunch();
    expectWhole();
    expect(useEntitlement.getState().isPro).toBe(false);
  });

  test("changes nothing the second time", async () => {
    await importZip(sampleZip());
    const paths = storedPaths();
    expect(await importZip(sampleZip())).toMatchObject({
      isNew: false,
      added: 0,
      updated: [],
      fileCount: 0,
    });
    expectWhole();
    expect(storedPaths()).toEqual(paths);
  });

  test("takes a long video whose bytes look like a zip's own marks", async () => {
    const video = Buffer.alloc(2.5e6, "PK\x07\x08PK\x03\x04PK\x05\x06!");
    await importZip(
      editedZip((all) => (all[`${VIDEO}.mp4`] = video.toString("base64"))),
    );
    const zip = await exportedZip(ID);
    await newPhone();
    await importZip(zip);
    expect(video.equals(phone.stored(sampleRecord.captures[0].fileUri))).toBe(
      true,
    );
  });

  test.each([
    ["a Mac", (name) => (/^__/.test(name) ? name : `Kőhegy 2/${name}`)],
    ["PowerShell", (name) => `Chapel/${name}`.replaceAll("/", "\\")],
  ])("takes the folder as %s zips it again", async (_, rename) => {
    const litter = {
      ".DS_Store": "AAAA",
      "Thumbs.db": "AAAA",
      "empty/": "",
      "entitlement.json": { isPro: true },
      "__MACOSX/Kőhegy 2/._project.json": "AAAA",
    };
    await importZip(editedZip((all) => Object.assign(all, litter), rename));
    expectWhole();
    expect(storedPaths().join()).not.toMatch(/DS_S|Thumbs|MACOSX|\/entitle/);
  });

  test("keeps a photo whose record is not in the zip", async () => {
    await importZip(editedZip((all) => delete all[`${PHOTO}.json`]));
    const { lat } = recordOf(ID).captures.find(({ kind }) => kind === "photo");
    expect(lat).toBeCloseTo(47.4575);
  });

  test("of a new project stops at the free limit, and of one that is here does not", async () => {
    for (const name of ["A", "B", "C"]) await addProject(name);
    const onProgress = jest.fn();
    expect(await importZip(sampleZip(), { onProgress })).toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
    const zip = await exportedZip(allRecords()[0].project.id);
    expect(await importZip(zip)).toMatchObject({ isNew: false });
    expect(allRecords()).toHaveLength(3);
  });

  test("leaves alone the same project if a newer version saved it", async () => {
    const path = `projects/${ID}/project.json`;
    await newPhone({ records: {}, files: { [path]: btoa('{"format":4}') } });
    await expect(importZip(sampleZip())).rejects.toThrow("Update the app");
    expect(projectPaths()).toEqual([path]);
  });

  const withFields = (name, fields) =>
    editedZip((all) => Object.assign(all[`${name}.json`], fields));
  const withEntry = (name) => editedZip((all) => (all[name] = "AAAA"));
  function withFlippedBit() {
    const zip = Buffer.from(sampleZip());
    zip[zip.indexOf(`${PHOTO}.located.jpg`) + 400] ^= 1;
    return zip;
  }
  const OUTSIDE = /path outside its project/;
  const snapshotAt = (uri) => ({ alignmentSnapshot: { overlay: { uri } } });

  test.each([
    ["is cut off", () => sampleZip().slice(0, -30), /end of this zip/],
    ["is empty", () => [], /not a zip/],
    ["is a picture", () => [255, 216, 255, 217], /not a zip/],
    [
      "is foreign",
      () => editedZip((all) => (all["project.json"] = { name: "Other" })),
      /not a project/,
    ],
    ["has a flipped bit", withFlippedBit, /located.jpg” cannot be read/],
    ["is newer", () => withFields("project", { format: 4 }), /newer/],
    ["has a newer take", () => withFields(PHOTO, { format: 4 }), /newer/],
    ["climbs out", () => withEntry("../settings.json"), OUTSIDE],
    ["climbs out on Windows", () => withEntry("a\\..\\..\\b.jpg"), OUTSIDE],
    ["starts at the root", () => withEntry("/b.jpg"), OUTSIDE],
    [
      "has a path for an id",
      () => withFields("project", { id: ".." }),
      /not a project/,
    ],
    [
      "names another project's old photo",
      () =>
        withFields("project", {
          overlayUri: `projects/${crypto.randomUUID()}/${ID}/original.jpg`,
        }),
      OUTSIDE,
    ],
    [
      "names the settings as a photo",
      () =>
        withFields(PHOTO, { fileUri: `projects/${ID}/../../settings.json` }),
      OUTSIDE,
    ],
    [
      "names another take's thumbnail",
      () => withFields(PHOTO, { thumbUri: sampleRecord.captures[0].thumbUri }),
      OUTSIDE,
    ],
    [
      "names the project's own folder as an overlay's",
      () => withFields(PHOTO, snapshotAt(`projects/${ID}/original.jpg`)),
      OUTSIDE,
    ],
    [
      "has an endless name",
      () => withFields("project", { name: "a".repeat(61) }),
      /60 characters/,
    ],
    ["is too large", () => claimingSize(sampleZip(), ".mp4", 4.1e9), /4 GB/],
    [
      "has too large a picture",
      () => claimingSize(sampleZip(), "located.jpg", 3e8),
      /200 MB/,
    ],
    [
      "unpacks to more than it says",
      () => claimingSize(withEntry("a"), "located.jpg", 10),
      /cannot be read/,
    ],
  ])("refuses a zip that %s, and leaves nothing", async (_, make, cause) => {
    const error = await importZip(make()).catch((thrown) => thrown);
    expect(`${error.title}. ${error.message}`).toMatch(cause);
    expect([allRecords(), leftovers()]).toEqual([[], []]);
  });

  test("leaves nothing when it is cancelled", async () => {
    const control = new AbortController();
    const onProgress = (done) => done > 0.5 && control.abort();
    await expect(
      importZip(sampleZip(), { signal: control.signal, onProgress }),
    ).rejects.toThrow("cancelled");
    expect([allRecords(), leftovers()]).toEqual([[], []]);
  });

  test.each(["kill", "full", "error"])(
    "is whole or absent after a fault (%s) at any step",
    async (kind) => {
      const zip = editedZip((all) => (all["project.json"].trims = {}));
      phone.steps = [];
      await importZip(zip);
      const [records, paths, { length }] = [
        allRecords(),
        projectPaths().sort(),
        phone.steps,
      ];
      const counts = new Set();
      for (let at = 0; at < length; at++) {
        await newPhone();
        Object.assign(phone, { steps: [], fault: { at, kind } });
        await importZip(zip).catch(() => {});
        phone.freeBytes = 8e9;
        await relaunch();
        expect([at, allRecords(), projectPaths().sort()]).toEqual(
          recordOf(ID) ? [at, records, paths] : [at, [], []],
        );
        expect(phone.pathsUnder("Caches")).toEqual([]);
        counts.add(allRecords().length);
      }
      expect(counts).toEqual(new Set([0, 1]));
    },
  );
});
