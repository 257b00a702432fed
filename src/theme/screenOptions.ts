import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * For a route whose body is a `SheetScreen`. Leave it for another route with
 * `StackActions.replace`: the native stack then dismisses and presents in
 * order, whereas iOS ignores a modal presented while another is closing.
 */
export const sheetScreenOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  // Over the dimmed backdrop.
  statusBarStyle: 'light',
  contentStyle: { backgroundColor: 'transparent' },
} satisfies NativeStackNavigationOptions;

/** For a form, and for any screen that can open above a sheet or a form. */
export const modalScreenOptions = {
  presentation: 'fullScreenModal',
} satisfies NativeStackNavigationOptions;

export function getStatusBarStyle(isBackgroundDark: boolean): 'light' | 'dark' {
  return isBackgroundDark ? 'light' : 'dark';
}
