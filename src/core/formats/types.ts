import type { Inspection } from '../engine/contract';
import type { LocalFile } from '../device/files';
import type { Options } from './options';

/** The start of a file, and its extension in lower case for what content cannot tell. */
export interface FileHead {
  bytes: Uint8Array;
  extension: string;
}

export interface InputFormat {
  /** The format's usual name, the same in every language. */
  label: string;
  matches(head: FileHead): boolean;
}

export interface Target {
  /** The format's usual name, the same in every language. */
  label: string;
  extension: string;
  mime: string;
  /** The options that apply. Others are dropped from a job. */
  options: readonly (keyof Options)[];
  pro?: true;
}

/** A file that the engine has inspected. */
export interface Input {
  file: LocalFile;
  info: Inspection;
}

/** What the user asks for: inputs of one domain, in order, and what they should become. */
export interface Order {
  inputs: Input[];
  target: string;
  options: Options;
}

/** The free limit that a domain's conversions count towards. */
export type Allowance = 'image-batch' | 'audio' | 'video' | 'archive';

/** One domain's page of the catalogue. */
export interface DomainSpec {
  /** By format id, which is unique across domains. Earlier formats are tried and probed first. */
  inputs: Record<string, InputFormat>;
  /** By target id, in the order that the picker shows. */
  targets: Record<string, Target>;
  /** Labels of codecs inside the input containers, each with a probe of its own, by id. */
  codecs?: Record<string, string>;
  allowance?: Allowance;
  likeliestTarget(inputs: Input[]): string;
  /** Whether these inputs leave anything to choose. Without it, all do. */
  hasOptions?(inputs: Input[]): boolean;
  /** Whether the order uses a Pro tool. Pro targets are marked on the target. */
  usesProTool?(order: Order): boolean;
  /** Groups the inputs that join into one output. Without it, each input is an item. */
  itemsOf?(order: Order): Input[][];
}
