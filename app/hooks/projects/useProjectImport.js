import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { pickLargeFile } from "../../services/import/pickers";
import { adoptFile } from "../../services/storage/files";
import { importProject } from "../../stores/library/archives";
import { showNotice, withErrorDialog } from "../../stores/messages";
import { importWords } from "../../utils/library/importWords";
import useProgress from "../useProgress";

const FAILURE = "The project could not be imported";

/** `count` is how many imports have been done. */
export default function useProjectImport() {
  const navigation = useNavigation();
  const [progress, start] = useProgress(FAILURE);
  const [count, setCount] = useState(0);

  async function importPicked(picked, options) {
    const news = await importProject(await adoptFile(picked), options);
    if (!news) return navigation.navigate("Upgrade", { reason: "projects" });
    showNotice(importWords(news));
    setCount((before) => before + 1);
  }

  const pickAndImport = () =>
    withErrorDialog(FAILURE, async () => {
      const picked = await pickLargeFile();
      if (picked) start((options) => importPicked(picked, options));
    });
  return { progress, count, pickAndImport };
}
