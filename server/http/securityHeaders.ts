import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** Helmet's own Fastify plugin would work the headers out again for each request. */
export function addSecurityHeaders(app: FastifyInstance) {
  const setHeaders = helmet({
    // At a venue, phones reach a laptop over plain http.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: false,
  });
  app.addHook("onRequest", (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
