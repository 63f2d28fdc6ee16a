import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Replaces Android's Back with `onBack` while `isEnabled` and the screen is focused. */
export const useBackHandler = (isEnabled: boolean, onBack: () => void): void => {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
};
