import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common';
import { useAccount } from '../hooks/useAccount';
import { useWords } from '../hooks/useWords';
import { ExploreScreen } from '../screens/ExploreScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { TeacherHubScreen } from '../screens/TeacherHubScreen';
import { TYPE, useColors } from '../theme';
import { SCREENS, type TabParams } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

const HEIGHT = 58;

// Cancels the tab's padding, so that five labels fit on a 320-point screen.
const LABEL_STYLE = { ...TYPE.tag, marginHorizontal: -5, maxWidth: 80 };

const tab = (
  title: string,
  icon: IconName,
  focusedIcon = icon,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? focusedIcon : icon}
      tone={focused ? 'brand' : 'muted'}
    />
  ),
});

export const TabBar: FC = () => {
  const { t } = useWords();
  const { user } = useAccount();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: LABEL_STYLE,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name={SCREENS.home}
        component={HomeScreen}
        options={tab(t('common.tabs.home'), 'home-outline', 'home')}
      />
      <Tabs.Screen
        name={SCREENS.explore}
        component={ExploreScreen}
        options={tab(t('common.tabs.explore'), 'magnify')}
      />
      <Tabs.Screen
        name={SCREENS.library}
        component={LibraryScreen}
        options={tab(
          t('common.tabs.library'),
          'bookmark-multiple-outline',
          'bookmark-multiple',
        )}
      />
      <Tabs.Screen
        name={SCREENS.progress}
        component={ProgressScreen}
        options={tab(t('common.tabs.progress'), 'chart-donut')}
      />
      {user.isTeacher && (
        <Tabs.Screen
          name={SCREENS.teacherTab}
          component={TeacherHubScreen}
          options={{
            ...tab(t('common.tabs.teacherHub'), 'school-outline', 'school'),
            tabBarLabel: t('teaching.tabLabel'),
          }}
        />
      )}
    </Tabs.Navigator>
  );
};
