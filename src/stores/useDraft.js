import { useRef, useState } from 'react';
import { attempt } from './feedback';

/**
 * A draft that is handed to `store` at each change, so that nothing typed is lost. `change` takes new fields, or a
 * function of the latest draft that gives them. `fill` is the same for what the user did not type, and stores nothing.
 */
export function useDraft(initial, store) {
  const [draft, setDraft] = useState(initial);
  const latest = useRef(initial);

  function fill(fields) {
    latest.current = {
      ...latest.current,
      ...(typeof fields === 'function' ? fields(latest.current) : fields),
    };
    setDraft(latest.current);
  }

  function change(fields) {
    fill(fields);
    return attempt(() => store(latest.current));
  }
  return { draft, change, fill };
}
