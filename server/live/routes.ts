import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { limits } from "../limits";
import { Connection } from "./connection";
import { Hub } from "./hub";
import { frameWriter } from "./wire";

const TRY_AGAIN_LATER = 1013;

export async function serveLiveUpdates(app: FastifyInstance, context: Context) {
  const hub = new Hub();
  let sockets = 0;

  context.bus.listen((envelopes) => {
    for (const envelope of envelopes) {
      try {
        hub.deliver(envelope);
      } catch (error) {
        // The change is committed, so its caller must not be told that it failed.
        context.log.error(error, "A live message could not be delivered");
      }
    }
  });

  await app.register(websocket, {
    options: { maxPayload: limits.socketFrameBytes },
    // A broken or oversized frame is the client's fault, and must not fill the operator's log.
    errorHandler(error, socket, request) {
      request.log.debug(error);
      socket.terminate();
    },
  });
  app.get("/api/live", { websocket: true, schema: { hide: true } }, (socket, request) => {
    if (sockets >= limits.sockets) {
      return socket.close(TRY_AGAIN_LATER, "The server has too many sockets.");
    }
    sockets += 1;
    const connection = new Connection(socket, frameWriter(socket, request.socket), context, hub);
    // Each has its own beat, since pinging thousands at once would hold up a hall's news.
    const heart = setInterval(() => connection.heartbeat(), limits.socketHeartbeatMs).unref();
    socket.on("close", () => {
      sockets -= 1;
      clearInterval(heart);
    });
  });
}
