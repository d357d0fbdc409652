import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { App } from '../core/app';
import { compactApp, type ShareHost } from '../core/share/compact-app';
import { PaywallSheet } from '../features/paywall/PaywallSheet';
import { RecipeSheet } from '../features/recipes/RecipeSheet';
import { ResultSheet } from '../features/result/ResultSheet';
import { CompactBench } from '../features/share/CompactBench';
import { HandedOverSheet } from '../features/share/HandedOverSheet';
import { ProInAppSheet } from '../features/share/ProInAppSheet';
import { ShareContext } from '../features/share/share-context';
import { AppProvider } from './AppProvider';
import { AS_SHEET, NavigationFrame } from './NavigationFrame';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** The compact Bench over another app, with the sheets that it leads to. */
export function ShareRoot({ app, host }: { app: Promise<App>; host: ShareHost }) {
  const [compact] = useState(() => app.then(compactApp));
  return (
    <AppProvider app={compact} onLeave={host.close}>
      <ShareContext value={host}>
        <NavigationFrame seeThrough>
          <Stack.Navigator screenOptions={{ headerShown: false, ...AS_SHEET }}>
            {/* The compact Bench turns into Job Progress by itself, so going there stays in place. */}
            <Stack.Screen name="JobProgress" component={CompactBench} />
            <Stack.Screen name="Result" component={ResultSheet} />
            {host.handOver ? (
              <>
                <Stack.Screen name="Paywall" component={ProInAppSheet} />
                <Stack.Screen name="HandedOver" component={HandedOverSheet} />
              </>
            ) : (
              <>
                <Stack.Screen name="Paywall" component={PaywallSheet} />
                <Stack.Screen name="Recipe" component={RecipeSheet} />
              </>
            )}
          </Stack.Navigator>
        </NavigationFrame>
      </ShareContext>
    </AppProvider>
  );
}
