import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CountBadge, Icon, Text, type IconName } from '../components';
import { MyPageScreen } from '../features/account';
import { useUnreadMessages } from '../features/chat';
import { NotificationsScreen, useUnreadCount } from '../features/notifications';
import { InboxScreen, useInboxCount } from '../features/inbox';
import { PortfolioScreen } from '../features/portfolio';
import { HomeScreen, StaffProjectsScreen } from '../features/projects';
import { useIsStaff } from '../infrastructure';
import type { MainTabName } from '../routes';

const Tabs = createBottomTabNavigator();

const tabs: Record<
  MainTabName,
  { icon: IconName; getScreen: () => ComponentType }
> = {
  Home: { icon: 'House', getScreen: () => HomeScreen },
  Projects: { icon: 'HardHat', getScreen: () => StaffProjectsScreen },
  Inbox: { icon: 'Inbox', getScreen: () => InboxScreen },
  Portfolio: { icon: 'LayoutGrid', getScreen: () => PortfolioScreen },
  Notifications: { icon: 'Bell', getScreen: () => NotificationsScreen },
  MyPage: { icon: 'User', getScreen: () => MyPageScreen },
};

const customerTabs: MainTabName[] = [
  'Home',
  'Portfolio',
  'Notifications',
  'MyPage',
];
const staffTabs: MainTabName[] = [
  'Projects',
  'Inbox',
  'Portfolio',
  'Notifications',
  'MyPage',
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unreadMessages = useUnreadMessages();
  const counts: Partial<Record<MainTabName, number>> = {
    Home: unreadMessages,
    Projects: unreadMessages,
    Inbox: useInboxCount(),
    Notifications: useUnreadCount(),
  };
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {(state.routeNames as MainTabName[]).map((name, index) => {
        const color = index === state.index ? 'primary' : 'subtle';
        const [tab, count] = [t(`tabs.${name}`), counts[name]];
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={index === state.index}
            aria-label={count ? t('tabs.withCount', { tab, count }) : tab}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 shrink grow items-center justify-center gap-1 py-2 active:opacity-60"
          >
            <Icon name={tabs[name].icon} size={24} color={color} />
            {/* Tabs are equally wide, except that a longer label widens its own. */}
            <View className="min-w-14 max-w-full">
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                className="text-center"
              >
                {tab}
              </Text>
            </View>
            <CountBadge
              count={count}
              className="absolute left-1/2 top-1 ml-1"
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {(useIsStaff() ? staffTabs : customerTabs).map(name => (
      <Tabs.Screen key={name} name={name} getComponent={tabs[name].getScreen} />
    ))}
  </Tabs.Navigator>
);
