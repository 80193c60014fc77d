import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';

export interface LocalServer {
  url: string;
  close: () => void;
}

/** Serves a bundle directory over a single-page app, on a free loopback port. */
export async function serveDirectories(
  bundleDirectory: string,
  appDirectory: string,
): Promise<LocalServer> {
  const serveBundle = sirv(bundleDirectory, {dev: true});
  const serveApp = sirv(appDirectory, {dev: true, single: true});
  const server = http.createServer((request, response) =>
    serveBundle(request, response, () => serveApp(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
