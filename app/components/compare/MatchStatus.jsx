import { View } from "react-native";
import { toUserError } from "../../services/storage/diskSpace";
import { measuredFit } from "../../utils/compare/registration";
import Verdict from "../verdict/Verdict";
import { compareAdvice, shotVerdict } from "../verdict/verdictWords";
import Caption from "./Caption";

const APART = "The two barely overlap, so each is shown whole.";

function Outcome({ registration, overlaps, isMissing, error }) {
  if (isMissing) return <Caption>File missing.</Caption>;
  if (error) {
    const { title, message } = toUserError(error, "It could not be matched");
    return <Caption>{`${title}. ${message}`}</Caption>;
  }
  const fit = measuredFit(registration);
  if (fit) {
    const verdict = shotVerdict(fit);
    const more = overlaps ? compareAdvice(fit) : APART;
    const words = more ? `${verdict.words}\n${more}` : verdict.words;
    return <Verdict as={Caption} {...verdict} words={words} />;
  }
  if (!overlaps) return <Caption>{APART}</Caption>;
  if (!registration.inUse)
    return <Caption>As shot, the way you lined it up.</Caption>;
  return registration.origin === "pins" ? (
    <Caption>Matched by your pins.</Caption>
  ) : (
    <Caption>
      Matched by an earlier version, which did not judge the fit.
    </Caption>
  );
}

export default function MatchStatus({ match, ...pair }) {
  return match.isSearching ? (
    <Caption>Matching to the old photo…</Caption>
  ) : (
    <View testID="match-status">
      <Outcome error={match.error} {...pair} />
    </View>
  );
}
