import { CheckIcon, ClockIcon, XIcon } from '../../ui/icons';

export const MARKS = {
  available: { glyph: CheckIcon, color: 'accent' },
  unavailable: { glyph: XIcon, color: 'danger' },
  measuring: { glyph: ClockIcon, color: 'muted' },
} as const;
