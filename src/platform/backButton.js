import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's Back calls `onBack` and leaves the screen where it is. */
export function useBackButton(onBack, active = true) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (goBack(), true));
    return () => subscription.remove();
  }, [active]);
}
