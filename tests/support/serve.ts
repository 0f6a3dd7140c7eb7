import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export type Site = { origin: string; close: () => Promise<void> };

/** Serves a web export on the loopback address, on a free port unless one is given. */
export async function serve(dir: string, port = 0): Promise<Site> {
  // `dev` reads the disk on each request, so a rebuild shows without a restart.
  const server = createServer(sirv(dir, { single: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
