import { useState } from "react";
import { saveRegistration } from "../../stores/library/captures";
import { savePins } from "../../stores/library/matching";
import { showError, withErrorDialog } from "../../stores/messages";
import { pinnedOf } from "../../utils/compare/registration";

/**
 * Changes of a capture's pins, each of which can be undone. `chosen` is the index of
 * the pin that was touched last; choosing one stores nothing.
 */
export default function usePinEdits(capture) {
  const { projectId, id, registration } = capture;
  const { pins } = pinnedOf(capture);
  const [steps, setSteps] = useState([]);
  const [choice, setChoice] = useState(null);
  const lastStep = steps.findLast((step) => step.id === id);
  const chosen =
    choice && choice.registration === registration
      ? choice.index
      : pins.length - 1;

  async function save(next) {
    await savePins(capture, next);
    setSteps((earlier) => [...earlier, { id, registration }]);
  }

  // The step goes at once, so that a quick second Undo takes the one before it.
  function undo() {
    setSteps((earlier) => earlier.filter((step) => step !== lastStep));
    saveRegistration(projectId, id, () => lastStep.registration).catch(
      (error) => {
        setSteps((earlier) => [...earlier, lastStep]);
        showError(error, "It could not be undone");
      },
    );
  }

  return {
    pins,
    chosen,
    canUndo: lastStep !== undefined,
    save,
    choose: (index) => setChoice({ registration, index }),
    removeChosen: () =>
      withErrorDialog("The pin could not be removed", () =>
        save(pins.filter((_, index) => index !== chosen)),
      ),
    undo,
  };
}
