import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoodlistSummary } from '../../../api/foodlists';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

export function OfficialListCard({ list }: { list: FoodlistSummary }) {
  const { t } = useTranslation('foodlists');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Foodlist', { listId: list.id })}
        style={styles.content}
      >
        <Illustration name="map" tint="green" shape="square" size={56} />
        <View style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {list.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('restaurantCount', { count: list.itemCount })}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  details: { flex: 1, gap: 2 },
});
