import storage from 'expo-sqlite/kv-store';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { HomeScreen, SharedFolder } from '../core/device/system';
import type { HomeContent } from '../core/widget/home-content';
import { widgetBeforeFirstLaunch } from '../shell/inform-system';
import { drawWidget } from './AndroidWidget';
import { config } from './config';
import { androidBridge, iosBridge } from './system-bridge';

/** The widget and the shortcuts read this file from the shared folder. */
export const iosHomeScreen = (folder: SharedFolder): HomeScreen => ({
  async show(content) {
    await folder.write('home.json', JSON.stringify(content));
    iosBridge.reloadWidgets();
  },
});

const WIDGET = 'Recipes';

export const androidHomeScreen: HomeScreen = {
  async show({ widget, shortcuts }) {
    await storage.setItemAsync(WIDGET, JSON.stringify(widget));
    await requestWidgetUpdate({ widgetName: WIDGET, renderWidget: () => drawWidget(widget) });
    await androidBridge.setShortcuts(shortcuts);
  },
};

/** Android starts the app's JavaScript, with no screen, to draw a widget that is added or resized. */
export function answerAndroidWidget(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    const stored = await storage.getItemAsync(WIDGET);
    const content = stored
      ? (JSON.parse(stored) as HomeContent['widget'])
      : await widgetBeforeFirstLaunch(config.scheme);
    renderWidget(drawWidget(content));
  });
}
