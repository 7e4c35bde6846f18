import { Image } from "expo-image";
import { useEffect, useEffectEvent } from "react";
import useFileUri from "../../hooks/useFileUri";

/** A stored path or a temp file. Nothing is cached on disk, so a deleted photo is gone. */
export default function StoredImage({ file, label = "", onError, ...props }) {
  const { uri, error } = useFileUri(file);
  const report = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (error) report();
  }, [error]);
  return (
    <Image
      source={uri ? { uri } : null}
      alt={label}
      accessible={label !== ""}
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      onError={onError}
      {...props}
    />
  );
}
