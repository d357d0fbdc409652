import type { Domain } from '../../core/formats/catalogue';
import type { Glyph } from '../../ui/Icon';
import {
  ArchiveIcon,
  AudioLinesIcon,
  BookOpenIcon,
  BracesIcon,
  FileTextIcon,
  FilmIcon,
  ImageIcon,
  TypeIcon,
} from '../../ui/icons';

const ICONS: Record<Domain, Glyph> = {
  image: ImageIcon,
  audio: AudioLinesIcon,
  video: FilmIcon,
  comic: BookOpenIcon,
  archive: ArchiveIcon,
  pdf: FileTextIcon,
  text: TypeIcon,
  data: BracesIcon,
};

export const iconOf = (domain: Domain): Glyph => ICONS[domain];
