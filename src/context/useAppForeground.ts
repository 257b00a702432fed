import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, such as from Settings. */
export function useAppForeground(listener: () => void): void {
  const onForeground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
