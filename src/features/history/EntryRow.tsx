import type { ReactNode } from 'react';
import type { HistoryEntry } from '../../core/history/entry';
import { ToolEntryRow } from '../tools/typed/ToolEntryRow';
import { UnitEntryRow } from '../units/UnitEntryRow';
import { FileEntryRow } from './FileEntryRow';

/** Each kind of entry draws and reopens itself. `actions` follow its own buttons. */
export function EntryRow({ entry, actions }: { entry: HistoryEntry; actions?: ReactNode }) {
  switch (entry.kind) {
    case 'file':
      return <FileEntryRow entry={entry} actions={actions} />;
    case 'unit':
      return <UnitEntryRow entry={entry} actions={actions} />;
    case 'tool':
      return <ToolEntryRow entry={entry} actions={actions} />;
  }
}
