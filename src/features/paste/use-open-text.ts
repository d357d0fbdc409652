import { type Pasted, recognise } from '../../core/paste/recognise';
import { useApp } from '../../shell/app-context';
import { useOpenTab, useRoutes } from '../../shell/routes';
import { useOpenProse } from '../pdf-tools/use-open-prose';
import { useDialect } from '../units/use-dialect';

/** Opens the conversion or tool that some text calls for, and says whether there was one. */
export function useOpenText(): (text: string) => boolean {
  const { units } = useApp();
  const dialect = useDialect();
  const openTab = useOpenTab();
  const routes = useRoutes();
  const openProse = useOpenProse();

  function open(pasted: Pasted) {
    switch (pasted.kind) {
      case 'tool':
        return routes.push('Tool', { input: pasted.input });
      case 'phrase':
        units.enter(pasted.entry, dialect);
        return openTab('Bench');
      case 'prose':
        return openProse(pasted.text);
      case 'number':
        units.change({ value: pasted.value }, dialect);
        return openTab('Bench');
    }
  }

  return (text) => {
    const pasted = recognise(text, dialect);
    if (pasted) open(pasted);
    return pasted !== null;
  };
}
