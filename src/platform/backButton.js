import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While mounted, Android's Back calls `onBack` and leaves the screen where it is. */
export function useBackButton(onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (goBack(), true));
    return () => subscription.remove();
  }, []);
}
