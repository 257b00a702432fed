import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { getStatusBarStyle, useTheme } from '../theme';

/**
 * Makes the route's status bar light while `isLight`, for a screen whose top changes.
 * A screen that is always dark at the top sets `statusBarStyle: 'light'` in its route's options.
 */
export function useLightStatusBar(isLight: boolean): void {
  const navigation = useNavigation();
  const isDarkTheme = useTheme().scheme === 'dark';
  useLayoutEffect(() => {
    navigation.setOptions({
      statusBarStyle: getStatusBarStyle(isLight || isDarkTheme),
    });
  }, [navigation, isLight, isDarkTheme]);
}
