import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SheetScreen } from '../../../components/SheetScreen';
import { useRequireUser } from '../../../context/useRequireUser';
import { formatPrice, type CurrencyFormat } from '../../../format';
import { LabelMeaning } from './LabelMeaning';
import { PriceHeading } from './PriceHeading';

type Props = StaticScreenProps<{
  restaurantId: string;
  restaurantName: string;
  /** Null if the thread named no dish. */
  dishName: string | null;
  price: string;
  city: CurrencyFormat;
}>;

/** A thread's price has no reports, so there is nothing to confirm. */
export function ThreadPriceSheet({ route }: Props) {
  const { restaurantId, restaurantName, dishName, price, city } = route.params;
  const { t } = useTranslation('prices');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const openAddMeal = () =>
    navigation.dispatch(StackActions.replace('AddMeal', { restaurantId }));

  return (
    <SheetScreen
      footer={
        <Button
          title={t('thread.addPrice')}
          icon="add"
          onPress={() => requireUser(openAddMeal, 'addPrice')}
        />
      }
    >
      <PriceHeading
        title={dishName ?? restaurantName}
        subtitle={dishName ? restaurantName : t('thread.subtitle')}
        price={formatPrice(price, city)}
      />
      <LabelMeaning label="said_in_thread" />
    </SheetScreen>
  );
}
