import type { TFunction } from 'i18next';
import type { Preset } from '../../core/bench/draft';
import { targetOf } from '../../core/formats/catalogue';
import { type Options, removesLocation } from '../../core/formats/options';
import { CROP_SHAPES } from '../../core/image/presets';
import { KB } from '../../core/limits';
import type { RecipeFields } from '../../core/recipes/recipe';
import { SUGGESTIONS } from '../../core/recipes/suggestions';
import { writeTime } from '../../core/trim/time';
import { joinFacts } from '../../locales/formats';

/** An option that is unset, off or zero says nothing. */
const when = <T>(value: T | undefined, describe: (value: T) => string) =>
  value ? describe(value) : undefined;

function sizeFacts(t: TFunction, { width, height, ...options }: Options) {
  const shape = CROP_SHAPES.find(([across, down]) => across / down === options.cropAspect);
  return [
    when(options.targetKB, (size) => t('recipes.facts.under', { bytes: size * KB })),
    when(options.compressPreset, (preset) => t(`recipes.facts.${preset}`)),
    width && height ? t('recipes.facts.box', { width, height }) : undefined,
    width && !height ? t('recipes.facts.width', { width }) : undefined,
    height && !width ? t('recipes.facts.height', { height }) : undefined,
    when(options.scalePercent, (percent) => t('recipes.facts.scale', { share: percent / 100 })),
    when(shape, ([across, down]) => t('image.cropShape', { width: across, height: down })),
    when(options.quality, (quality) => t('recipes.facts.quality', { quality })),
    when(options.rotate, (degrees) => t('recipes.facts.turned', { degrees })),
  ];
}

function recordingFacts(t: TFunction, options: Options) {
  return [
    when(options.bitrateKbps, (kbps) => t('audio.kbps', { kbps })),
    when(options.sampleRateHz, (hertz) => t('audio.kilohertz', { kilohertz: hertz / 1000 })),
    when(options.trimStart, (time) => t('recipes.facts.from', { time: writeTime(time) })),
    when(options.trimEnd, (time) => t('recipes.facts.until', { time: writeTime(time) })),
    when(options.framesPerSecond, (rate) => t('recipes.facts.frameRate', { rate })),
    when(options.frameAt, (time) => t('recipes.facts.frameAt', { time: writeTime(time) })),
    when(options.frameEvery, (seconds) => t('recipes.facts.frameEvery', { seconds })),
    options.mute && t('recipes.facts.muted'),
  ];
}

function documentFacts(t: TFunction, { pageSize, ...options }: Options) {
  return [
    options.merge && t('recipes.facts.merged'),
    when(options.split, () => t('recipes.facts.split')),
    when(options.pages, (pages) => t('recipes.facts.pages', { pages })),
    when(options.dpi, (dpi) => t('recipes.facts.dpi', { dpi })),
    pageSize && pageSize !== 'fit' && t(`recipes.facts.${pageSize}`),
    options.readNumbers && t('recipes.facts.readsNumbers'),
  ];
}

const namesOf = (t: TFunction, { domain, target }: Preset) => ({
  kind: t(`domains.${domain}.name`),
  target: targetOf(domain, target).label,
});

/** "Images → JPEG · under 200 KB". */
export function describeRecipe(t: TFunction, preset: Preset): string {
  return joinFacts([
    t('recipes.facts.conversion', namesOf(t, preset)),
    ...[sizeFacts, recordingFacts, documentFacts].flatMap((facts) => facts(t, preset.options)),
    !removesLocation(preset.options) && t('recipes.facts.keepsLocation'),
  ]);
}

export const suggestedRecipes = (t: TFunction): RecipeFields[] =>
  SUGGESTIONS.map(({ id, ...preset }) => ({ ...preset, name: t(`recipes.suggestions.${id}`) }));

export const defaultName = (t: TFunction, preset: Preset): string =>
  t('recipes.editor.defaultName', namesOf(t, preset));
