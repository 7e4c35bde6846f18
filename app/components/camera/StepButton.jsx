import useRepeatingPress from "../../hooks/ui/useRepeatingPress";
import IconButton from "../ui/IconButton";
import CameraButton from "./CameraButton";

export default function StepButton({ onStep, disabled, ...props }) {
  return (
    <CameraButton
      as={IconButton}
      {...useRepeatingPress(onStep, disabled)}
      {...props}
    />
  );
}
