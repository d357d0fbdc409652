import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { progressOf } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Icon } from '../../ui/Icon';
import { ChevronUpIcon, CircleAlertIcon, CircleCheckIcon } from '../../ui/icons';
import { spread } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stack } from '../../ui/Stack';
import { radius, space, themedStyles } from '../../ui/theme';
import { Titles } from '../../ui/Titles';
import { Touchable } from '../../ui/Touchable';
import { describeJobs } from './describe';
import { useJobs } from './use-jobs';

/** Stands for the Job Progress sheet while that is closed, and opens it again. */
export function JobBar() {
  const hasJobs = useStore(useApp().runner.jobs, (jobs) => jobs.length > 0);
  return useIsFocused() && hasJobs ? <Bar /> : null;
}

function Bar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useRoutes();
  const { items, active, title, summary } = describeJobs(t, useJobs(), useApp().device.now());

  const complete = items.every(({ state }) => state === 'done');
  return (
    <Touchable
      accessibilityHint={t('jobs.reopenHint')}
      onPress={() => routes.navigate('JobProgress')}
      style={styles.bar}
    >
      <Stack gap="sm" style={styles.content}>
        <Stack row gap="md">
          {!active && (
            <Icon
              glyph={complete ? CircleCheckIcon : CircleAlertIcon}
              color={complete ? 'accent' : 'danger'}
              size={24}
            />
          )}
          <Titles title={title} subtitle={summary} />
          <Icon glyph={ChevronUpIcon} color="accent" />
        </Stack>
        {active && <ProgressBar label={title} value={progressOf(items)} />}
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg, backgroundColor: colors.softAccent },
  content: { ...spread, paddingHorizontal: space.lg + space.xs, paddingVertical: space.md },
}));
