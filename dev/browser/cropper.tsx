import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import {
  centerCrop,
  convertToPixelCrop,
  makeAspectCrop,
  type PercentCrop,
  ReactCrop,
} from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import { Modal, View } from 'react-native';
import type { Cropper, CropRequest } from '../../src/core/device/cropper';
import type { Rect } from '../../src/core/image/geometry';
import { Button } from '../../src/ui/Button';
import { column } from '../../src/ui/layout';
import { Text } from '../../src/ui/Text';
import { space, themedStyles } from '../../src/ui/theme';

const WHOLE: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };

function CropScreen({ preview, aspect, words, onEnd }: CropRequest & { onEnd: (box: Rect | null) => void }) {
  const styles = useStyles();
  const { uri, width, height } = preview;
  const [box, setBox] = useState(() =>
    aspect
      ? centerCrop(makeAspectCrop({ unit: '%', width: 100 }, aspect, width, height), width, height)
      : WHOLE,
  );
  return (
    <Modal aria-label={words.title} onRequestClose={() => onEnd(null)}>
      <View style={styles.screen}>
        <View style={styles.content}>
          <Text role="heading" variant="title" centered>
            {words.title}
          </Text>
          <View style={styles.stage}>
            <ReactCrop
              crop={box}
              aspect={aspect}
              keepSelection
              ruleOfThirds
              onChange={(_, next) => setBox(next)}
              style={{ maxHeight: '65vh' }}
            >
              <img src={uri} alt="" />
            </ReactCrop>
          </View>
          <Button label={words.done} onPress={() => onEnd(convertToPixelCrop(box, width, height))} />
          <Button variant="plain" label={words.cancel} onPress={() => onEnd(null)} />
        </View>
      </View>
    </Modal>
  );
}

/** A screen of its own above the app, as the phone's cropper is. */
export const browserCropper: Cropper = {
  async crop(request) {
    const root = createRoot(document.createElement('div'));
    const box = await new Promise<Rect | null>((resolve) =>
      root.render(<CropScreen {...request} onEnd={resolve} />),
    );
    root.unmount();
    return box;
  },
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, padding: space.xl, backgroundColor: colors.background },
  content: { ...column, flex: 1, gap: space.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
