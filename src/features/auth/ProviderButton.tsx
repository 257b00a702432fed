import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignInProvider } from '../../api/auth';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { opacities, useTheme } from '../../theme';

export const PROVIDER_ICONS: Record<SignInProvider, IconName> = {
  apple: 'logo-apple',
  google: 'logo-google',
  whatsapp: 'logo-whatsapp',
  email: 'mail-outline',
};

interface ProviderButtonProps {
  provider: SignInProvider;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  ...buttonProps
}: ProviderButtonProps) {
  const { t } = useTranslation('auth');
  const { AppleButton } = useServices();
  const appleVariant = useTheme().scheme === 'dark' ? 'white' : 'black';

  // The system's button has neither a loading nor a disabled state.
  if (provider === 'apple' && AppleButton && !buttonProps.isLoading) {
    return (
      <View style={buttonProps.disabled && styles.disabled}>
        <AppleButton onPress={buttonProps.onPress} />
      </View>
    );
  }
  return (
    <Button
      title={t(`providers.${provider}`)}
      icon={PROVIDER_ICONS[provider]}
      variant={provider === 'apple' ? appleVariant : 'secondary'}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled, pointerEvents: 'none' },
});
