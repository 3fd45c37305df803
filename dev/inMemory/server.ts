/** A stand-in for the Go server that keeps everything in memory and accepts any token. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { getRequestListener } from '@hono/node-server';
import { Hono, type MiddlewareHandler } from 'hono';
import { WebSocketServer } from 'ws';
import { listenOnLoopback } from '../launcher/network';
import { createBillingRoutes } from './billingRoutes';
import { createPatientRoutes } from './patientRoutes';
import { createPhotoRoutes } from './photoRoutes';
import { createRecordRoutes } from './recordRoutes';
import { createError } from './resources';
import { createStore, type Store } from './store';
import { createTemplateRoutes } from './templateRoutes';
import { createVisitRoutes } from './visitRoutes';

export const NETWORK_MODES = ['online', 'offline', 'slow'] as const;
export const ACCOUNT_MODES = [
  'known',
  'unknown_account',
  'deactivated',
] as const;

/** Longer than the app's 15 s request timeout. */
const SLOW_DELAY_MS = 20_000;
const PING_INTERVAL_MS = 25_000;

export interface Modes {
  network: (typeof NETWORK_MODES)[number];
  account: (typeof ACCOUNT_MODES)[number];
}

export interface InMemoryServer {
  url: string;
  /** Assign to a field to switch the mode. */
  modes: Modes;
  stop(): Promise<void>;
}

function createAuthentication(modes: Modes): MiddlewareHandler {
  return async (context, next) => {
    if (!context.req.header('Authorization')) {
      throw createError(401, 'unauthenticated');
    }
    if (modes.account !== 'known') {
      throw createError(
        modes.account === 'deactivated' ? 401 : 403,
        modes.account,
      );
    }
    await next();
  };
}

function createReplay(): MiddlewareHandler {
  const responsesByKey = new Map<string, Response>();
  return async (context, next) => {
    const key = context.req.header('Idempotency-Key');
    const original = key && responsesByKey.get(key);
    if (original) {
      return original.clone();
    }
    await next();
    if (key && context.res.ok) {
      responsesByKey.set(key, context.res.clone());
    }
  };
}

function createApp(store: Store, modes: Modes): Hono {
  const { profile } = store;
  return new Hono()
    .get('/health', context => context.json({ status: 'ok' }))
    .on('POST', ['/auth/sign-in', '/auth/sign-up'], context =>
      context.json({ challengeId: randomUUID() }),
    )
    .post('/auth/verify', context => context.json({ token: randomUUID() }))
    .post('/auth/sign-out', context => context.body(null, 204))
    .use(createAuthentication(modes), createReplay())
    .get('/me', context => context.json(profile))
    .get('/staff', context => context.json({ items: [profile] }))
    .put('/agency', async context =>
      context.json(Object.assign(profile.agency, await context.req.json())),
    )
    .route('/', createBillingRoutes(store))
    .route('/', createPatientRoutes(store))
    .route('/', createVisitRoutes(store))
    .route('/', createTemplateRoutes(store))
    .route('/', createRecordRoutes(store))
    .route('/', createPhotoRoutes(store))
    .notFound(() => createError(404, 'not_found').getResponse());
}

export async function startInMemoryServer(
  port: number = 0,
): Promise<InMemoryServer> {
  const modes: Modes = { network: 'online', account: 'known' };
  const handleRequest = getRequestListener(
    createApp(createStore(), modes).fetch,
    { overrideGlobalObjects: false },
  );
  const server = createServer(async (request, response) => {
    if (modes.network === 'slow') {
      await sleep(SLOW_DELAY_MS);
    }
    return modes.network === 'offline'
      ? request.socket.destroy()
      : handleRequest(request, response);
  });

  // With one staff member there are no colleagues' changes to announce; the stream only stays open.
  const eventServer = new WebSocketServer({
    server,
    verifyClient: () => modes.network === 'online',
  });
  eventServer.on('connection', socket => {
    socket.once('message', () => socket.send('{"type":"ready"}'));
    const timer = setInterval(
      () => socket.send('{"type":"ping"}'),
      PING_INTERVAL_MS,
    );
    socket.on('close', () => clearInterval(timer));
  });

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(server, port)}`,
    modes,
    async stop() {
      eventServer.clients.forEach(socket => socket.terminate());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
