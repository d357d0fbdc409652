import pLimit from 'p-limit';
import type { LocalFile } from '../device/files';
import type { PickedFile } from '../device/pickers';
import type { Input } from '../formats/types';
import { type Problem, problemOf } from '../problems';
import type { Engine } from './contract';

const AT_ONCE = 4;

export interface Rejected {
  file: LocalFile;
  problem: Problem;
}

/** Inspects picked files, in order. One that cannot be used is set aside with its cause. */
export async function inspectAll(
  engine: Engine,
  files: PickedFile[],
): Promise<{ inputs: Input[]; rejected: Rejected[] }> {
  const results = await pLimit(AT_ONCE).map(files, (file) =>
    file.problem
      ? { file, problem: file.problem }
      : engine.inspect(file).then(
          (info): Input => ({ file, info }),
          (error: unknown): Rejected => ({ file, problem: problemOf(error) }),
        ),
  );
  return {
    inputs: results.filter((result) => 'info' in result),
    rejected: results.filter((result) => 'problem' in result),
  };
}
