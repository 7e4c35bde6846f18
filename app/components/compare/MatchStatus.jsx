import { toUserError } from "../../services/storage/diskSpace";
import Caption from "./Caption";

function statusOf(registration, overlaps, error) {
  if (error) {
    const { title, message } = toUserError(error, "It could not be matched");
    return `${title}. ${message}`;
  }
  if (!overlaps) return "The two barely overlap, so each is shown whole.";
  if (!registration.matrix)
    return "No sure match, so this is as shot.\nAdjust lets you fit it yourself.";
  if (!registration.inUse) return "As shot, the way you lined it up.";
  return registration.origin === "pins"
    ? "Matched by your pins."
    : "Matched to the old photo.";
}

export default function MatchStatus({ registration, overlaps, match }) {
  return match.isSearching ? (
    <Caption>Matching to the old photo…</Caption>
  ) : (
    <Caption testID="match-status">
      {statusOf(registration, overlaps, match.error)}
    </Caption>
  );
}
