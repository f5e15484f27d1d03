import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { open } from './navigation';

const useWanted = create(() => ({ wanted: false }));

/** Goes to the search field from anywhere, as the / key does. */
export function startSearch() {
  useWanted.setState({ wanted: true });
  open('Feeds');
}

/** The ref for that field. */
export function useSearchFocus() {
  const input = useRef(null);
  const { wanted } = useWanted();
  useEffect(() => {
    if (!wanted) return undefined;
    // The field can take focus only once its screen is in front.
    const frame = requestAnimationFrame(() => {
      input.current?.focus();
      useWanted.setState({ wanted: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [wanted]);
  return input;
}
