import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { BUILD_FOLDER } from './buildApp';

/** Passes requests to a real server untouched, and hangs up on it when the browser does. */
export function forwardTo(serverUrl: string): RequestHandler {
  return (incoming, outgoing) => {
    const { method, headers, url } = incoming;
    const forwarded = request(serverUrl + url, { method, headers, agent: false }, (answer) => {
      answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers));
    });
    forwarded.on('error', () => outgoing.destroy());
    outgoing.on('close', () => forwarded.destroy());
    incoming.pipe(forwarded);
  };
}

/** Serves the web export on a free port, with `api` under /api. */
export async function startSite(api: RequestHandler) {
  const server = express()
    .use('/api', api)
    .use(express.static(BUILD_FOLDER, { dotfiles: 'allow' }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
