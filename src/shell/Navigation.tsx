import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CapabilityScreen } from '../features/capabilities/CapabilityScreen';
import { JobProgressSheet } from '../features/job-progress/JobProgressSheet';
import { LicencesScreen } from '../features/licences/LicencesScreen';
import { PaywallSheet } from '../features/paywall/PaywallSheet';
import { RecipeSheet } from '../features/recipes/RecipeSheet';
import { ResultSheet } from '../features/result/ResultSheet';
import { LanguageSheet } from '../features/settings/LanguageSheet';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ToolScreen } from '../features/tools/typed/ToolScreen';
import { AS_SHEET, NavigationFrame } from './NavigationFrame';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigation() {
  return (
    <NavigationFrame>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Tool" component={ToolScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Capabilities" component={CapabilityScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group screenOptions={AS_SHEET}>
          <Stack.Screen name="Language" component={LanguageSheet} />
          <Stack.Screen name="JobProgress" component={JobProgressSheet} />
          <Stack.Screen name="Result" component={ResultSheet} />
          <Stack.Screen name="Recipe" component={RecipeSheet} />
          <Stack.Screen name="Paywall" component={PaywallSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationFrame>
  );
}
