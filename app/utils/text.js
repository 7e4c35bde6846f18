import { format } from "date-fns/format";

export const formatDate = (iso) => format(new Date(iso), "d MMM yyyy");
export const formatDateTime = (iso) =>
  format(new Date(iso), "d MMM yyyy, HH:mm:ss");
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export function formatDuration(ms) {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** One decimal, and never "-0.0". */
export const formatTenths = (value) =>
  (Math.round(value * 10) / 10 + 0).toFixed(1);
