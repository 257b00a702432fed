import { AppleButton as LibraryButton } from '@invertase/react-native-apple-authentication';
import { CONTROL_HEIGHT, radii, useTheme } from '../../theme';
import type { AppleButtonProps } from '../signIn';

/** The system's ASAuthorizationAppleIDButton. iOS only. */
export function AppleButton({ onPress }: AppleButtonProps) {
  const { scheme } = useTheme();
  return (
    <LibraryButton
      buttonType={LibraryButton.Type.CONTINUE}
      buttonStyle={
        scheme === 'dark'
          ? LibraryButton.Style.WHITE
          : LibraryButton.Style.BLACK
      }
      cornerRadius={radii.control}
      style={{ height: CONTROL_HEIGHT }}
      onPress={() => onPress()}
    />
  );
}
