import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Licences } from '../../core/settings/licences';
import { Card, CardBlock, Section } from '../../ui/Card';
import { FoldRow } from '../../ui/FoldRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const DATA_CREDITS = ['units.rates.credit', 'licences.names', 'licences.weights'] as const;

/** What stands above the list of packages. */
export function Notices({ licences: { credits, ffmpegComponents } }: { licences: Licences }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Stack gap="md">
      <Section label={t('licences.ffmpeg')}>
        <Card>
          <CardBlock>
            <Text>{t('licences.ffmpegBuild')}</Text>
            <Text>{t('licences.ffmpegRelease')}</Text>
          </CardBlock>
          <FoldRow title={t('licences.components')} open={unfolded} onPress={() => setUnfolded(!unfolded)} />
          {unfolded &&
            Object.entries(ffmpegComponents).map(([kind, names]) => (
              <Row key={kind} title={kind} subtitle={names.join(', ')} />
            ))}
        </Card>
      </Section>
      <Section label={t('licences.data')}>
        <Card>
          {DATA_CREDITS.map((credit) => (
            <CardBlock key={credit}>
              <Text>{t(credit)}</Text>
            </CardBlock>
          ))}
        </Card>
      </Section>
      <Section label={t('licences.software', { count: credits.length })} />
    </Stack>
  );
}
