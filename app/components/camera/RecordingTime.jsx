import { useEffect, useState } from "react";
import { Text } from "react-native";
import { formatDuration } from "../../utils/text";
import styles from "./RecordingTime.styles";

export default function RecordingTime({ since, isFinishing }) {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      role="timer"
      style={isFinishing ? styles.finishing : styles.time}
      allowFontScaling={false}
    >
      {isFinishing ? "Saving" : formatDuration(now - since)}
    </Text>
  );
}
