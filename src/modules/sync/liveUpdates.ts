import { getApiUrl } from '@/lib/api/client';

const MIN_RECONNECT_DELAY_MS = 5_000;
const MAX_RECONNECT_DELAY_MS = 300_000;

interface LiveUpdateOptions {
  readToken: () => Promise<string | undefined>;
  /** Called for each message, and before each reconnection to catch up on any that were missed. */
  onUpdate: () => void;
}

/** Keeps a socket to the server open until the returned function is called. */
export function startLiveUpdates({ readToken, onUpdate }: LiveUpdateOptions): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function scheduleReconnection(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      onUpdate();
      openSocket().catch(scheduleReconnection);
    }, reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  async function openSocket(): Promise<void> {
    const token = await readToken();
    if (!token || isStopped) return;
    socket = new WebSocket(`${getApiUrl()}/sync/live`.replace(/^http/, 'ws'));
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onUpdate();
    };
    socket.onclose = scheduleReconnection;
  }

  openSocket().catch(scheduleReconnection);
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
