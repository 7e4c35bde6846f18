import { View } from "react-native";
import ControlText from "./ControlText";
import styles from "./GuideAdvice.styles";

/** Guide's words, as large as the status line allows. A call to act is black on amber, for sunlight. */
export default function GuideAdvice({ testID, isCall, headline, detail }) {
  const text = { allowFontScaling: false, numberOfLines: 2 };
  const ink = isCall && styles.onCall;
  return (
    <View
      testID={testID}
      role="alert"
      style={[styles.card, isCall && styles.call]}
    >
      <ControlText
        {...text}
        style={[styles.headline, !detail && styles.alone, ink]}
      >
        {detail ? headline : headline.replace(", ", ",\n")}
      </ControlText>
      {detail && (
        <ControlText {...text} style={[styles.detail, ink]}>
          {detail}
        </ControlText>
      )}
    </View>
  );
}
