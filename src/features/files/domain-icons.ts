import type { Domain } from '../../core/formats/catalogue';
import type { Glyph } from '../../ui/Icon';
import { ArchiveIcon, BookOpenIcon, FileTextIcon, ImageIcon, TypeIcon } from '../../ui/icons';

const ICONS: Record<Domain, Glyph> = {
  image: ImageIcon,
  comic: BookOpenIcon,
  archive: ArchiveIcon,
  pdf: FileTextIcon,
  text: TypeIcon,
};

export const iconOf = (domain: Domain): Glyph => ICONS[domain];
