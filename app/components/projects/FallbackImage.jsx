import { useState } from "react";
import StoredImage from "../ui/StoredImage";

/** The first of `files` that loads. */
export default function FallbackImage({ files, ...props }) {
  const [failed, setFailed] = useState([]);
  const file = files.find((each) => !failed.includes(each));
  return (
    <StoredImage
      file={file}
      onError={() => setFailed((before) => [...before, file])}
      {...props}
    />
  );
}
