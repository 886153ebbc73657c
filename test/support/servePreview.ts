import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the built preview on a free port, for as long as the script runs. Gives its address. */
export async function servePreview(): Promise<string> {
  const server = createServer(sirv('dev/dist')).listen(0, 'localhost').unref();
  await once(server, 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
