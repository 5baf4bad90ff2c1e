import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import type { Context } from "../context";
import { limits } from "../limits";
import { Connection } from "./connection";
import { Hub } from "./hub";

export async function serveLiveUpdates(app: FastifyInstance, context: Context) {
  const hub = new Hub();
  const connections = new Set<Connection>();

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

  const heartbeat = setInterval(
    () => connections.forEach((connection) => connection.heartbeat()),
    limits.socketHeartbeatMs,
  ).unref();
  app.addHook("onClose", async () => clearInterval(heartbeat));

  await app.register(websocket, { options: { maxPayload: limits.socketFrameBytes } });
  app.get("/api/live", { websocket: true, schema: { hide: true } }, (socket) => {
    const connection = new Connection(socket, context, hub);
    connections.add(connection);
    socket.on("close", () => connections.delete(connection));
  });
}
