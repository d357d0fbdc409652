import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sheetOf } from '../../core/capabilities/sheet';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { GaugeIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { Pane, Panes } from '../../ui/Panes';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ConversionLine } from './ConversionLine';
import { FormatTags } from './FormatTags';

/** These need no codec, so there is nothing to measure. */
const TYPED = ['units', 'tools', 'currency'] as const;
/** The first domains have the longest lists. */
const IN_FIRST_PANE = 3;

export function CapabilityScreen() {
  const { t } = useTranslation();
  const { capabilities } = useApp();
  const { goBack } = useRoutes();
  const { attempt } = useOverlays();
  const { findings, measuring } = useStore(capabilities.state);
  const { domains, available, measured, total, measuredAt } = sheetOf(findings);

  const footer = (
    <>
      {measuring && <ProgressBar label={t('capabilities.measuring')} value={measured / total} />}
      <Button
        label={t('capabilities.remeasure')}
        busy={measuring}
        onPress={() => attempt(capabilities.remeasure)}
      />
    </>
  );
  const sections = domains.map((found) => <DomainSection key={found.domain} {...found} />);
  const when = measuredAt && t('capabilities.measuredAt', { moment: new Date(measuredAt) });

  return (
    <Screen paned title={t('capabilities.title')} footer={footer} onBack={goBack}>
      <Card>
        <Row
          icon={GaugeIcon}
          title={measuring ? t('capabilities.measuring') : t('capabilities.summary', { available, total })}
          subtitle={measuring ? t('capabilities.underWay') : when}
        />
      </Card>
      <Panes>
        <Pane>{sections.slice(0, IN_FIRST_PANE)}</Pane>
        <Pane>
          {sections.slice(IN_FIRST_PANE)}
          <Section label={t('capabilities.typed')}>
            <Card>
              {TYPED.map((kind) => (
                <ConversionLine
                  key={kind}
                  label={t(`capabilities.${kind}`)}
                  availability={{ state: 'available' }}
                />
              ))}
            </Card>
          </Section>
        </Pane>
      </Panes>
    </Screen>
  );
}

function DomainSection({ domain, inputs, codecs, targets }: ReturnType<typeof sheetOf>['domains'][number]) {
  const { t } = useTranslation();
  const name = t(`domains.${domain}.name`);
  return (
    <Section label={name}>
      <Card role="group" aria-label={name}>
        <FormatTags label={t('capabilities.inputs')} formats={inputs} />
        {codecs.length > 0 && <FormatTags label={t('capabilities.codecs')} formats={codecs} />}
        {targets.map(({ id, label, ...target }) => (
          <ConversionLine key={id} {...target} label={t('capabilities.to', { target: label })} />
        ))}
      </Card>
    </Section>
  );
}
