import type { WebSocket } from "@fastify/websocket";
import type { Writable } from "node:stream";
import { limits } from "../limits";

const corked = new Set<Writable>();

function flush() {
  for (const stream of corked) stream.uncork();
  corked.clear();
}

/**
 * Gives a function that sends to one socket, and drops the socket once too much lies unread.
 * The frames of one turn of the event loop leave in one write, since the system call is most of
 * what a frame costs.
 */
export const frameWriter = (socket: WebSocket, stream: Writable) => (frame: Buffer) => {
  if (!corked.has(stream)) {
    if (socket.bufferedAmount > limits.socketBacklogBytes) return socket.terminate();
    if (corked.size === 0) setImmediate(flush);
    corked.add(stream);
    stream.cork();
  }
  socket.send(frame, { binary: false });
};
