import { useTranslation } from 'react-i18next';
import type { Range } from '../../core/trim/range';
import { IconButton } from '../../ui/Button';
import { PlayIcon, SquareIcon } from '../../ui/icons';
import type { usePlayback } from './use-playback';

interface Props {
  playback: ReturnType<typeof usePlayback>;
  range: Range;
}

/** Plays a range from its start, and stops it. */
export function PlayButton({ playback: { position, playFrom, stop }, range }: Props) {
  const { t } = useTranslation();
  if (position !== undefined)
    return <IconButton icon={SquareIcon} color="accent" label={t('audio.stop')} onPress={stop} />;
  return (
    <IconButton
      icon={PlayIcon}
      color="accent"
      label={t('audio.play')}
      disabled={range.end <= range.start}
      onPress={() => playFrom(range.start)}
    />
  );
}
