import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../core/bench/draft';
import { catalogue } from '../../core/formats/catalogue';
import type { Allowance } from '../../core/formats/types';
import { FREE, leftToday, type Standing } from '../../core/plan/free-limits';
import { formatDuration, joinFacts } from '../../locales/formats';
import { useApp } from '../../shell/app-context';
import { Text } from '../../ui/Text';
import { useStanding } from './use-standing';

function describeLimit(t: TFunction, allowance: Allowance, standing: Standing): string {
  if (allowance === 'image-batch') return t('limits.line.images', { count: FREE.imagesPerBatch });
  return joinFacts([
    t(`limits.line.${allowance}`, { left: leftToday(allowance, standing), limit: FREE.conversionsPerDay }),
    allowance === 'video' && t('limits.line.videoLength', { length: formatDuration(FREE.videoSeconds) }),
  ]);
}

/** States the free limits that apply to what is on the Bench, and stands out when one would refuse it. */
export function LimitLines({ groups }: { groups: Group[] }) {
  const { t } = useTranslation();
  const { runner } = useApp();

  function linesOf(group: Group, standing: Standing): string[] {
    if (runner.refusalOf(group.domain, group)?.reason === 'pro-only') return [t('limits.line.proOnly')];
    const { allowance } = catalogue[group.domain];
    return allowance && !standing.pro ? [describeLimit(t, allowance, standing)] : [];
  }

  const lines = useStanding((standing) =>
    [...new Set(groups.flatMap((group) => linesOf(group, standing)))].join('\n'),
  );
  const refused = useStanding(() => groups.some((group) => runner.refusalOf(group.domain, group)));
  if (!lines) return null;
  return (
    <Text variant="caption" color={refused ? 'warning' : 'muted'} centered>
      {lines}
    </Text>
  );
}

const ALLOWANCES: Allowance[] = ['image-batch', 'audio', 'video', 'archive'];

/** How a free user stands against every limit. */
export function AllLimitLines() {
  const { t } = useTranslation();
  const lines = useStanding((standing) =>
    ALLOWANCES.map((each) => describeLimit(t, each, standing)).join('\n'),
  );
  return lines.split('\n').map((line) => (
    <Text key={line} variant="caption" color="muted">
      {line}
    </Text>
  ));
}
