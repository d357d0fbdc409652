import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

export const ecbReply = (
  date: string,
  rates: Record<string, number | string>,
) => `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube><Cube time='${date}'>
    ${Object.entries(rates)
      .map(([code, rate]) => `<Cube currency='${code}' rate='${rate}'/>`)
      .join('\n')}
  </Cube></Cube>
</gesmes:Envelope>`;

export const exchangeApiReply = (date: string, eur: object) => JSON.stringify({ date, eur });

/** A body, a status, or `null` for a request that is never answered. */
type Reply = string | number | null;

/** Serves each reply at its name on loopback, until the test ends. Change `replies` to change the answers. */
export async function serveReplies(replies: Record<string, Reply>) {
  const server = createServer((request, response) => {
    const reply = replies[request.url.slice(1)];
    if (typeof reply === 'number') response.writeHead(reply).end();
    else if (reply !== null) response.end(reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return (name: string) => `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}`;
}
