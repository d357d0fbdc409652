import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { framingOf, sizeOf } from '../../core/image/framing';
import { fitted, type Size } from '../../core/image/geometry';
import type { JobItem } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';
import { Comparison } from '../../ui/Comparison';
import { FramedPicture } from '../files/FramedPicture';
import { LARGE_PICTURE, usePicture } from '../files/use-preview';

/** The source of an item that made one picture from one picture. */
function originalOf({ inputs, outputs }: JobItem) {
  const isPicture = inputs.length === 1 && outputs.length === 1 && outputs[0]?.mime.startsWith('image/');
  return isPicture && inputs[0]?.info.domain === 'image' ? inputs[0] : undefined;
}

/** Lays the original, cropped and turned to match, over a result that fills its room. Without one it adds nothing. */
export function BeforeAndAfter({ item, children }: PropsWithChildren<{ item: JobItem }>) {
  const { t } = useTranslation();
  const [room, setRoom] = useState<Size>();
  const options = useStore(
    useApp().runner.jobs,
    (jobs) => jobs.find(({ items }) => items.some(({ id }) => id === item.id))?.options,
  );
  const original = options && originalOf(item);
  const uri = usePicture(original, LARGE_PICTURE);

  function content() {
    if (!original || !uri || !room) return children;
    const picture = sizeOf(original.info);
    const framing = framingOf(picture, options);
    const labels = { before: t('image.before'), after: t('image.after'), divider: t('image.divider') };
    const before = (
      <FramedPicture
        label={original.file.name}
        uri={uri}
        picture={picture}
        framing={framing}
        shown={fitted(framing.size, room)}
      />
    );
    return <Comparison size={room} before={before} after={children} labels={labels} />;
  }

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setRoom({ width: layout.width, height: layout.height })}
    >
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({ room: { ...StyleSheet.absoluteFill, justifyContent: 'center' } });
