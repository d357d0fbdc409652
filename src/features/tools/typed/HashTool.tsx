import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { HashAlgorithm } from '../../../core/device/contents';
import { outcomeOf } from '../../../core/outcome';
import { ALGORITHMS, HASHES, hashOf, readChecksums, verdictOf } from '../../../core/tools/hashes';
import { isTyped, type Source } from '../../../core/tools/source';
import { useApp } from '../../../shell/app-context';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { SourceField } from './SourceField';
import type { ToolProps } from './tool';
import { ToolField } from './ToolField';
import { useRecord } from './use-record';
import { useWork } from './use-work';
import { ValueRow } from './ValueRow';

function useHash(source: Source, algorithm: HashAlgorithm) {
  const { device } = useApp();
  const work = useWork(
    useCallback(
      async (signal) => (source ? hashOf(device, source, algorithm, signal) : undefined),
      [device, source, algorithm],
    ),
  );
  return work.busy && !isTyped(source) ? { ...work, value: undefined } : work;
}

export function HashTool({ input, onChange }: ToolProps<'hash'>) {
  const { t } = useTranslation();
  const source = input.file ?? input.text;
  const hashes = {
    sha256: useHash(source, 'sha256'),
    sha1: useHash(source, 'sha1'),
    md5: useHash(source, 'md5'),
  };
  const problem = Object.values(hashes).find((hash) => hash.problem)?.problem;
  const expected = outcomeOf(input.expected, readChecksums);
  const verdict = expected.value && verdictOf(expected.value, (algorithm) => hashes[algorithm].value);
  useRecord(input, hashes.sha256.value);

  const digests = source !== '' && !problem && (
    <Card>
      {ALGORITHMS.map((algorithm) => (
        <ValueRow key={algorithm} label={HASHES[algorithm].label} value={hashes[algorithm].value} />
      ))}
    </Card>
  );

  return (
    <>
      <SourceField
        label={t('typedTools.hash.field')}
        placeholder={t('typedTools.hash.placeholder')}
        input={input}
        problem={problem}
        onChange={onChange}
      />
      {!input.file && digests}
      <ToolField
        label={t('typedTools.hash.expected')}
        placeholder={t('typedTools.hash.expectedPlaceholder')}
        text={input.expected}
        problem={expected.problem}
        onChange={(text) => onChange({ expected: text })}
      />
      {verdict && (
        <Notice
          tone={verdict.matches ? 'success' : 'danger'}
          message={t(verdict.matches ? 'typedTools.hash.matches' : 'typedTools.hash.differs', {
            algorithm: HASHES[verdict.algorithm].label,
          })}
        />
      )}
      {/* Someone who picks a file has come for the verdict, which the digests would push out of sight. */}
      {input.file && digests}
    </>
  );
}
