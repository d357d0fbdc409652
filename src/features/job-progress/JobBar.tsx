import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { progressOf } from '../../core/jobs/job';
import { useRoutes } from '../../shell/routes';
import { Icon } from '../../ui/Icon';
import { ChevronUpIcon, CircleAlertIcon, CircleCheckIcon } from '../../ui/icons';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { column, radius, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useJobs } from './use-jobs';

/** Stands for the Job Progress sheet while that is closed, and opens it again. */
export function JobBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useRoutes();
  const uncovered = useIsFocused();
  const { items, active, title, summary } = useJobs();
  if (!uncovered || items.length === 0) return null;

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
          <Stack fill>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="muted">
              {summary}
            </Text>
          </Stack>
          <Icon glyph={ChevronUpIcon} color="accent" />
        </Stack>
        {active && <ProgressBar label={title} value={progressOf(items)} />}
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopStartRadius: radius.lg, borderTopEndRadius: radius.lg, backgroundColor: colors.softAccent },
  content: { ...column, paddingHorizontal: space.lg + space.xs, paddingVertical: space.md },
}));
