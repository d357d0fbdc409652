import type { Findings } from '../capabilities/availability';
import type { Mail, Support } from '../device/support';

/** What a feedback mail tells the publisher, in codes. The probe runs on the app's own samples, so it names no file. */
export function reportOf({ version, system }: Support, locale: string, findings: Findings): string {
  const checks = Object.entries(findings);
  const failures = checks.flatMap(([id, finding]) =>
    finding?.problem ? `${id}: ${finding.problem.code}` : [],
  );
  const passed = `${checks.length - failures.length}/${checks.length}`;
  return [
    `version: ${version}`,
    `system: ${system}`,
    `locale: ${locale}`,
    `probe: ${passed}`,
    ...failures,
  ].join('\n');
}

/** RFC 6068 wants each line break as CR LF. */
export const mailtoLink = (address: string, { subject, body }: Mail): string =>
  `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replace(/\n/g, '\r\n'))}`;
