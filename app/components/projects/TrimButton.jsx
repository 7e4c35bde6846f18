import { useNavigation } from "@react-navigation/native";
import { useTrimRequest } from "../../stores/trimRequest";
import Button from "../ui/Button";

export default function TrimButton({ photo, trim, save, ...props }) {
  const navigation = useNavigation();
  function open() {
    useTrimRequest.setState({ request: { photo, trim, save } });
    navigation.navigate("Trim");
  }
  return (
    <Button
      testID="trim-overlay"
      icon="crop-outline"
      label="Trim"
      onPress={open}
      {...props}
    />
  );
}
