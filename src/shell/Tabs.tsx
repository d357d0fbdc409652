import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BenchScreen } from '../features/bench/BenchScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { JobBar } from '../features/job-progress/JobBar';
import { RecipesScreen } from '../features/recipes/RecipesScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { type Glyph, Icon } from '../ui/Icon';
import { ArrowLeftRightIcon, BookmarkIcon, HistoryIcon, WrenchIcon } from '../ui/icons';
import { space, useColors } from '../ui/theme';
import { Arrivals } from './Arrivals';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;

const tab = (title: string, glyph: Glyph): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused }) => <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} size={22} />,
});

const tabBar = (props: BottomTabBarProps) => (
  <>
    <JobBar />
    <BottomTabBar {...props} />
  </>
);

export function Tabs() {
  const { t } = useTranslation();
  const { muted } = useColors();
  const { bottom } = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
    tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xs },
  };
  return (
    <>
      <Tab.Navigator screenOptions={options} tabBar={tabBar}>
        <Tab.Screen
          name="Bench"
          component={BenchScreen}
          options={tab(t('bench.title'), ArrowLeftRightIcon)}
        />
        <Tab.Screen name="Tools" component={ToolsScreen} options={tab(t('tools.title'), WrenchIcon)} />
        <Tab.Screen name="History" component={HistoryScreen} options={tab(t('history.title'), HistoryIcon)} />
        <Tab.Screen
          name="Recipes"
          component={RecipesScreen}
          options={tab(t('recipes.title'), BookmarkIcon)}
        />
      </Tab.Navigator>
      <Arrivals />
    </>
  );
}
