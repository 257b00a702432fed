import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignInOptions } from '../../api/auth';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { LabelChip } from '../../components/LabelChip';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../components/useOpenLink';
import { spacing, type PriceLabel } from '../../theme';
import { Section } from './Section';

const LABELS: PriceLabel[] = [
  'verified',
  'spotted',
  'from_restaurant',
  'needs_check',
  'said_in_thread',
];

const CREDITS = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org/about.html' },
  { name: 'fluentEmoji', url: 'https://github.com/microsoft/fluentui-emoji' },
  { name: 'ionicons', url: 'https://ionic.io/ionicons' },
  { name: 'inter', url: 'https://rsms.me/inter/' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const insets = useSafeAreaInsets();
  const openLink = useOpenLink();
  const contactEmail = useSignInOptions().data?.contactEmail;
  const linkProps = {
    role: 'link',
    trailing: <Icon name="open-outline" size={18} color="textSecondary" />,
  } as const;

  return (
    <>
      <ScreenHeader title={t('about.title')} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.introduction}>
          <Illustration name="plate" tint="peach" size={80} />
          <Text variant="title">{t('common:appName')}</Text>
          <Text color="textSecondary" align="center">
            {t('about.tagline')}
          </Text>
        </View>
        <Section title={t('about.labelsTitle')}>
          {LABELS.map(label => (
            <View key={label} accessible style={styles.label}>
              <LabelChip label={label} />
              <Text variant="secondary" color="textSecondary">
                {t(`about.labels.${label}`)}
              </Text>
            </View>
          ))}
        </Section>
        <Section title={t('about.helpTitle')}>
          {contactEmail !== undefined && (
            <ListRow
              {...linkProps}
              icon="mail-outline"
              title={t('about.contact')}
              subtitle={contactEmail}
              onPress={() => openLink(`mailto:${contactEmail}`)}
            />
          )}
          <ListRow
            {...linkProps}
            icon="document-text-outline"
            title={t('about.terms')}
            onPress={() => openLink('/terms')}
          />
          <ListRow
            {...linkProps}
            icon="shield-checkmark-outline"
            title={t('about.privacy')}
            onPress={() => openLink('/privacy')}
          />
        </Section>
        <Section title={t('about.creditsTitle')}>
          {CREDITS.map(({ name, url }) => (
            <ListRow
              {...linkProps}
              key={name}
              title={t(`about.credits.${name}.title`)}
              subtitle={t(`about.credits.${name}.source`)}
              onPress={() => openLink(url)}
            />
          ))}
        </Section>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  introduction: { alignItems: 'center', gap: spacing.sm },
  label: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
