import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { reportOf } from '../../core/settings/feedback';
import { useApp } from '../../shell/app-context';
import { useOverlays } from '../../ui/Overlays';

export function useSendFeedback() {
  const { t, i18n } = useTranslation();
  const { device, capabilities } = useApp();
  const { attempt, dialog } = useOverlays();
  const { support } = device;

  const offerCopy = (report: string) =>
    dialog({
      title: t('settings.feedback.noMail'),
      message: t('settings.feedback.noMailAdvice', { address: support.feedbackAddress }),
      actions: [{ label: t('settings.feedback.copy'), onPress: () => attempt(() => setStringAsync(report)) }],
    });

  return () => {
    const report = reportOf(support, i18n.language, capabilities.state.getState().findings);
    support
      .compose({ subject: t('settings.feedback.subject'), body: `\n\n\n${report}` })
      .catch(() => offerCopy(report));
  };
}
