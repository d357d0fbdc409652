import * as v from 'valibot';

export const SMALLEST_TARGET_KB = 10;
export const LARGEST_SCALE_PERCENT = 400;

/** Those in which a scan can be read, by their ISO 639-3 codes. */
export const SCAN_LANGUAGES = ['eng', 'deu', 'fra', 'spa'] as const;
export type ScanLanguage = (typeof SCAN_LANGUAGES)[number];

const whole = (min: number, max = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const seconds = v.pipe(v.number(), v.finite(), v.minValue(0));
const fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const turn = v.picklist([0, 90, 180, 270]);

/** Every option of every domain. The catalogue says which of them a target takes. */
export const OptionsSchema = v.partial(
  v.strictObject({
    /** With `height`, a box in pixels to fit inside. */
    width: whole(1),
    height: whole(1),
    scalePercent: whole(1, LARGEST_SCALE_PERCENT),
    /** In pixels of the upright picture. */
    crop: v.strictObject({ x: whole(0), y: whole(0), width: whole(1), height: whole(1) }),
    /** The same as fractions of the upright picture, so that it suits any size. */
    cropFraction: v.strictObject({ x: fraction, y: fraction, width: fraction, height: fraction }),
    /** Width over height. The crop, or else the whole picture, is trimmed to this shape from its middle. */
    cropAspect: v.pipe(v.number(), v.finite(), v.gtValue(0)),
    /** Degrees clockwise. */
    rotate: turn,
    quality: whole(1, 100),
    targetKB: whole(SMALLEST_TARGET_KB),
    allowSmallerDimensions: v.boolean(),
    /** On unless it is `false`: see `removesLocation`. */
    stripLocation: v.boolean(),

    bitrateKbps: whole(1),
    sampleRateHz: whole(1),
    trimStart: seconds,
    trimEnd: seconds,

    compressPreset: v.picklist(['small', 'medium', 'high']),
    mute: v.boolean(),
    framesPerSecond: whole(1, 50),
    frameAt: seconds,
    frameEvery: v.pipe(seconds, v.gtValue(0)),

    merge: v.boolean(),
    /** Page ranges such as "1-3,4-", an output each, or "each". */
    split: v.string(),
    /** The pages that a tool applies to, such as "1-3,7". */
    pages: v.string(),
    /** Further degrees for single pages, by page number. */
    pageTurns: v.record(v.pipe(v.string(), v.digits()), turn),
    /** Without it, each scanned page's language is worked out. */
    scanLanguage: v.picklist(SCAN_LANGUAGES),
    dpi: whole(18, 1200),
    pageSize: v.picklist(['fit', 'a4', 'letter']),

    /** Whether a table's bare numbers, true and false stop being text. */
    readNumbers: v.boolean(),
  }),
);

export type Options = v.InferOutput<typeof OptionsSchema>;

export const removesLocation = (options: Options): boolean => options.stripLocation !== false;

/** Whether the result may lose detail in order to be smaller. */
export const compresses = ({ compressPreset, targetKB }: Options): boolean =>
  compressPreset !== undefined || targetKB !== undefined;
