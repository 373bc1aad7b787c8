// Keeps the Tab key inside the topmost sheet or dialog, as a phone does for a screen reader.
const CONTROLS = ':is(button, input, textarea, [tabindex="0"]):not(:disabled)';

export function trapTab(event: KeyboardEvent): void {
  const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
  if (event.key !== 'Tab' || !dialog) return;

  const controls = [...dialog.querySelectorAll<HTMLElement>(CONTROLS)];
  if (event.shiftKey) controls.reverse();
  const next = controls.findIndex((control) => control === document.activeElement) + 1;
  controls[next % controls.length]?.focus();
  event.preventDefault();
}
