import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PreviewRequest } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
import { useIsRightToLeft } from '../../ui/Flow';
import { Pager } from '../../ui/Pager';
import { LARGE_PICTURE, usePreview } from '../files/use-preview';
import { Stage } from './Stage';
import { StagedPicture } from './StagedPicture';

/** A drag that goes this far sideways turns the page, and any other scrolls the sheet. */
const SWIPE_POINTS = 24;

const requestFor = (page: number): PreviewRequest => ({ ...LARGE_PICTURE, kind: 'pages', pages: [page] });

/** A PDF to leaf through, by swiping or with buttons. */
export function PagesPreview({ input }: { input: Input }) {
  const { t } = useTranslation();
  const forwards = useIsRightToLeft() ? 1 : -1;
  const [page, setPage] = useState(1);
  const { pages: total = 1 } = input.info;
  const within = (wanted: number) => Math.min(total, Math.max(1, wanted));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationX }) => setPage(within(page + forwards * Math.sign(translationX))));

  // The next page is drawn while this one is read.
  usePreview(input, requestFor(within(page + 1)));

  return (
    <>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <Stage>
            <StagedPicture input={input} request={requestFor(page)} />
          </Stage>
        </View>
      </GestureDetector>
      <Pager
        position={page}
        total={total}
        labels={{
          previous: t('jobs.previousPage'),
          position: t('pdf.page', { page }),
          next: t('jobs.nextPage'),
        }}
        onChange={setPage}
      />
    </>
  );
}
