import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SWIPE_DISTANCE, SwipeHint } from './SwipeHint';

// The left edge is left to the swipe that goes back.
const CLEAR_OF_EDGE = { left: -24 };

/** Runs `onSwipe` when its child is pulled to the right, and springs back. */
export function SwipeRow({ icon, label, onSwipe, children }) {
  const row = useRef(null);
  return (
    <Swipeable
      ref={row}
      hitSlop={CLEAR_OF_EDGE}
      leftThreshold={SWIPE_DISTANCE}
      overshootLeft={false}
      renderLeftActions={() => <SwipeHint icon={icon} label={label} />}
      onSwipeableWillOpen={() => onSwipe()}
      onSwipeableOpen={() => row.current?.close()}
    >
      {children}
    </Swipeable>
  );
}
