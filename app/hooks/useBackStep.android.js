import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useStable } from './useStable';

/** Android's Back calls `stepBack` in place of leaving the screen. Without one, it leaves. */
export function useBackStep(stepBack) {
  const isActive = useIsFocused() && Boolean(stepBack);
  const onBack = useStable(stepBack);
  useEffect(() => {
    if (!isActive) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive, onBack]);
}
