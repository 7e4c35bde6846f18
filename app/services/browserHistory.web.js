// Every entry has the page's one address, so a reload works on any static site.
// React Navigation's linking would also let Forward reopen a deleted project.
const currentStep = () => history.state?.step ?? 0;
let lastStep = currentStep();
let isGoingBack = false;

export function reserveBackSteps(depth) {
  if (isGoingBack) return;
  while (currentStep() < depth)
    history.pushState({ step: currentStep() + 1 }, "");
  lastStep = currentStep();
}

export function watchBrowserBack(getDepth, onBack) {
  function onPopState() {
    const step = currentStep();
    const wentBack = step < lastStep;
    lastStep = step;
    if (!wentBack) return;
    // The app's own back buttons leave their entries behind.
    if (getDepth() === 0) return history.go(-step - 1);
    isGoingBack = true;
    onBack();
    isGoingBack = false;
    // A screen may refuse. Chromium's Back skips entries pushed without a tap, so the old one is reused.
    if (getDepth() > step) history.forward();
  }
  window.addEventListener("popstate", onPopState);
  return () => window.removeEventListener("popstate", onPopState);
}
