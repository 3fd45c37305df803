import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { Event as LiveEvent } from '../api/schema.generated';

/** The server pings every 25 s. */
const SILENCE_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

interface LiveEventsOptions {
  apiBaseUrl: string;
  token: string;
  onEvent(event: LiveEvent): void;
  onTokenRefused(): void;
  /** Called when a connection that had been working ends. */
  onDisconnect(): void;
}

function parseEvent(data: unknown): LiveEvent | undefined {
  try {
    return JSON.parse(String(data)) as LiveEvent;
  } catch {
    return undefined;
  }
}

/** Keeps a WebSocket to `/events` open between `connect` and `disconnect`. */
export class LiveEvents {
  private socket: WebSocket | undefined;
  /** The silence timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveEventsOptions) {}

  /** Replaces any current connection. */
  connect(): void {
    this.disconnect();
    const { apiBaseUrl, token, onEvent, onTokenRefused } = this.options;
    const socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/events`);
    let isReady = false;
    const expectMessageWithin = (timeoutMs: number): void =>
      this.setTimer(() => this.scheduleReconnect(isReady), timeoutMs);

    this.socket = socket;
    expectMessageWithin(REQUEST_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onmessage = ({ data }) => {
      const event = parseEvent(data);
      if (event) {
        isReady = true;
        this.failureCount = 0;
        expectMessageWithin(SILENCE_TIMEOUT_MS);
        onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      this.scheduleReconnect(isReady);
      if (code === TOKEN_REFUSED_CLOSE_CODE) {
        onTokenRefused();
      }
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private scheduleReconnect(wasReady: boolean): void {
    this.disconnect();
    const maxDelayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // Jitter spreads the phones' reconnects after a server restart.
    this.setTimer(() => this.connect(), (maxDelayMs * (1 + Math.random())) / 2);
    if (wasReady) {
      this.options.onDisconnect();
    }
  }

  private setTimer(onTimeout: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }
}
