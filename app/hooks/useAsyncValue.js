import { useEffect, useState } from "react";

/** Calls `ask` once: `{}` until it settles, then `{ value }` or `{ error }`. */
export default function useAnswer(ask) {
  const [answer, setAnswer] = useState({});
  useEffect(() => {
    ask().then(
      (value) => setAnswer({ value }),
      (error) => setAnswer({ error }),
    );
  }, [ask]);
  return answer;
}
