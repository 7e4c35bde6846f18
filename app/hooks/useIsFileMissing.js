import { useEffect, useState } from "react";
import { fileExists } from "../services/storage/files";

/** False until it is known. */
export default function useIsFileMissing(path) {
  const [missingPath, setMissingPath] = useState(null);
  useEffect(() => {
    fileExists(path).then(
      (exists) => exists || setMissingPath(path),
      () => {},
    );
  }, [path]);
  return missingPath === path;
}
