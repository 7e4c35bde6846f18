import { useDerivedValue } from "react-native-reanimated";
import { CENTRE, transformPoint } from "../../utils/geometry/matrix";
import Glass from "../ui/Magnifier";
import Blend from "./Blend";

/** The blend around the pin in hand, enlarged. */
export default function Magnifier({ pictures, pinned, toStage, ...props }) {
  const spot = useDerivedValue(() =>
    transformPoint(toStage.get(), pinned.get().pins.at(-1)?.from ?? CENTRE),
  );
  return (
    <Glass spot={spot} toStage={toStage} {...props}>
      {(placement, size) => (
        <Blend {...{ pictures, pinned, placement, size }} />
      )}
    </Glass>
  );
}
