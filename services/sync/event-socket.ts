import type { Network } from '@/services/platform/network';

import { calculateRetryDelayMs } from './backoff';

const POLICY_VIOLATION_CODE = 1008;
/** A socket that stays open this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;

interface EventSocketOptions {
  network: Network;
  serverUrl: string;
  token: string;
  getCursor: () => string | null;
  /** Called whenever the server's state may have changed. Events carry no content. */
  onChange: () => void;
}

/** Keeps a socket to `/events` open, reconnecting with backoff. */
export class EventSocket {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EventSocketOptions) {}

  /** Replaces any current socket, which can be dead without having reported a close. */
  openSocket(): void {
    const { network, serverUrl, token, getCursor, onChange } = this.options;
    this.closeSocket();
    const socket = network.openSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => {
      socket.send(JSON.stringify({ token, cursor: getCursor() ?? '' }));
      this.timer = setTimeout(() => (this.failureCount = 0), STABLE_CONNECTION_MS);
    };
    socket.onmessage = () => onChange();
    socket.onclose = ({ code }) => {
      // The server refused the token. An HTTP request confirms whether the session is revoked.
      if (code === POLICY_VIOLATION_CODE) onChange();
      this.scheduleReconnect();
    };
    this.socket = socket;
  }

  closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private scheduleReconnect(): void {
    clearTimeout(this.timer);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.openSocket();
      // This keeps the app current on a network that blocks sockets.
      this.options.onChange();
    }, calculateRetryDelayMs(this.failureCount));
  }
}
