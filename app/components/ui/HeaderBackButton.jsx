import { useNavigation } from "@react-navigation/native";
import IconButton from "./IconButton";

export default function HeaderBackButton({
  icon = "chevron-back",
  label = "Back",
}) {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="back"
      icon={icon}
      label={label}
      onPress={() => navigation.goBack()}
    />
  );
}
