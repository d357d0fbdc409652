import { createStore } from 'zustand/vanilla';
import type { Engine, ProbeCheck } from '../engine/contract';
import { catalogue, type Domain, DOMAINS } from '../formats/catalogue';
import type { Observable } from '../observable';
import { type Problem, problemOf } from '../problems';
import type { Database } from '../storage/database';
import { checkId, type Findings } from './availability';

export interface Capabilities {
  state: Observable<{ findings: Findings; measuring: boolean }>;
  /** Runs the checks that this build has not run, one at a time and only between the user's jobs. */
  measure(): Promise<void>;
  /** Runs at once what the target picker needs for these input formats. */
  measureFor(domain: Domain, formats: string[]): Promise<void>;
  remeasure(): Promise<void>;
}

function checksFor(domain: Domain, formats: string[]): ProbeCheck[] {
  return [
    ...formats.map((format) => ({ domain, direction: 'read' as const, format })),
    ...Object.keys(catalogue[domain].targets).map((format) => ({
      domain,
      direction: 'write' as const,
      format,
    })),
  ];
}

const ALL_CHECKS = DOMAINS.flatMap((domain) => {
  const { inputs, codecs } = catalogue[domain];
  return checksFor(domain, Object.keys({ ...inputs, ...codecs }));
});

interface Dependencies {
  db: Database;
  engine: Pick<Engine, 'probe'>;
  build: string;
  now: () => Date;
  /** Resolves when no job is running. */
  whenIdle: () => Promise<unknown>;
}

/** The capability probe and what it has found. Findings from another build do not count. */
export async function openCapabilities({
  db,
  engine,
  build,
  now,
  whenIdle,
}: Dependencies): Promise<Capabilities> {
  const rows = await db.selectFrom('capabilities').selectAll().where('build', '=', build).execute();
  const stored = rows.map(({ measuredAt, problem, ...check }) => {
    return [
      checkId(check),
      { measuredAt, problem: JSON.parse(problem ?? 'null') as Problem | null },
    ] as const;
  });
  const state = createStore(() => ({ findings: Object.fromEntries(stored), measuring: false }));
  const started = new Map(stored.map(([id]) => [id, Promise.resolve()]));

  async function run(check: ProbeCheck) {
    const problem = await engine.probe(check).then(() => null, problemOf);
    const measuredAt = now().toISOString();
    state.setState(({ findings }) => ({
      findings: { ...findings, [checkId(check)]: { measuredAt, problem } },
    }));
    // A stopped engine says nothing about the format, so the check runs again when it is next needed.
    if (problem?.code === 'engine-stopped') return void started.delete(checkId(check));
    const row = { ...check, build, measuredAt, problem: problem && JSON.stringify(problem) };
    // A finding that cannot be stored is measured again at the next launch, and must not hold up the other checks.
    await db
      .replaceInto('capabilities')
      .values(row)
      .execute()
      .catch(() => undefined);
  }

  function runOnce(check: ProbeCheck): Promise<void> {
    const running = started.get(checkId(check)) ?? run(check);
    started.set(checkId(check), running);
    return running;
  }

  async function measure() {
    state.setState({ measuring: true });
    try {
      for (const check of ALL_CHECKS)
        await (started.get(checkId(check)) ?? whenIdle().then(() => runOnce(check)));
    } finally {
      state.setState({ measuring: false });
    }
  }

  return {
    state,
    measure,
    async measureFor(domain, formats) {
      for (const check of checksFor(domain, formats)) await runOnce(check);
    },
    async remeasure() {
      started.clear();
      state.setState({ findings: {} });
      await measure();
    },
  };
}
