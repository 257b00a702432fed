import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../theme';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetProps extends Omit<OverlayProps, 'position' | 'label'> {
  title?: string;
  /** A button at the end of the title's line. */
  titleAction?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

/** A bottom sheet inside a screen. For a sheet that is a route, see `SheetScreen`. */
export function Sheet({
  title,
  titleAction,
  footer,
  children,
  ...overlayProps
}: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The extra point absorbs rounding in the two measurements.
  const isOverflowing = contentHeight > viewportHeight + 1;
  return (
    <Overlay position="bottom" label={title ?? t('sheet')} {...overlayProps}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.sheet, { marginTop: insets.top + spacing.lg }]}
      >
        <View style={styles.handleArea}>
          <Touchable
            aria-label={t('close')}
            hitSlop={spacing.lg}
            onPress={overlayProps.onClose}
            style={styles.handle}
          />
        </View>
        {title ? (
          <View style={styles.titleRow}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            {titleAction ? (
              <View style={styles.titleAction}>{titleAction}</View>
            ) : null}
          </View>
        ) : null}
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {/* Claims touches, or the modal's swipe gesture would stop the content from scrolling. */}
          <View onStartShouldSetResponder={() => true} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View
            style={[
              styles.content,
              styles.footer,
              isOverflowing && styles.dividedFooter,
            ]}
          >
            {footer}
          </View>
        ) : null}
        <View style={{ height: Math.max(insets.bottom, spacing.sm) }} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  // The button's touch area overhangs the line.
  titleAction: { margin: -spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
