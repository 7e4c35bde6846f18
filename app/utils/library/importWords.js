import { formatCount } from "../text";

/** What an import did, from the news that `importProject` gives. */
export function importWords(news) {
  const { name, isNew, added, renumbered, updated, fileCount } = news;
  const captures = formatCount(added, "capture");
  if (isNew) return `Imported “${name}”, with ${captures}.`;
  const deeds = [
    added > 0 && `added ${captures}`,
    renumbered > 0 && `renumbered ${renumbered}`,
    added === 0 &&
      fileCount > 0 &&
      !updated.includes("old photo") &&
      `restored ${formatCount(fileCount, "file")}`,
    updated.length > 0 && `updated its ${updated.join(", ")}`,
  ].filter(Boolean);
  return deeds.length > 0
    ? `“${name}”: ${deeds.join("; ")}.`
    : `“${name}” is here already. The file has nothing newer.`;
}
