import type { Generated } from 'kysely';
import type { ProbeCheck } from '../engine/contract';
import type { Domain } from '../formats/catalogue';
import type { JobState } from '../jobs/job';

/** JSON text. The module that owns the table parses it. */
type Json = string;
/** ISO 8601, in UTC. */
type Timestamp = string;

export interface Tables {
  jobs: { id: string; createdAt: Timestamp; owner: string; domain: Domain; target: string; options: Json };
  jobItems: {
    id: string;
    jobId: string;
    position: number;
    state: JobState;
    inputs: Json;
    outputs: Json;
    warnings: Json;
    error: Json | null;
  };
  history: { id: string; createdAt: Timestamp; kind: string; jobId: string | null; details: Json };
  recipes: {
    id: string;
    createdAt: Timestamp;
    position: number;
    name: string;
    domain: Domain;
    target: string;
    options: Json;
  };
  usage: {
    /** The local day, as YYYY-MM-DD. */
    date: string;
    audio: Generated<number>;
    video: Generated<number>;
    archive: Generated<number>;
    fullscreenAdShown: Generated<0 | 1>;
  };
  capabilities: ProbeCheck & { build: string; measuredAt: Timestamp; problem: Json | null };
  /** Single values by name: settings, the entitlement, the rate table. */
  documents: { name: string; value: Json };
}

/** Step N takes a database from schema version N to N + 1. A released step never changes: add another. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table jobs (
      id text primary key, createdAt text not null, owner text not null,
      domain text not null, target text not null, options text not null) strict`,
    `create table jobItems (
      id text primary key, jobId text not null references jobs on delete cascade, position integer not null,
      state text not null, inputs text not null, outputs text not null, warnings text not null, error text) strict`,
    'create index jobItemsByJob on jobItems (jobId, position)',
    'create index jobItemsByState on jobItems (state)',
    `create table history (
      id text primary key, createdAt text not null, kind text not null,
      jobId text unique references jobs, details text not null) strict`,
    'create index historyByDate on history (createdAt, id)',
    `create table recipes (
      id text primary key, createdAt text not null, position integer not null, name text not null,
      domain text not null, target text not null, options text not null) strict`,
    `create table usage (
      date text primary key, audio integer not null default 0, video integer not null default 0,
      archive integer not null default 0, fullscreenAdShown integer not null default 0) strict`,
    `create table capabilities (
      domain text not null, direction text not null, format text not null,
      build text not null, measuredAt text not null, problem text, primary key (domain, direction, format)) strict`,
    'create table documents (name text primary key, value text not null) strict',
  ],
];
