import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { FoodlistsScreen } from '../features/foodlists/FoodlistsScreen';
import { NearbyScreen } from '../features/nearby/NearbyScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { i18n } from '../i18n';
import { fonts, themes } from '../theme';
import { TabBar } from './TabBar';

function createTabOptions(
  title: string,
  icon: 'location' | 'map' | 'search' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primaryText' : 'textSecondary'}
      />
    ),
  };
}

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarInactiveTintColor:
      themes[theme.dark ? 'dark' : 'light'].colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarItemStyle: styles.item,
  }),
  screens: {
    Nearby: {
      screen: NearbyScreen,
      options: createTabOptions(i18n.t('tabs.nearby'), 'location'),
    },
    Foodlists: {
      screen: FoodlistsScreen,
      options: () => ({
        ...createTabOptions(i18n.t('tabs.foodlists'), 'map'),
        tabBarItemStyle: [styles.item, styles.beforeAddButton],
      }),
    },
    Search: {
      screen: SearchScreen,
      options: createTabOptions(i18n.t('tabs.search'), 'search'),
    },
    Profile: {
      screen: ProfileScreen,
      options: createTabOptions(i18n.t('tabs.profile'), 'person'),
    },
  },
});

const styles = StyleSheet.create({
  item: { marginTop: -1 },
  beforeAddButton: { marginEnd: '20%' },
  label: {
    flexShrink: 0,
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
  },
});
