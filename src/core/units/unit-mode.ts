import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Bench } from '../bench/bench';
import type { Rates } from '../currency/rates';
import type { History } from '../history/history';
import { createTypingRecorder } from '../history/typing-recorder';
import type { Observable } from '../observable';
import type { Database } from '../storage/database';
import { openDocument } from '../storage/document';
import { CATEGORIES, type Category, type UnitEntry } from './categories';
import { convert } from './conversion';
import { detailsOf } from './details';
import { withKnownUnits } from './edits';
import type { Dialect } from './reading/dialect';
import { firstPair } from './reading/likely-target';

const RECENT_UNITS = 5;

const PairSchema = v.object({ from: v.string(), to: v.string(), variant: v.optional(v.string()) });
const MemorySchema = v.object({
  category: v.picklist(CATEGORIES),
  /** These two are by category. */
  pairs: v.record(v.string(), PairSchema),
  recent: v.record(v.string(), v.array(v.string())),
});

interface State {
  /** Whether the Bench shows units rather than files. */
  shown: boolean;
  entry: UnitEntry;
  /** The last result could not be saved to History. */
  unsaved: boolean;
}

interface UnitMode {
  state: Observable<State>;
  memory: Observable<v.InferOutput<typeof MemorySchema>>;
  show(shown: boolean): void;
  /** A category as it was left. */
  entryFor(category: Category, dialect?: Dialect): UnitEntry;
  /** Shows an entry without adding it to History. */
  load(entry: UnitEntry): void;
  /** Shows an entry, and saves its result to History once no other follows. */
  enter(entry: UnitEntry, dialect: Dialect): void;
  /** The same for a change to the entry that is shown. */
  change(change: Partial<UnitEntry>, dialect: Dialect): void;
}

interface Dependencies {
  db: Database;
  bench: Pick<Bench, 'draft'>;
  history: History;
  rates: Rates;
}

/** The Bench's other half. It lives outside React, so that Paste, History and links can open it. */
export async function openUnitMode({ db, bench, history, rates }: Dependencies): Promise<UnitMode> {
  const memory = await openDocument(db, 'units', MemorySchema, { category: 'length', pairs: {}, recent: {} });
  const values = new Map<Category, string>();

  function entryFor(category: Category, dialect?: Dialect): UnitEntry {
    const pair = memory.state.getState().pairs[category] ?? firstPair(category, dialect?.currency);
    return withKnownUnits({ category, ...pair, value: values.get(category) ?? '' });
  }

  const state = createStore<State>(() => ({
    shown: false,
    entry: entryFor(memory.state.getState().category),
    unsaved: false,
  }));
  const record = createTypingRecorder(history, () => state.setState({ unsaved: true }));

  function remember({ category, from, to, variant }: UnitEntry) {
    const before = memory.state.getState();
    const recent = [...new Set([from, to, ...(before.recent[category] ?? [])])].slice(0, RECENT_UNITS);
    const after = {
      category,
      pairs: { ...before.pairs, [category]: { from, to, variant } },
      recent: { ...before.recent, [category]: recent },
    };
    // If it cannot be stored, the choice still holds until the app closes.
    if (JSON.stringify(after) !== JSON.stringify(before)) memory.update(after).catch(() => undefined);
  }

  function load(entry: UnitEntry) {
    values.set(entry.category, entry.value);
    state.setState({ shown: true, entry, unsaved: false });
    remember(entry);
  }

  function enter(entry: UnitEntry, dialect: Dialect) {
    load(entry);
    // Worked out when it is saved, since new rates may arrive during the pause.
    record(() => {
      const { value: conversion } = convert(entry, dialect, rates.state.getState().table);
      return conversion ? detailsOf(conversion, dialect.notation) : null;
    });
  }

  // Files that reach the Bench, from History, a recipe or a link, must not wait unseen behind unit mode.
  bench.draft.subscribe(({ inspecting, preset }, before) => {
    if (inspecting > before.inspecting || (preset && preset !== before.preset))
      state.setState({ shown: false });
  });

  return {
    state,
    memory: memory.state,
    show: (shown) => state.setState({ shown }),
    entryFor,
    load,
    enter,
    change: (change, dialect) => enter({ ...state.getState().entry, ...change }, dialect),
  };
}
