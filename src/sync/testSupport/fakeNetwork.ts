import type { Event as LiveEvent } from '../../api/schema.generated';
import type { FakeServer, Reply } from './fakeServer';

/** What happens to a request. A `Reply` is returned without reaching the server. */
export type Fault =
  'offline' | 'hang' | 'dropResponse' | 'captivePortal' | Reply;

class FakeSocket {
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
  isClosed = false;

  close(): void {
    this.isClosed = true;
  }

  emitEvent(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

/** Replaces `fetch` and `WebSocket` with a link to `server` that tests can break. */
export class FakeNetwork {
  /** Each request's method and path, such as `POST /records`. */
  readonly routes: string[] = [];
  readonly sockets: FakeSocket[] = [];
  private faults: { pattern: RegExp; fault: Fault }[] = [];

  constructor(private readonly server: FakeServer) {
    Object.assign(globalThis, {
      fetch: (request: Request, init: RequestInit) =>
        this.fetch(request, init.signal!),
      WebSocket: jest.fn(() => {
        this.sockets.push(new FakeSocket());
        return this.sockets.at(-1);
      }),
    });
  }

  /** Applies `fault` to later requests whose route matches `pattern`. */
  addFault(fault: Fault, pattern: RegExp = /./): void {
    this.faults.unshift({ pattern, fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  countRequests(pattern: RegExp): number {
    return this.routes.filter(route => pattern.test(route)).length;
  }

  private async fetch(
    request: Request,
    signal: AbortSignal,
  ): Promise<Response> {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.routes.push(route);
    const fault = this.faults.find(({ pattern }) => pattern.test(route))?.fault;
    switch (fault) {
      case 'hang':
        return new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(new Error('aborted'))),
        );
      case 'captivePortal':
        return new Response('<html>Sign in to Wi-Fi</html>', {
          headers: { 'Content-Type': 'text/html' },
        });
      case 'dropResponse':
        await this.server.handleRequest(request);
        throw new TypeError('Network request failed');
      case 'offline':
        throw new TypeError('Network request failed');
      default: {
        const reply = fault ?? (await this.server.handleRequest(request));
        return Response.json(reply.body, { status: reply.status });
      }
    }
  }
}
