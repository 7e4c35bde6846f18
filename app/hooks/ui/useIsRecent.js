import { useEffect, useState } from "react";

/** Whether there is a `value`, and it came less than `ms` ago. */
export default function useIsRecent(value, ms) {
  const [old, setOld] = useState(null);
  useEffect(() => {
    if (!value) return undefined;
    const timer = setTimeout(() => setOld(value), ms);
    return () => {
      clearTimeout(timer);
      setOld(null);
    };
  }, [value, ms]);
  return Boolean(value) && value !== old;
}
