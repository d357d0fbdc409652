import { FlatList, type FlatListProps } from 'react-native';
import { Flow, useIsRightToLeft } from './Flow';

/** A row of thumbnails that starts where lines start. Only those near the screen are drawn. */
export function SidewaysList<T>({ style, ...list }: FlatListProps<T>) {
  return (
    <Flow direction="ltr" style={style}>
      <FlatList
        horizontal
        inverted={useIsRightToLeft()}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        {...list}
      />
    </Flow>
  );
}
