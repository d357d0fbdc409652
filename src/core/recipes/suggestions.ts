import type { Preset } from '../bench/draft';

/** Offered while the user has no recipes. All of them run on the free plan. */
export const SUGGESTIONS = [
  { id: 'form', domain: 'image', target: 'jpeg', options: { targetKB: 200, allowSmallerDimensions: true } },
  { id: 'chat', domain: 'video', target: 'mp4', options: { compressPreset: 'small' } },
  { id: 'scan', domain: 'image', target: 'pdf', options: { compressPreset: 'small' } },
  { id: 'voice', domain: 'audio', target: 'mp3', options: {} },
] as const satisfies (Preset & { id: string })[];
