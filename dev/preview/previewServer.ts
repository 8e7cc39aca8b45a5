import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the output of `npm run build:preview`, or `PREVIEW_DIRECTORY`, on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(process.env.PREVIEW_DIRECTORY ?? 'dev/dist', { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
