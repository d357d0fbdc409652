import { basename, resolve } from 'node:path';
import { inspectAll } from '../../src/core/engine/inspect-all';
import { byDomain } from '../../src/core/formats/catalogue';
import type { Options } from '../../src/core/formats/options';
import type { JobItem, JobState } from '../../src/core/jobs/job';
import { whenEnded } from '../../src/core/jobs/runner';
import { type Problem, problemOf } from '../../src/core/problems';
import { createI18n, describeProblem } from '../../src/locales/i18n';
import type { Phone } from './phone';

/** One line of the command's output. */
interface ItemReport {
  source: string;
  state: JobState;
  outputs: string[];
  warnings: string[];
  error: string | null;
  ms: number;
}

const { t } = createI18n('en');
const inWords = (problem: Problem) => describeProblem(t, problem);

function reportOf({
  inputs,
  state,
  outputs,
  warnings,
  error,
  startedAt = 0,
  endedAt = 0,
}: JobItem): ItemReport {
  return {
    source: inputs[0]?.file.name ?? '',
    state,
    outputs: outputs.map(({ uri }) => uri),
    warnings: warnings.map(inWords),
    error: error && inWords(error),
    ms: endedAt - startedAt,
  };
}

function refused(source: string, problem: Problem): ItemReport {
  return { source, state: 'failed', outputs: [], warnings: [], error: inWords(problem), ms: 0 };
}

/** Converts files as the Bench would, and reports each item in the order of the paths. */
export async function convertFiles(
  phone: Phone,
  paths: string[],
  target: string,
  options: Options = {},
): Promise<ItemReport[]> {
  const { device, engine, runner } = phone;
  const files = await Promise.all(
    paths.map(async (path) => ({
      uri: resolve(path),
      name: basename(path),
      size: (await device.files.size(path)) ?? 0,
    })),
  );
  const { inputs, rejected } = await inspectAll(engine, files);
  const reports = new Map<unknown, ItemReport>(
    rejected.map(({ file, problem }) => [file, refused(file.name, problem)]),
  );

  const jobs = byDomain(inputs).map(async ({ domain, inputs: ofDomain }) => {
    try {
      const started = await runner.start(domain, { inputs: ofDomain, target, options });
      if ('refusal' in started) throw new Error(`A free limit refused it: ${started.refusal.reason}.`);
      const { items } = await whenEnded(runner, started.job.id);
      for (const item of items) reports.set(item.inputs[0]?.file, reportOf(item));
    } catch (error) {
      for (const { file } of ofDomain) reports.set(file, refused(file.name, problemOf(error)));
    }
  });
  await Promise.all(jobs);
  runner.dismissEnded();
  return files.flatMap((file) => reports.get(file) ?? []);
}
