import { useEffect } from "react";
import Comparison from "../components/compare/Comparison";
import Screen from "../components/ui/Screen";
import useTakes from "../hooks/compare/useTakes";

export default function CompareScreen({ navigation, route }) {
  const takes = useTakes(route.params);
  const isEmpty = !takes.capture;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [navigation, isEmpty]);
  return isEmpty ? <Screen title="Compare" /> : <Comparison takes={takes} />;
}
