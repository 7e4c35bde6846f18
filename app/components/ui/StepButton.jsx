import useRepeatingPress from "../../hooks/ui/useRepeatingPress";
import IconButton from "./IconButton";

export default function StepButton({ onStep, disabled, ...props }) {
  return (
    <IconButton
      repeatable
      {...useRepeatingPress(onStep, disabled)}
      {...props}
    />
  );
}
