import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { ChevronRightIcon } from './icons';
import { Row } from './Row';

/** A row that opens something else. */
export function LinkRow(row: ComponentProps<typeof Row>) {
  return <Row {...row} trailing={row.trailing ?? <Icon glyph={ChevronRightIcon} />} />;
}
