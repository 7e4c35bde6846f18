import { useNavigation } from "@react-navigation/native";

/** Opens a photo in Compare, or a video in the player. */
export default function useOpenCapture(capture) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(capture.kind === "photo" ? "Compare" : "Video", {
      projectId: capture.projectId,
      captureId: capture.id,
    });
}
