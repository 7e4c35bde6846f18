import Comparison from "../components/compare/Comparison";
import Screen from "../components/ui/Screen";
import useCapture from "../hooks/projects/useCapture";

export default function CompareScreen({ route }) {
  const { capture, projectName } = useCapture(route.params);
  return capture ? (
    <Comparison key={capture.id} capture={capture} projectName={projectName} />
  ) : (
    <Screen title="This photo was deleted" />
  );
}
