import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { totalBytes } from '../../core/arithmetic';
import { isActive, type JobItem } from '../../core/jobs/job';
import { describeProblem } from '../../locales/i18n';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon, CircleCheckIcon, RefreshCwIcon, XIcon } from '../../ui/icons';
import { useLayout } from '../../ui/layout';
import { InlineNotice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { describeNames } from '../files/describe';
import { Thumbnail } from '../files/Thumbnail';
import { SaveAsRecipe } from '../recipes/SaveAsRecipe';
import { OutputActions } from '../result/OutputActions';
import { SizeChange } from './SizeChange';
import { useRetry } from './use-retry';

interface Props {
  item: JobItem;
}

const sourcesOf = ({ inputs }: JobItem) => inputs.map(({ file }) => file);

/** An item goes by its sources' name until it has outputs. */
function useHeading(item: JobItem) {
  const { t } = useTranslation();
  const files = item.state === 'done' ? item.outputs : sourcesOf(item);
  const [first] = item.inputs;
  return {
    title: describeNames(t, files[0]?.name ?? '', files.length),
    leading: first && <Thumbnail input={first} size={48} />,
  };
}

function Active({ item }: Props) {
  const { t } = useTranslation();
  const { runner } = useApp();
  const heading = useHeading(item);
  const running = item.state === 'running';
  return (
    <Row
      {...heading}
      subtitle={running ? t('jobs.converting', { progress: item.progress }) : t('jobs.waiting')}
      actions={
        <IconButton
          icon={XIcon}
          label={t('jobs.cancel', { name: heading.title })}
          onPress={() => runner.cancel([item.id])}
        />
      }
    >
      {running && (
        <Stack style={styles.below}>
          <ProgressBar label={heading.title} value={item.progress} />
        </Stack>
      )}
    </Row>
  );
}

function Stopped({ item }: Props) {
  const { t } = useTranslation();
  const retry = useRetry();
  const again = { label: t('jobs.retry'), onPress: () => retry([item]) };

  return (
    <Row
      {...useHeading(item)}
      subtitle={t(item.state === 'failed' ? 'jobs.failed' : 'jobs.cancelled')}
      actions={
        useLayout('narrow') ? (
          <IconButton {...again} icon={RefreshCwIcon} color="accent" />
        ) : (
          <Button {...again} variant="plain" />
        )
      }
    >
      {item.error && (
        <Stack style={styles.below}>
          <InlineNotice tone="danger" message={describeProblem(t, item.error)} />
        </Stack>
      )}
    </Row>
  );
}

function Done({ item }: Props) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const warnings = new Set(item.warnings.map((warning) => describeProblem(t, warning)));
  return (
    <>
      <Row
        {...useHeading(item)}
        subtitle={<SizeChange before={totalBytes(sourcesOf(item))} after={totalBytes(item.outputs)} />}
        trailing={
          <Stack row style={styles.marks}>
            <Icon glyph={CircleCheckIcon} color="accent" size={24} />
            <Icon glyph={ChevronRightIcon} size={18} />
          </Stack>
        }
        accessibilityHint={t('jobs.previewHint')}
        onPress={() => routes.navigate('Result', { item })}
      >
        {warnings.size > 0 && (
          <Stack gap="xs" style={styles.below}>
            {[...warnings].map((message) => (
              <InlineNotice key={message} tone="warning" message={message} />
            ))}
          </Stack>
        )}
      </Row>
      <OutputActions outputs={item.outputs}>
        <SaveAsRecipe itemId={item.id} />
      </OutputActions>
    </>
  );
}

/** Memoised: the runner replaces only the item that changed, so one item's progress redraws one card. */
export const ItemCard = memo(function ItemCard({ item }: Props) {
  const Ended = item.state === 'done' ? Done : Stopped;
  return <Card>{isActive(item) ? <Active item={item} /> : <Ended item={item} />}</Card>;
});

const styles = StyleSheet.create({ below: { paddingBottom: space.sm }, marks: { marginEnd: -space.sm } });
