import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { FONT_WEIGHTS } from '@/constants/theme';
import { useActiveTasks } from '@/hooks/tasks/use-active-tasks';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { MeetingsScreen } from '@/screens/MeetingsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TasksScreen } from '@/screens/TasksScreen';
import { TemplatesScreen } from '@/screens/TemplatesScreen';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={26} color={focused ? 'accentText' : 'textMuted'} />
    ),
  };
}

export function TabNavigator() {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'tasks']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const overdueCount = useActiveTasks()?.counts.overdue ?? 0;
  const badgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: overdueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : overdueCount,
    tabBarAccessibilityLabel: t('tasks:list.tabLabel', { count: overdueCount }),
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Meetings"
        component={MeetingsScreen}
        options={createTabOptions(t('tabs.meetings'), 'book')}
      />
      <Tab.Screen
        name="Tasks"
        component={TasksScreen}
        options={{
          ...createTabOptions(t('tabs.tasks'), 'check-circle'),
          ...(overdueCount > 0 && badgeOptions),
        }}
      />
      <Tab.Screen
        name="Templates"
        component={TemplatesScreen}
        options={createTabOptions(t('tabs.templates'), 'sticky-note-2')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: FONT_WEIGHTS.medium },
  badge: { color: colors.onAccent, fontSize: 11, fontWeight: FONT_WEIGHTS.bold },
}));
