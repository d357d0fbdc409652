import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Row } from './Row';

/** A row that shows and hides what follows it. */
export function FoldRow({ open, ...row }: ComponentProps<typeof Row> & { open: boolean }) {
  return (
    <Row {...row} aria-expanded={open} trailing={<Icon glyph={open ? ChevronUpIcon : ChevronDownIcon} />} />
  );
}
