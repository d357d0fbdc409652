import { type Pasted, recognise } from '../../core/paste/recognise';
import { useOpenTab } from '../../shell/routes';

/** Opens the conversion or tool that some text calls for, and says whether there was one. */
export function useOpenText(): (text: string) => boolean {
  const openTab = useOpenTab();

  function open(pasted: Pasted) {
    switch (pasted.kind) {
      case 'number':
        return openTab('Bench');
    }
  }

  return (text) => {
    const pasted = recognise(text);
    if (pasted) open(pasted);
    return pasted !== null;
  };
}
