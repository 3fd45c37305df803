import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../../dev/launcher/network';

const MAX_DELAY_MS = 300;

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'duplicate',
  'delayRequest',
  'delayResponse',
  'serverError',
  'serverErrorAfterCommit',
] as const;
export type Fault = (typeof FAULTS)[number];

/** Proxies HTTP and WebSockets to a server on loopback. `chooseFault` decides what happens to each request. */
export async function startFaultProxy(
  serverPort: number,
  chooseFault: () => Fault | undefined,
  getRandom: () => number = Math.random,
) {
  const sockets = new Set<Socket>();

  async function sendUpstreamRequest(
    { method, url, headers }: IncomingMessage,
    body: Buffer,
  ) {
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      sendRequest(
        { host: '127.0.0.1', port: serverPort, method, path: url, headers },
        resolve,
      )
        .on('error', reject)
        .end(body),
    );
    return { response, content: await buffer(response) };
  }

  function sendServerError(response: ServerResponse) {
    response
      .writeHead(503, { 'Content-Type': 'application/json' })
      .end(JSON.stringify({ code: 'unavailable', message: 'injected fault' }));
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const fault = chooseFault();
    const body = await buffer(request);
    if (fault === 'dropRequest') {
      return response.destroy();
    }
    if (fault === 'serverError') {
      return sendServerError(response);
    }
    if (fault === 'duplicate') {
      // Half of the copies race the original, and the others arrive after later writes.
      sleep(getRandom() < 0.5 ? 0 : MAX_DELAY_MS)
        .then(() => sendUpstreamRequest(request, body))
        .catch(() => undefined);
    }
    if (fault === 'delayRequest') {
      await sleep(getRandom() * MAX_DELAY_MS);
    }
    const upstreamReply = await sendUpstreamRequest(request, body);
    if (fault === 'delayResponse') {
      await sleep(getRandom() * MAX_DELAY_MS);
    }
    if (fault === 'dropResponse') {
      return response.destroy();
    }
    if (fault === 'serverErrorAfterCommit') {
      return sendServerError(response);
    }
    const { statusCode, headers } = upstreamReply.response;
    return response.writeHead(statusCode!, headers).end(upstreamReply.content);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  server.on('upgrade', ({ url, headers }, socket) => {
    const upstream = connect({
      host: '127.0.0.1',
      port: serverPort,
      noDelay: true,
    });
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    socket.on('error', () => undefined).on('close', () => upstream.destroy());
    upstream.on('error', () => undefined).on('close', () => socket.destroy());
    socket.pipe(upstream).pipe(socket);
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server)}`,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
