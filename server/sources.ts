import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { CURRENCY_DECIMALS } from '../src/core/currency/currencies';
import type { Config } from './config';

const BASE = 'EUR';
const TIMEOUT_MS = 10_000;

/** Leaves out coins, metals and withdrawn currencies. `acceptTable` checks what is left. */
const tableOf = (date: string, rates: (readonly [string, unknown])[]) => ({
  base: BASE,
  date,
  rates: Object.fromEntries(rates.filter(([code]) => code !== BASE && CURRENCY_DECIMALS.has(code))),
});

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => name === 'Cube',
});

const EcbDay = v.object({
  time: v.string(),
  Cube: v.array(v.object({ currency: v.string(), rate: v.string() })),
});
const EcbReply = v.object({ Envelope: v.object({ Cube: v.tuple([v.object({ Cube: v.tuple([EcbDay]) })]) }) });

function readEcb(body: string) {
  const [day] = v.parse(EcbReply, xml.parse(body, true)).Envelope.Cube[0].Cube;
  return tableOf(
    day.time,
    day.Cube.map(({ currency, rate }) => [currency, Number(rate)]),
  );
}

const ExchangeApiReply = v.object({ date: v.string(), eur: v.record(v.string(), v.unknown()) });

function readExchangeApi(body: string) {
  const { date, eur } = v.parse(ExchangeApiReply, JSON.parse(body));
  return tableOf(
    date,
    Object.entries(eur).map(([code, rate]) => [code.toUpperCase(), rate]),
  );
}

const SOURCES = {
  ecb: { setting: 'ECB_URL', read: readEcb },
  exchangeApi: { setting: 'EXCHANGE_API_URL', read: readExchangeApi },
} as const;

export type SourceName = keyof typeof SOURCES;

export const SOURCE_NAMES = Object.keys(SOURCES) as SourceName[];

/** A source's reply in the shape of a rate table, not yet checked. */
export async function askSource(name: SourceName, config: Config): Promise<unknown> {
  const { setting, read } = SOURCES[name];
  const response = await fetch(config[setting], { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await response.text();
  if (!response.ok) throw new Error(`It answered ${response.status}.`);
  return read(body);
}
