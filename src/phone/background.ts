import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import type { Background, ProgressNotice } from '../core/device/system';
import { light } from '../ui/palette';

const TAG = 'converting';
const ANDROID_13 = 33;

const notification = ({ title, detail, percent }: ProgressNotice) => ({
  taskTitle: title,
  taskDesc: detail,
  progressBar: { max: 100, value: percent },
});

/** The runner does the work. The library's task only keeps Android's timers going, until it is stopped. */
const untilStopped = () => new Promise<void>(() => undefined);

async function keepAwake() {
  // On Android a tag that was let go with no activity still counts as held, and activating would do nothing.
  await deactivateKeepAwake(TAG);
  await activateKeepAwakeAsync(TAG);
}

/** A foreground service on Android. On iOS a background task, which lasts about 30 seconds once the user leaves. */
export const phoneBackground: Background = {
  async start(notice) {
    await Promise.all([
      keepAwake(),
      BackgroundActions.start(untilStopped, {
        ...notification(notice),
        taskName: TAG,
        taskIcon: { name: 'app_mark', type: 'drawable' },
        color: light.accent,
        foregroundServiceType: ['dataSync'],
      }),
    ]);
  },
  update: (notice) => BackgroundActions.updateNotification(notification(notice)),
  async stop() {
    await Promise.all([deactivateKeepAwake(TAG), BackgroundActions.stop()]);
  },
  askToNotify() {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
    // The service runs whatever the answer, and Android itself stops asking after a second refusal.
    PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => undefined);
  },
  onExpired: (listener) => void BackgroundActions.on('expiration', listener),
};
