import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tool, ToolInput } from '../../../core/tools/input';
import type { RouteProps } from '../../../shell/routes';
import { Screen } from '../../../ui/Screen';
import { Base64Tool } from './Base64Tool';
import { BasesTool } from './BasesTool';
import { ColourTool } from './ColourTool';
import { DataTool } from './DataTool';
import { HashTool } from './HashTool';
import { RomanTool } from './RomanTool';
import { TimestampTool } from './TimestampTool';
import type { ToolProps } from './tool';

const BODIES: { [T in Tool]: ComponentType<ToolProps<T>> } = {
  bases: BasesTool,
  colour: ColourTool,
  timestamp: TimestampTool,
  roman: RomanTool,
  data: DataTool,
  base64: Base64Tool,
  hash: HashTool,
};

function LiveTool<T extends Tool>({ initial }: { initial: ToolInput<T> }) {
  const [input, setInput] = useState(initial);
  const Body: ComponentType<ToolProps<T>> = BODIES[input.tool];
  return <Body input={input} onChange={(change) => setInput((current) => ({ ...current, ...change }))} />;
}

export function ToolScreen({ route: { params }, navigation }: RouteProps<'Tool'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`typedTools.${params.input.tool}.title`)} onBack={navigation.goBack}>
      <LiveTool<Tool> initial={params.input} />
    </Screen>
  );
}
