import { Image } from 'react-native';
import type { Input } from '../../core/formats/types';
import { IconTile } from '../../ui/Icon';
import { radius, useColors } from '../../ui/theme';
import { iconOf } from './domain-icons';
import { usePicture } from './use-preview';

/** One size for every thumbnail, so that a file is decoded for it once: 64 points on a 3x screen. */
const REQUEST = { kind: 'picture', size: 192 } as const;

/** A file's picture, or its domain's icon until there is one. */
export function Thumbnail({ input, size }: { input: Input; size: number }) {
  const { line } = useColors();
  const uri = usePicture(input, REQUEST);
  if (!uri) return <IconTile glyph={iconOf(input.info.domain)} size={size} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      // A white page, cropped, would vanish on a white card.
      resizeMode={input.info.domain === 'pdf' ? 'contain' : 'cover'}
      style={{
        width: size,
        height: size,
        borderRadius: radius.md,
        backgroundColor: line,
        borderColor: line,
        borderWidth: 1,
      }}
    />
  );
}
