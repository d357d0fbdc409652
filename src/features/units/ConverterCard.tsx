import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { asShown, asTyped } from '../../core/numbers/format';
import { isSized } from '../../core/units/categories';
import { plainValue } from '../../core/units/display';
import { restate } from '../../core/units/restate';
import { describeProblem } from '../../locales/i18n';
import { IconButton } from '../../ui/Button';
import { Card, CardBlock } from '../../ui/Card';
import { CopyButton } from '../../ui/CopyButton';
import { EraserIcon } from '../../ui/icons';
import { InlineNotice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Input } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { FigureLine } from './FigureLine';
import { SwapLine } from './SwapLine';
import { UnitPicker } from './UnitPicker';
import { NO_RESULT, SAMPLE_VALUE, type UnitModeView } from './use-unit-mode';
import type { ValueField } from './use-value-field';

/** Each keystroke draws it again, so its buttons are memoised. */
export function ConverterCard({ view, field }: { view: UnitModeView; field: ValueField }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<'from' | 'to'>();
  const { entry, drawn, conversion, dialect } = view;
  const { input, props, clear, finish } = field;
  const plain = drawn ? plainValue(drawn.result, entry.to) : '';
  const result = asShown(plain, dialect.notation) || NO_RESULT;
  const onChoose = useCallback(
    (side: 'from' | 'to') => {
      finish();
      setChoosing(side);
    },
    [finish],
  );
  const line = (side: 'from' | 'to') => ({ side, unitName: dialect.nameOf(entry[side]), onChoose });

  return (
    <Card>
      <CardBlock style={styles.block}>
        <FigureLine {...line('from')} length={entry.value.length}>
          {(figure) => (
            <Input
              {...props}
              ref={input}
              value={entry.value}
              aria-label={t('units.value')}
              inputMode={entry.from === 'sizeLetter' ? 'text' : 'decimal'}
              placeholder={isSized(entry.category) ? t('units.size') : SAMPLE_VALUE}
              style={[figure, styles.input]}
            />
          )}
        </FigureLine>
        <SwapLine />
        <FigureLine {...line('to')} length={result.length}>
          {(figure) => (
            <Text
              testID="result"
              aria-live="polite"
              variant="figure"
              color={conversion ? 'accent' : 'muted'}
              style={figure}
            >
              {result}
            </Text>
          )}
        </FigureLine>
        <Stack row style={styles.last}>
          <Stack fill style={styles.remark}>
            <Remark view={view} />
          </Stack>
          {entry.value !== '' && <IconButton icon={EraserIcon} label={t('units.clear')} onPress={clear} />}
          <CopyButton label={t('units.result')} text={asTyped(plain, dialect.notation)} />
        </Stack>
      </CardBlock>
      {choosing && <UnitPicker view={view} side={choosing} onClose={() => setChoosing(undefined)} />}
    </Card>
  );
}

/** Why there is no result, or the result put another way. */
function Remark({ view: { problem, conversion, dialect } }: { view: UnitModeView }) {
  const { t } = useTranslation();
  const message = problem && describeProblem(t, problem);
  // Someone half-way through "1 3/4" has made no mistake.
  if (message && problem.code !== 'amount-unfinished')
    return <InlineNotice tone="danger" message={message} />;
  return (
    <Text variant={message ? 'caption' : 'body'} color="muted">
      {message ?? (conversion && restate(conversion, dialect.notation))}
    </Text>
  );
}

const styles = StyleSheet.create({
  block: { gap: 0, paddingTop: space.lg, paddingBottom: space.xs },
  // The caret shows the focus, and a ring would crowd a figure this large.
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },

  remark: { paddingVertical: space.sm },
  last: { marginEnd: -space.sm },
});
