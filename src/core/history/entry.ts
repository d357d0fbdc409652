import type { Domain } from '../formats/catalogue';
import type { ToolDetails } from '../tools/input';
import type { UnitDetails } from '../units/details';

/** A job with at least one completed item. The job's own rows hold its files and options. */
export interface FileDetails {
  kind: 'file';
  jobId: string;
  domain: Domain;
  target: string;
  /** Of the first completed item. */
  sourceName: string;
  sourceCount: number;
  sourceBytes: number;
  outputBytes: number;
}

/** What an entry shows and reopens, in values, so that it reads right in any language. */
export type HistoryDetails = FileDetails | UnitDetails | ToolDetails;

export type HistoryEntry = { id: string; createdAt: string } & HistoryDetails;
