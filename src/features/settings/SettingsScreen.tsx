import { useTranslation } from 'react-i18next';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Card, Section } from '../../ui/Card';
import { GaugeIcon, HistoryIcon, MailIcon, ScrollTextIcon, StarIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/LinkRow';
import { useOverlays } from '../../ui/Overlays';
import { Pane, Panes } from '../../ui/Panes';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useClearHistory } from '../history/use-clear-history';
import { RatesRow } from '../units/RatesRow';
import { LanguageRow } from './LanguageSheet';
import { PlanCard } from './PlanCard';
import { SpaceRow } from './SpaceRow';
import { useSendFeedback } from './use-send-feedback';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { pickers } = useApp().device;
  const routes = useRoutes();
  const clearHistory = useClearHistory();
  return (
    <Screen paned title={t('settings.title')} onBack={routes.goBack}>
      <Panes>
        <Pane>
          <PlanCard />
          <Section label={t('settings.general')}>
            <Card>
              <LanguageRow />
              <LinkRow
                icon={GaugeIcon}
                title={t('capabilities.title')}
                subtitle={t('settings.capabilitiesHint')}
                onPress={() => routes.navigate('Capabilities')}
              />
            </Card>
          </Section>
          <Section label={t('settings.currency')}>
            <Card>
              <RatesRow />
            </Card>
          </Section>
        </Pane>
        <Pane>
          <Section label={t('settings.storage.title')}>
            <Card>
              <SpaceRow kept="results" />
              {pickers.copies && <SpaceRow kept="copies" />}
              <Row
                icon={HistoryIcon}
                title={t('history.clearConfirm')}
                subtitle={t('settings.storage.historyHint')}
                onPress={clearHistory}
              />
            </Card>
          </Section>
          <About />
        </Pane>
      </Panes>
    </Screen>
  );
}

function About() {
  const { t } = useTranslation();
  const { support } = useApp().device;
  const routes = useRoutes();
  const { attempt } = useOverlays();
  const sendFeedback = useSendFeedback();
  return (
    <>
      <Section label={t('settings.about')}>
        <Card>
          <LinkRow icon={StarIcon} title={t('settings.rate')} onPress={() => attempt(support.rate)} />
          <LinkRow
            icon={MailIcon}
            title={t('settings.feedback.title')}
            subtitle={t('settings.feedback.hint')}
            onPress={sendFeedback}
          />
          <LinkRow
            icon={ScrollTextIcon}
            title={t('licences.open')}
            onPress={() => routes.navigate('Licences')}
          />
        </Card>
      </Section>
      <Stack gap="xs">
        <Text variant="captionStrong" color="muted" centered>
          {t('settings.version', { version: support.version })}
        </Text>
        <Text variant="caption" color="muted" centered>
          {t('settings.privacy')}
        </Text>
      </Stack>
    </>
  );
}
