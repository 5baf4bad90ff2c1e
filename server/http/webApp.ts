import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { Refusal } from "../../core/contracts/errors";

/** The bundler puts a hash of the content into the name of each file in these folders. */
const HASHED = /^\/(_expo|assets)\//;

/** Serves the app's web build. Any other page address is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined) {
  if (folder) {
    await app.register(staticFiles, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply) =>
        reply.header(
          "cache-control",
          HASHED.test(reply.request.url) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });
  }

  app.setNotFoundHandler(async ({ method, url }, reply) => {
    const isScreen =
      ["GET", "HEAD"].includes(method) && !url.startsWith("/api/") && !HASHED.test(url);
    if (folder && isScreen) return reply.sendFile("index.html");
    throw new Refusal("notFound", "There is no such call.");
  });
}
