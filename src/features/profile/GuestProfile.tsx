import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { ProfileLayout } from './ProfileLayout';

const BENEFITS = [
  { name: 'prices', illustration: 'eyes', tint: 'blue' },
  { name: 'lists', illustration: 'map', tint: 'green' },
  { name: 'heat', illustration: 'fire', tint: 'peach' },
] as const;

export function GuestProfile() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <ProfileLayout
      user={null}
      title={t('guest.title')}
      subtitle={t('guest.subtitle')}
    >
      <Card style={styles.pitch}>
        <Text role="heading" variant="section">
          {t('guest.pitch')}
        </Text>
        {BENEFITS.map(({ name, illustration, tint }) => (
          <ListRow
            key={name}
            leading={<Illustration name={illustration} tint={tint} size={52} />}
            title={t(`guest.benefits.${name}.title`)}
            subtitle={t(`guest.benefits.${name}.message`)}
            style={styles.benefit}
          />
        ))}
        <Button
          title={t('guest.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
      <Card>
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </ProfileLayout>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.lg, padding: spacing.lg },
  benefit: { paddingHorizontal: 0, paddingVertical: 0 },
});
