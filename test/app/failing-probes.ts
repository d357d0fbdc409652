import { checkId } from '../../src/core/capabilities/availability';
import { formatLabel, targetOf } from '../../src/core/formats/catalogue';
import type { EngineLink, LinkListener } from '../../src/core/link/protocol';

/** The real link, on a phone that lacks some codecs: their checks fail as the engine would fail them. */
export function failingProbes(link: EngineLink, failing: () => string[]): EngineLink {
  let listener: LinkListener;
  return {
    ...link,
    connect: (given) => link.connect((listener = given)),
    send(message) {
      if (message.method !== 'probe' || !failing().includes(checkId(message.parameters)))
        return link.send(message);
      const { domain, direction, format } = message.parameters;
      const label = direction === 'read' ? formatLabel({ domain, format }) : targetOf(domain, format).label;
      const problem = { code: `cannot-${direction}`, values: { format: label } };
      setTimeout(() => listener.onMessage({ type: 'failed', call: message.call, problem }));
    },
  };
}
