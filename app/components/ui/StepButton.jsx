import useRepeatingPress from "../../hooks/ui/useRepeatingPress";
import IconButton from "./IconButton";

export default function StepButton({ onStep, disabled, ...props }) {
  return <IconButton {...useRepeatingPress(onStep, disabled)} {...props} />;
}
