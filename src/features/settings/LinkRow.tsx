import type { ComponentProps } from 'react';
import { Icon } from '../../ui/Icon';
import { ChevronRightIcon } from '../../ui/icons';
import { Row } from '../../ui/Row';

/** A row that opens something else. */
export function LinkRow(row: Omit<ComponentProps<typeof Row>, 'trailing'>) {
  return <Row {...row} trailing={<Icon glyph={ChevronRightIcon} />} />;
}
