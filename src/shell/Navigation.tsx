import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useContext } from 'react';
import { CapabilityScreen } from '../features/capabilities/CapabilityScreen';
import { JobProgressSheet } from '../features/job-progress/JobProgressSheet';
import { ResultSheet } from '../features/job-progress/ResultSheet';
import { LicencesScreen } from '../features/licences/LicencesScreen';
import { PaywallSheet } from '../features/paywall/PaywallSheet';
import { RecipeSheet } from '../features/recipes/RecipeSheet';
import { LanguageSheet } from '../features/settings/LanguageSheet';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ToolScreen } from '../features/tools/typed/ToolScreen';
import { LanguageDirection } from '../ui/Flow';
import { useColors, useIsDark } from '../ui/theme';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** "Contained" keeps a sheet inside the app's own view on iOS, under its dialogs and toasts. */
const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function useNavigationTheme(): Theme {
  const { accent, background, card, text, line, danger } = useColors();
  const colors = { primary: accent, background, card, text, border: line, notification: danger };
  return { ...DefaultTheme, dark: useIsDark(), colors };
}

export function Navigation() {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      direction={useContext(LanguageDirection)}
      documentTitle={{ enabled: false }}
    >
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
    </NavigationContainer>
  );
}
