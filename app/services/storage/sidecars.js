// Small JSON files that repeat the records, so that the files alone can bring them back.
import { captureSidecar, projectSidecar } from "../../utils/library/paths";
import { parseRecord, stringifyRecord } from "../../utils/library/versions";
import { readText, writeText } from "./files";

export const readProjectSidecar = async (projectId) =>
  parseRecord("projectSidecar", await readText(projectSidecar(projectId)));

export const readCaptureSidecar = async (capture) =>
  parseRecord("captureSidecar", await readText(captureSidecar(capture)));

export const writeProjectSidecar = (projectId, { project, alignment, trash }) =>
  writeText(
    projectSidecar(projectId),
    stringifyRecord("projectSidecar", { project, alignment, trash }),
  );

export const writeCaptureSidecar = (capture) =>
  writeText(
    captureSidecar(capture),
    stringifyRecord("captureSidecar", capture),
  );

/** Of a record that there is only one of, such as the settings. */
export const readSidecar = async (key) =>
  parseRecord(key, await readText(`${key}.json`));

export const writeSidecar = (key, record) =>
  writeText(`${key}.json`, stringifyRecord(key, record));

const undated = ({ project, alignment, trash } = {}) =>
  JSON.stringify([{ ...project, updatedAt: null }, alignment, trash]);

/** A new capture changes only the project's date, which its own time tells as well. */
export const haveSameSidecar = (one, other) => undated(one) === undated(other);
