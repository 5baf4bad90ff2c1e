import { type ClientFrame, type ServerFrame, parseServerFrame } from "../../core/contracts/live";
import { noteServerTime } from "./serverClock";

export const PING_EVERY_MS = 10_000;
export const ANSWER_WITHIN_MS = 6_000;

interface LineEvents {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** The line closed, never opened, or fell silent. Not called after `close`. */
  onLost(): void;
}

export type SocketLine = ReturnType<typeof openSocketLine>;

function readFrame(data: unknown) {
  try {
    return parseServerFrame(JSON.parse(String(data)));
  } catch {
    // A newer server may say things that this app doesn't know. They show up as a gap.
    return undefined;
  }
}

/** One WebSocket with a heartbeat. Bad Wi-Fi seldom closes a socket: it just stops carrying. */
export function openSocketLine(url: string, { onOpen, onFrame, onLost }: LineEvents) {
  const socket = new WebSocket(url);
  let timer = setTimeout(lose, ANSWER_WITHIN_MS);
  let pingedAt: number | undefined;

  function schedule(task: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(task, delayMs);
  }

  function send(frame: ClientFrame) {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function ping() {
    if (socket.readyState !== WebSocket.OPEN || pingedAt !== undefined) return;
    pingedAt = Date.now();
    send({ type: "ping" });
    schedule(lose, ANSWER_WITHIN_MS);
  }

  function close() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose() {
    close();
    onLost();
  }

  socket.onclose = lose;
  socket.onopen = () => {
    ping();
    onOpen();
  };
  socket.onmessage = ({ data }) => {
    const frame = readFrame(data);
    if (pingedAt !== undefined && frame?.type === "pong") {
      noteServerTime(frame.serverTime, pingedAt);
      pingedAt = undefined;
      schedule(ping, PING_EVERY_MS);
    } else if (pingedAt !== undefined) {
      // The line is slow, not dead: the pong is queued behind these frames.
      schedule(lose, ANSWER_WITHIN_MS);
    }
    if (frame) onFrame(frame);
  };

  return { send, ping, close };
}
