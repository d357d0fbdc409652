import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BenchScreen } from '../features/bench/BenchScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { JobBar } from '../features/job-progress/JobBar';
import { RecipesScreen } from '../features/recipes/RecipesScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { type Glyph, Icon } from '../ui/Icon';
import { ArrowLeftRightIcon, BookmarkIcon, HistoryIcon, WrenchIcon } from '../ui/icons';
import { useLayout } from '../ui/layout';
import { space, useColors } from '../ui/theme';
import { Arrivals } from './Arrivals';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;
const RAIL_WIDTH = 88;

const tab = (title: string, glyph: Glyph): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused }) => <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} size={22} />,
});

/** The tabs lie along the bottom, or on a tablet stand in a rail at the side where lines start. */
function useTabOptions(asRail: boolean): BottomTabNavigationOptions {
  const { muted, softAccent } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const bar = { tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xs } };
  const rail: BottomTabNavigationOptions = {
    tabBarPosition: 'left',
    tabBarVariant: 'material',
    tabBarActiveBackgroundColor: softAccent,
    tabBarStyle: [styles.rail, { paddingTop: top + space.md }],
  };
  return {
    headerShown: false,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    ...(asRail ? rail : bar),
  };
}

/** What every tab has at its foot. Beside a rail, no tab bar keeps it clear of the home bar. */
function TabFrame({ children }: PropsWithChildren) {
  return (
    <SafeAreaView edges={useLayout('wide') ? ['bottom'] : []} style={styles.fill}>
      {children}
      <JobBar />
    </SafeAreaView>
  );
}

const framed = ({ children }: PropsWithChildren) => <TabFrame>{children}</TabFrame>;

/** The view around the tabs keeps clear of the sides. */
const NO_SIDE_INSETS = { left: 0, right: 0 };

export function Tabs() {
  const { t } = useTranslation();
  const asRail = useLayout('wide');

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.fill}>
      <Tab.Navigator
        screenOptions={useTabOptions(asRail)}
        safeAreaInsets={NO_SIDE_INSETS}
        screenLayout={framed}
      >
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { fontSize: 11, lineHeight: 16 },
  rail: { minWidth: RAIL_WIDTH, paddingStart: space.sm, paddingEnd: space.sm },
});
