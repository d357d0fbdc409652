import { version } from '../../package.json';
import type { Support } from '../../src/core/device/support';
import { mailtoLink } from '../../src/core/settings/feedback';

const feedbackAddress = 'feedback@example.com';

export const browserSupport: Support = {
  version,
  system: navigator.userAgent,
  feedbackAddress,
  compose: (mail) => Promise.resolve(open(mailtoLink(feedbackAddress, mail))),
  rate: () => Promise.resolve(alert('On a phone, this opens the app’s page in the store.')),
};
