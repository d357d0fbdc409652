import type { Tool, ToolInput } from '../../../core/tools/input';
import type { Glyph } from '../../../ui/Icon';
import {
  BinaryIcon,
  BracesIcon,
  ClockIcon,
  CodeIcon,
  HashIcon,
  LandmarkIcon,
  PaletteIcon,
} from '../../../ui/icons';

export interface ToolProps<T extends Tool> {
  input: ToolInput<T>;
  /** Merged into the input. */
  onChange: (change: Partial<ToolInput<T>>) => void;
}

export const TOOL_ICONS: Record<Tool, Glyph> = {
  bases: BinaryIcon,
  colour: PaletteIcon,
  timestamp: ClockIcon,
  roman: LandmarkIcon,
  data: BracesIcon,
  base64: CodeIcon,
  hash: HashIcon,
};
