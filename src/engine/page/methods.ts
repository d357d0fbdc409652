import type { Inspection } from '../../core/engine/contract';
import { type Domain, formatLabel, recognise, targetOf } from '../../core/formats/catalogue';
import { extensionOf } from '../../core/formats/file-name';
import type { Call, Calls, KnownSource, Method } from '../../core/link/protocol';
import { Failure, type Problem, problemOf } from '../../core/problems';
import type { ConvertTask, DomainEngine, EngineInput, Task } from '../domain';
import type { Sink } from '../io/services';
import { explained, explaining } from './causes';
import type { OpenSource } from './open-sources';

export type Domains = Record<Domain, DomainEngine>;

interface CallSetting {
  open: OpenSource;
  domains: Domains;
  task: Task;
  progress: (fraction: number) => void;
  outputsWithin: (freeBytes: number) => () => Sink;
}

type Answer<M extends Method> = (
  parameters: Calls[M]['parameters'],
  setting: CallSetting,
) => Promise<Calls[M]['result']>;

async function openKnown(source: KnownSource, open: OpenSource): Promise<EngineInput> {
  return { ...(await open(source)), format: source.format };
}

const inspect: Answer<'inspect'> = async ({ source }, setting): Promise<Inspection> => {
  const { open, domains, task } = setting;
  const opened = await open(source);
  const kind = recognise({ bytes: opened.head, extension: extensionOf(source.name) });
  if (!kind) throw new Failure('unknown-format');
  try {
    return { ...kind, ...(await domains[kind.domain].inspect({ ...opened, format: kind.format }, task)) };
  } catch (error) {
    const failure = explained(error, kind);
    if (failure.problem.code !== 'unexpected') throw failure;
    // Inspecting only reads. If the same code reads the bundled sample, the fault lies in the file.
    await probe({ ...kind, direction: 'read' }, setting);
    throw explained(new Failure('damaged', failure.problem.values), kind);
  }
};

const preview: Answer<'preview'> = async ({ source, request }, { open, domains, task }) =>
  (await domains[source.domain]
    .preview?.(await openKnown(source, open), request, task)
    .catch(explaining(source))) ?? {};

const convert: Answer<'convert'> = async ({ domain, sources, target, options, freeBytes }, setting) => {
  const { open, domains, task, progress, outputsWithin } = setting;
  const [first, ...rest] = await Promise.all(sources.map((source) => openKnown(source, open)));
  if (!first) throw new Error('A conversion needs a source.');

  const warnings = new Map<string, Problem>();
  const warn: ConvertTask['warn'] = (code, values) =>
    warnings.set(JSON.stringify([code, values]), { code, values });
  const convertTask = { ...task, freeBytes, progress, warn, createOutput: outputsWithin(freeBytes) };
  const outputs = await domains[domain]
    .convert({ inputs: [first, ...rest], target, options }, convertTask)
    .catch(explaining({ domain, format: first.format }));
  return { outputs, warnings: [...warnings.values()] };
};

const probe: Answer<'probe'> = async ({ domain, direction, format }, { domains, task }) => {
  try {
    await (direction === 'read'
      ? domains[domain].probeRead(format, task)
      : domains[domain].probeWrite(format, task));
    return null;
  } catch (error) {
    if (problemOf(error).code === 'engine-stopped') throw error;
    // iOS's Lockdown Mode removes it.
    if (typeof WebAssembly === 'undefined') throw new Failure('no-webassembly');
    const detail = error instanceof Error ? error.message : String(error);
    throw direction === 'read'
      ? new Failure('cannot-read', { format: formatLabel({ domain, format }), detail })
      : new Failure('cannot-write', { format: targetOf(domain, format).label, detail });
  }
};

/** Hands a call to the domain that it concerns. */
export function answer({ method, parameters }: Call, setting: CallSetting): Promise<Calls[Method]['result']> {
  switch (method) {
    case 'inspect':
      return inspect(parameters, setting);
    case 'preview':
      return preview(parameters, setting);
    case 'convert':
      return convert(parameters, setting);
    case 'probe':
      return probe(parameters, setting);
  }
}
