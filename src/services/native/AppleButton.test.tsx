import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, useColorScheme } from 'react-native';
import '../../test/nativeModules';
import { ThemeProvider } from '../../theme';
import { AppleButton } from './AppleButton';

function renderButton(scheme: 'light' | 'dark') {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const onPress = jest.fn();
  render(<AppleButton onPress={onPress} />, { wrapper: ThemeProvider });
  return onPress;
}

test('reports a press without its event', () => {
  const onPress = renderButton('light');

  fireEvent.press(screen.root, { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

if (Platform.OS === 'ios') {
  test.each([
    ['light', 'RNAppleAuthButtonViewManagerBlackContinue'],
    ['dark', 'RNAppleAuthButtonViewManagerWhiteContinue'],
  ] as const)('in the %s theme, mounts %s', (scheme, expected) => {
    renderButton(scheme);

    expect(screen.root.type).toBe(expected);
  });
}
