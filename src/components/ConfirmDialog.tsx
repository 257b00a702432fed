import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps extends Pick<
  OverlayProps,
  'isVisible' | 'onHidden'
> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
  ...overlayProps
}: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Overlay
      position="center"
      label={title}
      onClose={onCancel}
      {...overlayProps}
    >
      <ScrollView
        bounces={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
        {children}
        <View style={styles.buttons}>
          <Button
            title={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            // A second tap can land during the closing animation.
            onPress={() => overlayProps.isVisible && onConfirm()}
          />
          <Button
            title={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
