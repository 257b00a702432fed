import { useNavigation } from '@react-navigation/native';
import { useRequireUser } from '../../context/useRequireUser';

/** Returns a function that opens Add meal for the restaurant, after sign-in for a guest. */
export function useOpenAddMeal(restaurantId: string): () => void {
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  return () =>
    requireUser(
      () => navigation.navigate('AddMeal', { restaurantId }),
      'addPrice',
    );
}
