import type { ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../components/useOpenLink';
import { spacing } from '../../theme';

export function ConsentText() {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.text}
    >
      <Trans
        ns="auth"
        i18nKey="consent"
        components={{
          terms: <PageLink path="/terms" />,
          privacy: <PageLink path="/privacy" />,
        }}
      />
    </Text>
  );
}

function PageLink({ path, children }: { path: string; children?: ReactNode }) {
  const openLink = useOpenLink();
  return (
    <Text
      role="link"
      variant="captionStrong"
      color="primaryText"
      onPress={() => openLink(path)}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.xs },
});
