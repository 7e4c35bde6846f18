import { useEffect, useState } from "react";

/** Calls `load` once: `{}` until it settles, then `{ value }` or `{ error }`. */
export default function useAsyncValue(load) {
  const [result, setResult] = useState({});
  useEffect(() => {
    load().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, [load]);
  return result;
}
