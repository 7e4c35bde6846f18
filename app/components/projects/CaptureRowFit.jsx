import { Text } from "react-native";
import useMatch from "../../hooks/compare/useMatch";
import { PRIORITY } from "../../stores/backgroundQueue";
import Verdict from "../verdict/Verdict";
import styles from "./CaptureRow.styles";

/** A row's `verdict`. A shot that still lacks its match gets it here. */
export default function CaptureRowFit({ capture, verdict }) {
  const { isSearching } = useMatch(capture, PRIORITY.idle);
  if (isSearching) return <Text style={styles.fit}>Matching…</Text>;
  return verdict && <Verdict {...verdict} style={styles.fit} />;
}
