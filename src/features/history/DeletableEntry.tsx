import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { HistoryEntry } from '../../core/history/entry';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Flow, useIsRightToLeft } from '../../ui/Flow';
import { Icon } from '../../ui/Icon';
import { TrashIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { radius, space, themedStyles } from '../../ui/theme';
import { Swiping } from '../../ui/Touchable';
import { EntryRow } from './EntryRow';
import { useRemoveEntry } from './use-history';

/** Far enough that a slip while scrolling deletes nothing. */
const DELETING_DISTANCE = 120;

export function DeletableEntry({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rightToLeft = useIsRightToLeft();
  const removeEntry = useRemoveEntry();
  const { attempt } = useOverlays();
  const [swiping, setSwiping] = useRecyclingState(false, [entry.id]);
  const swipeable = useRef<SwipeableMethods>(null);
  // The list hands a deleted entry's row, still swiped open, to another entry.
  useLayoutEffect(() => swipeable.current?.reset(), [entry.id]);

  const remove = () => attempt(() => removeEntry(entry.id));
  const underneath = () => (
    <Flow style={styles.underneath}>
      <Icon glyph={TrashIcon} color="danger" size={22} />
    </Flow>
  );

  return (
    <Flow direction="ltr">
      <Swipeable
        ref={swipeable}
        {...(rightToLeft ? { renderLeftActions: underneath } : { renderRightActions: underneath })}
        leftThreshold={DELETING_DISTANCE}
        rightThreshold={DELETING_DISTANCE}
        onSwipeableOpenStartDrag={() => setSwiping(true)}
        onSwipeableClose={() => setSwiping(false)}
        onSwipeableOpen={remove}
        containerStyle={styles.entry}
      >
        <Swiping value={swiping}>
          <Flow>
            <Card>
              <EntryRow
                entry={entry}
                actions={<IconButton icon={TrashIcon} label={t('history.delete')} onPress={remove} />}
              />
            </Card>
          </Flow>
        </Swiping>
      </Swipeable>
    </Flow>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { marginBottom: space.sm },
  underneath: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.softDanger,
  },
}));
