import clamp from 'lodash/clamp';
import { Animated, PanResponder } from 'react-native';

const MOST_ZOOM = 8;
const DOUBLE_TAP = { ms: 300, zoom: 2.5 };
const TAP_SLOP = 8;
const DISMISS_DISTANCE = 120;

function grip({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch, drag and double tap for a `picture` that is centred on the `screen`. Unzoomed, a long drag dismisses it. */
export function createZoom({ screen, picture, onDismiss }) {
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  const view = { scale: 1, x: 0, y: 0 };
  let held;
  let travelled;
  let lastTapAt = 0;

  function move(dx, dy, factor = 1, about = { x: screen.width / 2, y: screen.height / 2 }) {
    const scale = clamp(view.scale * factor, 1, MOST_ZOOM);
    const shift = (axis, side, by) => {
      const fixed = about[axis] - screen[side] / 2;
      const slack = Math.max(0, (picture[side] * scale - screen[side]) / 2);
      return clamp(fixed + ((view[axis] - fixed) * scale) / view.scale + by, -slack, slack);
    };
    Object.assign(view, { x: shift('x', 'width', dx), y: shift('y', 'height', dy), scale });
    for (const name of Object.keys(values)) values[name].setValue(view[name]);
  }

  const responder = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant(event) {
      held = grip(event);
      travelled = { distance: 0, pinched: false };
    },
    onPanResponderMove(event) {
      const now = grip(event);
      if (now.fingers === held.fingers) {
        move(now.x - held.x, now.y - held.y, held.spread ? now.spread / held.spread : 1, now);
        travelled.distance += Math.hypot(now.x - held.x, now.y - held.y);
      }
      travelled.pinched ||= now.fingers > 1;
      held = now;
    },
    onPanResponderRelease(_, { dy }) {
      if (travelled.pinched) return;
      if (view.scale === 1 && Math.abs(dy) > DISMISS_DISTANCE) return onDismiss();
      if (travelled.distance > TAP_SLOP) return;
      const isSecondTap = Date.now() - lastTapAt < DOUBLE_TAP.ms;
      lastTapAt = isSecondTap ? 0 : Date.now();
      if (isSecondTap) move(0, 0, view.scale > 1 ? 0 : DOUBLE_TAP.zoom, held);
    },
  });

  return {
    handlers: responder.panHandlers,
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    zoomBy: (factor) => move(0, 0, factor),
  };
}
