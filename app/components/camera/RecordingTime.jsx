import { useEffect, useState } from "react";
import { Text } from "react-native";
import { formatDuration } from "../../utils/text";
import styles from "./RecordingTime.styles";

export default function RecordingTime({ since }) {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text role="timer" style={styles.time} allowFontScaling={false}>
      {formatDuration(now - since)}
    </Text>
  );
}
