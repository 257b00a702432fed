import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Foodlist } from '../../../api/foodlists';
import { Button } from '../../../components/Button';
import { SheetScreen } from '../../../components/SheetScreen';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../components/useOpenLink';
import { useRequireUser } from '../../../context/useRequireUser';
import { formatDay, formatPrice, type CurrencyFormat } from '../../../format';
import { LabelMeaning } from './LabelMeaning';
import { PriceHeading } from './PriceHeading';

type Props = StaticScreenProps<{
  restaurantId: string;
  restaurantName: string;
  /** Null if the thread named no dish. */
  dishName: string | null;
  price: string;
  city: CurrencyFormat;
  post: Foodlist['threadPost'];
}>;

/** A thread's price has no reports, so there is nothing to confirm. */
export function ThreadPriceSheet({ route }: Props) {
  const { restaurantId, restaurantName, dishName, price, city, post } =
    route.params;
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const openLink = useOpenLink();
  const postUrl = post?.url;
  const openAddMeal = () =>
    navigation.dispatch(StackActions.replace('AddMeal', { restaurantId }));

  return (
    <SheetScreen
      footer={
        <>
          <Button
            title={t('thread.addPrice')}
            icon="add"
            onPress={() => requireUser(openAddMeal, 'addPrice')}
          />
          {postUrl ? (
            <Button
              variant="secondary"
              title={t('thread.openPost')}
              icon="open-outline"
              onPress={() => openLink(postUrl)}
            />
          ) : null}
        </>
      }
    >
      <PriceHeading
        title={dishName ?? restaurantName}
        subtitle={dishName ? restaurantName : t('thread.subtitle')}
        price={formatPrice(price, city)}
      />
      <LabelMeaning label="said_in_thread" />
      {post?.postedOn ? (
        <Text variant="secondary" color="textSecondary">
          {t('thread.postedOn', { day: formatDay(post.postedOn) })}
        </Text>
      ) : null}
    </SheetScreen>
  );
}
