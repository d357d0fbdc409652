import { applicationId, nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import * as MailComposer from 'expo-mail-composer';
import { requestReview } from 'expo-store-review';
import { Linking, Platform } from 'react-native';
import type { Support } from '../core/device/support';
import { mailtoLink } from '../core/settings/feedback';
import { config } from './config';

const { feedbackAddress, appStoreId } = config.extra;

const reviewPage =
  Platform.OS === 'android'
    ? `https://play.google.com/store/apps/details?id=${applicationId}`
    : appStoreId && `https://apps.apple.com/app/id${appStoreId}?action=write-review`;

export const phoneSupport: Support = {
  version: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  system: `${Platform.OS} ${Platform.Version}`,
  feedbackAddress,
  // iOS's composer needs an account in Apple's Mail. A link reaches any other mail app.
  compose: async (mail): Promise<unknown> =>
    (await MailComposer.isAvailableAsync())
      ? MailComposer.composeAsync({ ...mail, recipients: [feedbackAddress] })
      : Linking.openURL(mailtoLink(feedbackAddress, mail)),
  // The system rations its own prompt, so a tap could show nothing. It serves only until the app has a store page.
  rate: () => (reviewPage ? Linking.openURL(reviewPage) : requestReview()),
};
