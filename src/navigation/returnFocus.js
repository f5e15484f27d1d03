import { navigationRef } from '../stores/navigation';

const LONGEST_TRAIL = 20;
// A field would bring up a touch keyboard, and the tabs are no place within a screen.
const NOT_RETURNED_TO = 'input, textarea, [role="navigation"] *';

function takesFocus(element) {
  element.focus({ preventScroll: true });
  return document.activeElement === element;
}

/**
 * In the browser, closing a screen or a post drops the keyboard's focus, and Tab would start again from afar.
 * This hands it back to the latest control that still shows. Returns the undo.
 */
export function returnFocus() {
  let trail = [];

  function remember({ target }) {
    if (target.matches(NOT_RETURNED_TO)) return;
    const earlier = trail.filter((element) => element.isConnected && element !== target);
    trail = [target, ...earlier].slice(0, LONGEST_TRAIL);
  }

  function restore() {
    if (document.activeElement === document.body) trail.some(takesFocus);
  }

  document.addEventListener('focusin', remember);
  // The browser takes the focus from what is hidden as it draws the next frame.
  const stop = navigationRef.addListener('state', () => requestAnimationFrame(() => setTimeout(restore)));
  return () => {
    stop();
    document.removeEventListener('focusin', remember);
  };
}
