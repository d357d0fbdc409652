import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Preset } from '../core/bench/draft';
import type { JobItem } from '../core/jobs/job';
import type { ToolInput } from '../core/tools/input';

export type TabRoutes = {
  Bench: undefined;
  Tools: undefined;
  History: undefined;
  Recipes: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `saved` says that History has this input already. */
  Tool: { input: ToolInput; saved?: true };
  Settings: undefined;
  Capabilities: undefined;
  Licences: undefined;
  Language: undefined;
  /** `earlier` are the ids of the jobs from before this tap on Convert, which are listed last. */
  JobProgress: { earlier: string[] } | undefined;
  Result: { item: JobItem };
  Recipe: { mode: 'new' | 'edit' | 'rename'; start: Preset & { id?: string; name?: string } };
  Paywall: undefined;
  /** Only in the share extension. */
  HandedOver: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Goes to a tab, and closes whatever is open above the tabs. */
export function useOpenTab() {
  const routes = useRoutes();
  return (screen: keyof TabRoutes) => routes.navigate('Tabs', { screen }, { pop: true });
}
