const CONTROLS = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;

/** Removes the control characters that XML forbids and no screen can show. */
export function withoutControls(text) {
  return text.replace(CONTROLS, '');
}
