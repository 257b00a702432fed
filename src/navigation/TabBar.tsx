import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useRequireUser } from '../context/useRequireUser';
import { radii } from '../theme';

const BUTTON_SIZE = 46;

/** The tabs, with the + button in the gap that they leave in the middle. */
export function TabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  return (
    <View>
      <BottomTabBar {...props} />
      <Touchable
        aria-label={t('tabs.add')}
        onPress={() =>
          requireUser(() => navigation.navigate('AddSheet'), 'addPrice')
        }
        style={styles.button}
      >
        <Gradient style={styles.circle}>
          <Icon name="add" size={28} color="textInverse" />
        </Gradient>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android stacks views by elevation, and the bar has 8.
  button: { position: 'absolute', top: 2, alignSelf: 'center', elevation: 9 },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
