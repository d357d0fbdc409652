import type { ComponentProps } from 'react';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** A card's row, set closer than `Row` for lists of dozens. */
export function ListLine(props: ComponentProps<typeof Touchable>) {
  return <Touchable {...props} style={useStyles().line} />;
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
