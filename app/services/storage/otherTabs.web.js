/** A tab that missed another's shots would write its old list over them. */
export function onChangeInOtherTab(listener) {
  window.addEventListener("storage", listener);
}
