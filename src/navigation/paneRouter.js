import { CommonActions } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';

const CLOSE_POST = CommonActions.setParams({ post: undefined });

// React Navigation keeps one entry in the browser's history for each entry here.
const withHistory = (state) =>
  state && {
    ...state,
    history: state.routes.flatMap(({ name, params }) => (params?.post ? [name, 'post'] : [name])),
  };

/** Makes the post beside a list (see SplitView) a step of its own, which the browser's or Android's Back undoes. */
export function paneRouter(stack) {
  function getStateForAction(state, action, options) {
    // A screen's own Back arrow names its source, and leaves the screen.
    const closesPost = action.type === 'GO_BACK' && !action.source && state.routes[state.index].params?.post;
    return stack.getStateForAction(state, closesPost ? CLOSE_POST : action, options);
  }

  const { getInitialState, getRehydratedState, getStateForRouteFocus } = stack;
  return mapValues(
    { getInitialState, getRehydratedState, getStateForRouteFocus, getStateForAction },
    (step) =>
      (state, ...rest) => {
        const next = step.call(stack, state, ...rest);
        return next === state ? state : withHistory(next);
      },
  );
}
