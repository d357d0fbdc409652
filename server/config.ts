import * as v from 'valibot';

const address = (fallback: string) => v.optional(v.pipe(v.string(), v.url()), fallback);
const whole = (fallback: number, min: number, max: number) =>
  v.optional(
    v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(min), v.maxValue(max)),
    String(fallback),
  );

const ConfigSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: whole(8787, 0, 65_535),
  ECB_URL: address('https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml'),
  EXCHANGE_API_URL: address('https://latest.currency-api.pages.dev/v1/currencies/eur.json'),
  RATES_FILE: v.optional(v.string(), 'server/data/rates.json'),
  REFRESH_MINUTES: whole(6 * 60, 1, 24 * 60),
});

export type Config = v.InferOutput<typeof ConfigSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const parsed = v.safeParse(ConfigSchema, environment);
  if (!parsed.success) throw new Error(`The configuration is not valid:\n${v.summarize(parsed.issues)}`);
  return parsed.output;
}
