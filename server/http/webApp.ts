import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { Refusal } from "../../core/contracts/errors";

/** Serves the app's web build. Any other page address is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined) {
  if (folder) await app.register(staticFiles, { root: folder, preCompressed: true });

  app.setNotFoundHandler(async (request, reply) => {
    const isScreen = request.method === "GET" && !/^\/(api|_expo|assets)\//.test(request.url);
    if (folder && isScreen) return reply.sendFile("index.html");
    throw new Refusal("notFound", "There is no such call.");
  });
}
