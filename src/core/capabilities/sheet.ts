import { sumBy } from '../arithmetic';
import type { ProbeCheck } from '../engine/contract';
import { catalogue, type Domain, DOMAINS, formatLabel } from '../formats/catalogue';
import { type Availability, checkId, type Findings } from './availability';

/** One format or codec, as read or as written. */
export interface Capability {
  id: string;
  label: string;
  proOnly?: boolean;
  availability: Availability;
}

/** Each input converts to each target, where both are available. */
interface DomainCapabilities {
  domain: Domain;
  inputs: Capability[];
  codecs: Capability[];
  targets: Capability[];
}

function capabilitiesOf(findings: Findings, domain: Domain): DomainCapabilities {
  function found(
    direction: ProbeCheck['direction'],
    format: string,
  ): Pick<Capability, 'id' | 'availability'> {
    const id = checkId({ domain, direction, format });
    const finding = findings[id];
    if (finding?.problem) return { id, availability: { state: 'unavailable', reason: finding.problem } };
    return { id, availability: { state: finding ? 'available' : 'measuring' } };
  }
  const read = (format: string) => ({ ...found('read', format), label: formatLabel({ domain, format }) });

  const { inputs, codecs = {}, targets } = catalogue[domain];
  return {
    domain,
    inputs: Object.keys(inputs).map(read),
    codecs: Object.keys(codecs).map(read),
    targets: Object.entries(targets).map(([id, { label, pro }]) => ({
      ...found('write', id),
      label,
      proOnly: pro,
    })),
  };
}

/** What the Capability Sheet shows. A conversion is a pair of an input and a target. */
export function sheetOf(findings: Findings) {
  const domains = DOMAINS.map((domain) => capabilitiesOf(findings, domain));
  const pairs = (counts: (capability: Capability) => boolean) =>
    sumBy(domains, ({ inputs, targets }) => inputs.filter(counts).length * targets.filter(counts).length);
  const times = Object.values(findings).map((finding) => finding?.measuredAt);
  return {
    domains,
    total: pairs(() => true),
    available: pairs(({ availability }) => availability.state === 'available'),
    measured: pairs(({ availability }) => availability.state !== 'measuring'),
    measuredAt: times.sort().pop(),
  };
}
