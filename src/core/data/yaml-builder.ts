import {
  type AliasEvent,
  type Event,
  EVENT_ID,
  getScalarValue,
  type MappingEvent,
  SCALAR_STYLE,
  type ScalarEvent,
  type SequenceEvent,
} from 'js-yaml';
import { LIMITS, MB } from '../limits';
import { nameSharer } from './names';
import type { Report } from './report';
import { isList, Mapping, type Value } from './value';
import { compactJson } from './write-json';
import { yamlEvents } from './yaml-events';
import { plainScalar } from './yaml-scalar';

/** How many characters aliases may repeat. */
const ALIAS_ALLOWANCE = { fixed: MB, timesText: 10 };
const TYPED_TAGS = ['!!int', '!!float', '!!bool', '!!null'];
const HARMLESS_TAGS = [...TYPED_TAGS, '!', '!!str', '!!map', '!!seq'];

/** In place of its offset, for a key that `<<` brought. */
const INHERITED = -1;

type NodeEvent = ScalarEvent | SequenceEvent | MappingEvent;

interface Anchored {
  value: Value;
  /** About how many characters it takes when written out. */
  size: number;
  levels: number;
}

/** Builds values from events. It keeps its anchors from one part of a text to the next. */
export class YamlBuilder {
  private text = '';
  private events: Event[] = [];
  private index = 0;
  /** The offset of the latest scalar or alias. */
  private at = 0;
  private size = 0;
  private deepest = 0;
  private readonly shared = nameSharer((names) => [...new Set(names)]);
  private readonly largestSize: number;
  private readonly anchors = new Map<string, Anchored>();

  constructor(private report: Report) {
    this.largestSize = ALIAS_ALLOWANCE.fixed + ALIAS_ALLOWANCE.timesText * report.text.length;
  }

  documentsIn(part: Report): Value[] {
    this.events = yamlEvents(part);
    [this.report, this.text, this.index, this.at] = [part, part.text, 0, 0];
    const documents: Value[] = [];
    while (this.events[this.index++]) {
      const first = this.events[this.index];
      const isBlank = first?.type === EVENT_ID.SCALAR && first.valueStart < 0;
      const contents = this.items(0);
      if (!isBlank) documents.push(...contents);
    }
    return documents;
  }

  /** The next node of the open collection, or `null` at its end. */
  private next(): NodeEvent | AliasEvent | null {
    const event = this.events[this.index++];
    return !event || event.type === EVENT_ID.POP || event.type === EVENT_ID.DOCUMENT ? null : event;
  }

  private node(event: NodeEvent | AliasEvent, level: number): Value {
    if (event.type === EVENT_ID.ALIAS) return this.alias(event, level);
    if (event.anchorStart < 0) return this.content(event, level);
    const name = this.text.slice(event.anchorStart, event.anchorEnd);
    const { size, deepest } = this;
    this.anchors.delete(name);
    this.deepest = level;
    const value = this.content(event, level);
    this.anchors.set(name, { value, size: this.size - size, levels: this.deepest - level });
    this.reach(deepest);
    return value;
  }

  private alias({ anchorStart, anchorEnd }: AliasEvent, level: number): Value {
    const name = this.text.slice(anchorStart, anchorEnd);
    const anchored = this.anchors.get(name);
    this.at = anchorStart;
    if (!anchored) throw this.report.failure('yaml-alias', { name }, this.at);
    this.size += anchored.size;
    if (this.size > this.largestSize)
      throw this.report.failure('yaml-aliases', { limit: this.largestSize }, this.at);
    this.reach(level + anchored.levels);
    return anchored.value;
  }

  private content(event: NodeEvent, level: number): Value {
    const tag = event.tagStart < 0 ? '' : this.text.slice(event.tagStart, event.tagEnd);
    if (tag && !HARMLESS_TAGS.includes(tag)) this.report.warn('yaml-tag', { tag }, event.tagStart);
    this.size += 1;
    if (event.type !== EVENT_ID.SCALAR) {
      this.at = event.start;
      this.reach(level + 1);
      return event.type === EVENT_ID.SEQUENCE ? this.items(level + 1) : this.mapping(level + 1);
    }
    const text = this.textOf(event);
    const isTyped = tag ? TYPED_TAGS.includes(tag) : event.style === SCALAR_STYLE.PLAIN;
    return isTyped ? plainScalar(text, this.report, this.at) : text;
  }

  private textOf(event: ScalarEvent): string {
    this.at = Math.max(this.at, event.valueStart);
    this.size += event.valueEnd - event.valueStart;
    return getScalarValue(this.text, event);
  }

  private items(level: number): Value[] {
    const items: Value[] = [];
    for (let event = this.next(); event; event = this.next()) items.push(this.node(event, level));
    return items;
  }

  private mapping(level: number): Mapping {
    const written = new Mapping();
    const offsets: number[] = [];
    function add(name: string, value: Value, at = INHERITED) {
      written.names.push(name);
      written.values.push(value);
      offsets.push(at);
    }

    for (let key = this.next(); key; key = this.next()) {
      const name = this.nameOf(key, level);
      const { at } = this;
      const event = this.next();
      const value = event && this.node(event, level);
      const isMerge = name === '<<' && key.type === EVENT_ID.SCALAR && key.style === SCALAR_STYLE.PLAIN;
      const sources = isMerge ? mappingsIn(value) : undefined;
      if (sources) for (const source of sources) source.forEach(add);
      else add(name, value, at);
    }
    const names = this.shared(written.names, level);
    return new Mapping(
      names,
      names.length < offsets.length ? this.oneForEachName(written, offsets) : written.values,
    );
  }

  /** A mapping's own value beats an inherited one, and an earlier inherited one a later. */
  private oneForEachName({ names, values }: Mapping, offsets: number[]): Value[] {
    const entries = new Map<string, Value>();
    const own = new Set<string>();
    names.forEach((name, index) => {
      const isOwn = offsets[index] !== INHERITED;
      if (isOwn && own.has(name)) throw this.report.failure('yaml-duplicate', { name }, offsets[index]);
      if (isOwn) own.add(name);
      if (isOwn || !entries.has(name)) entries.set(name, values[index] ?? null);
    });
    return [...entries.values()];
  }

  /** Keys are text in JSON and CSV, so 007 and true stay as they were written. */
  private nameOf(key: NodeEvent | AliasEvent, level: number): string {
    if (key.type === EVENT_ID.SCALAR && key.anchorStart < 0) return this.textOf(key);
    const value = this.node(key, level);
    if (typeof value === 'string') return value;
    const name = compactJson(value);
    this.report.warn('yaml-key', { name }, this.at);
    return name;
  }

  private reach(level: number) {
    if (level > LIMITS.dataDepth)
      throw this.report.failure('data-too-deep', { limit: LIMITS.dataDepth }, this.at);
    this.deepest = Math.max(this.deepest, level);
  }
}

/** What `<<` merges: a mapping, or a list of nothing else. */
function mappingsIn(value: Value): Mapping[] | undefined {
  const sources = isList(value) ? [...value] : [value];
  return sources.every((source) => source instanceof Mapping) ? sources : undefined;
}
