import { useState } from 'react';
import { Button } from './Button';

const MORE_AT_ONCE = 100;

/** For a long list in a Section: `[shown, button]`, its `first` items and the button that shows more of them. */
export function useShowMore(items, first) {
  const [most, setMost] = useState(first);
  const left = items.length - most;
  return [
    items.slice(0, most),
    left > 0 && (
      <Button look="plain" label={`Show more (${left})`} onPress={() => setMost(most + MORE_AT_ONCE)} />
    ),
  ];
}
