const sample = require("../../test/fixtures/format-2.json");
const { dottedPhoto } = require("./targets");

const [KEY, RECORD] = Object.entries(sample.records).at(-1);
const SHOT = RECORD.captures.find(({ kind }) => kind === "photo");
const VIDEO = RECORD.captures.find(({ kind }) => kind === "video");

/** The project of format 2's sample under new ids, with `count` copies of its photo. */
function copyOfSample(count) {
  const projectId = crypto.randomUUID();
  const ids = Array.from({ length: count }, () => crypto.randomUUID());
  const renamed = (text, id = ids[0]) =>
    text.replaceAll(SHOT.projectId, projectId).replaceAll(SHOT.id, id);
  const files = {};
  for (const [path, base64] of Object.entries(sample.files))
    for (const id of path.includes(SHOT.id) ? ids : [ids[0]])
      if (!path.includes(VIDEO.id))
        files[renamed(path, id)] = path.endsWith(".json")
          ? renamed(Buffer.from(base64, "base64").toString(), id)
          : { base64 };
  const captures = ids.map((id) =>
    JSON.parse(renamed(JSON.stringify(SHOT), id)),
  );
  const text = renamed(JSON.stringify({ ...RECORD, captures }));
  return { files, key: renamed(KEY), text };
}

/** Makes a project for each name, and ends on the Projects list. */
async function addProjects(phone, ...names) {
  for (const name of names) {
    await phone.createProject(name, await dottedPhoto());
    await phone.byId("back").tap();
  }
}

module.exports = { addProjects, copyOfSample };
